import type { ReactElement } from 'react';

export interface StackProps {
  /** The colour behind the screens. */
  ground: string;
  /** What is shown for a route: its screen, with something round it, or something else. */
  screenLayout(screen: { route: { name: string }; children: ReactElement }): ReactElement;
}

/** The routes of a layout, one over another, with no header. Those beneath the top one keep their state. */
export type StackComponent = (props: StackProps) => ReactElement;
