import type { ReactElement } from 'react';
import { Chip, Empty, Group, Loaded, Text } from '../../ui';
import { StatusRow } from './status-row';
import { KINDS, type Matters } from './use-attention';

export function AttentionList({ attention }: { attention: Matters }): ReactElement {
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
              <StatusRow key={index} title={title} subtitle={subtitle} chips={<Chip {...KINDS[kind]} />} onPress={open}>
                <Text variant="caption">{detail}</Text>
              </StatusRow>
            ))}
          </Group>
        )
      }
    </Loaded>
  );
}
