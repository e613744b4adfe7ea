/** The screens that need no one to be signed in. */
export const OPEN_ROUTES = ['sign-in', 'setup', 'join', '+not-found'];
