/** Names the browser's tab, and its entry in the history, after the screen in view. */
export type UsePageTitle = (title: string | undefined) => void;
