import type { ReactElement } from 'react';
import { Chip, Empty, Group, Loaded, Row, Text, useLayout } from '../../ui';
import { KINDS, type Matters } from './use-attention';

export function AttentionList({ attention }: { attention: Matters }): ReactElement {
  const { phone } = useLayout();
  return (
    <Loaded query={{ data: undefined, ...attention }}>
      {({ matters, more }) =>
        matters.length === 0 ? (
          <Empty
            icon="check"
            title="Nothing needs attention"
            message="Failed, unfinished and unsent work, and edits in conflict, are listed here."
          />
        ) : (
          <Group note={more ? 'Only the latest 100 of each kind are listed.' : undefined}>
            {matters.map(({ kind, title, subtitle, detail, open }, index) => (
              <Row
                key={index}
                title={title}
                subtitle={subtitle}
                trailing={!phone && <Chip {...KINDS[kind]} />}
                onPress={open}
              >
                <Text variant="caption" style={phone && { marginBottom: 6 }}>
                  {detail}
                </Text>
                {phone && <Chip {...KINDS[kind]} />}
              </Row>
            ))}
          </Group>
        )
      }
    </Loaded>
  );
}
