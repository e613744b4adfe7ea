import type { ReactElement, ReactNode } from 'react';
import { Column, Row, useLayout } from '../../ui';

interface StatusRowProps {
  title: string;
  subtitle?: string;
  chips: ReactElement;
  onPress(): unknown;
  children?: ReactNode;
}

/** A row with its chips at the end, or underneath on a phone, where they would leave no room for the words. */
export function StatusRow({ chips, children, ...row }: StatusRowProps): ReactElement {
  const { phone } = useLayout();
  return (
    <Row {...row} trailing={!phone && chips}>
      {children}
      {phone && <Column style={{ marginTop: 6 }}>{chips}</Column>}
    </Row>
  );
}
