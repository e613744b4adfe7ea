import type { ReactElement, ReactNode } from 'react';

export interface ModalProps {
  label: string;
  /** What lies behind stays in sight. */
  transparent?: boolean;
  /** Another lies over it, so a screen reader should pass it by. */
  covered?: boolean;
  /** Escape, or Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole window for as long as it is rendered. To show one over another, render it inside the other. */
export type ModalComponent = (props: ModalProps) => ReactElement;
