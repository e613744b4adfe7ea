import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useReturnFocus } from '../platform/focus';
import { Modal } from '../platform/modal';

interface LayerProps {
  label: string;
  /** What lies beneath shows through. */
  transparent?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** How to tell each open layer that it is covered, lowest first. */
const layers: ((covered: boolean) => void)[] = [];
const restack = (): void => layers.forEach((cover) => cover(cover !== layers.at(-1)));

/** Lies over the whole app for as long as it is rendered. Only the top one is read out by a screen reader. */
export function Layer({ label, transparent, onClose, children }: LayerProps): ReactElement {
  const [covered, setCovered] = useState(false);
  useReturnFocus();
  useEffect(() => {
    layers.push(setCovered);
    restack();
    return () => {
      layers.splice(layers.indexOf(setCovered), 1);
      restack();
    };
  }, []);
  return <Modal {...{ label, transparent, covered, onClose }}>{children}</Modal>;
}
