/** A plan or a signature as plain marks, y downwards, which the screen and the PDF both draw. */

export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export type Mark =
  | { kind: 'path'; d: string; stroke?: string; fill?: string; width: number; dash?: number[] }
  /** `y` is the baseline. */
  | {
      kind: 'text';
      text: string;
      x: number;
      y: number;
      size: number;
      colour: string;
      anchor: 'start' | 'middle';
      bold?: boolean;
    };

export interface Drawing {
  bounds: Box;
  marks: Mark[];
}
