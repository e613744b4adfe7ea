import { LINE, mix, WHITE } from './colours';
import type { Design } from './design';
import type { RowStyle } from './row';

const BOX_LINE = '#9aa1ad';

export const isBoxed = ({ theme }: Design): boolean => theme.ruling === 'boxes';

/** The ground of a label or a heading, where the layout has boxes. */
export const labelFill = (design: Design): string | undefined =>
  isBoxed(design) ? mix(design.accent, WHITE, 0.92) : undefined;

/** A row of a table or a list of answers. */
export const ruled = (design: Design): RowStyle =>
  isBoxed(design)
    ? { leading: design.leading - 1, padY: 2.5, padX: 5, boxed: BOX_LINE }
    : { leading: design.leading, padY: 2.75, under: LINE, underWeight: 0.4 };

/** A row of running text, which has no lines unless everything is boxed. */
export const unruled = (design: Design, padY: number): RowStyle =>
  isBoxed(design) ? ruled(design) : { leading: design.leading, padY };
