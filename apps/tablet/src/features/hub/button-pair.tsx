import type { ReactElement, ReactNode } from 'react';
import { Columns, Inline, useLayout } from '../../ui';

/** Two of a footer's buttons, which share one line even on a phone. */
export function ButtonPair({ children }: { children: ReactNode }): ReactElement {
  const { phone, short } = useLayout();
  return phone && !short ? (
    <Columns min={120} gap={8}>
      {children}
    </Columns>
  ) : (
    <Inline gap={12}>{children}</Inline>
  );
}
