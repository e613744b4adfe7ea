import { describeStoppingRule, joined, type Measurement, type StoppingRule, type Tally } from '@airtest/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Figure, Group, Inline, Progress, Text, useLayout } from '../../ui';

const FIELDS_SHOWN = { narrow: 6, wide: 12 };

interface CountReadoutProps {
  tally: Tally;
  rule: StoppingRule;
  reached: boolean;
  /** Of the fields so far. */
  measurement?: Measurement;
}

/** Its height never changes, so that the keys under it stay where the fingers left them. */
export function CountReadout({ tally, rule, reached, measurement }: CountReadoutProps): ReactElement {
  const { phone, short } = useLayout();
  const narrow = phone || short;
  const { fields, fibres, open, rejected } = tally;
  const recent =
    fields.length > 0 && `Last fields: ${fields.slice(-FIELDS_SHOWN[narrow ? 'narrow' : 'wide']).join(', ')}`;
  const Notes = narrow ? Column : Inline;
  return (
    <Group padded>
      <Inline wrap={short}>
        <Column style={short ? styles.half : styles.widest}>
          <Figure small={narrow} label="Fields" value={String(fields.length)} unit={`of ${rule.fields}`} />
        </Column>
        <Column style={short ? styles.half : styles.share}>
          <Figure small={narrow} label="This field" value={String(open)} />
        </Column>
        <Column style={short ? styles.half : styles.share}>
          <Figure small={narrow} label="Fibres" value={String(fibres)} />
        </Column>
        <Column style={short ? styles.half : styles.widest}>
          <Figure
            small={narrow}
            label="Calculated"
            value={measurement?.calculated ?? '–'}
            unit={narrow ? undefined : measurement && 'f/ml'}
          />
        </Column>
      </Inline>
      <Column gap={8}>
        <Progress label="Fields counted" value={reached ? 1 : fields.length / rule.fields} />
        <Notes gap={4} style={styles.apart}>
          <Text role="status" variant={reached ? 'label' : 'caption'} color={reached ? 'accent' : 'muted'}>
            {reached ? 'Stopping rule reached. You can finish.' : describeStoppingRule(rule)}
          </Text>
          <Text variant="caption" color="muted" tabular numberOfLines={1}>
            {joined([rejected > 0 && `${rejected} rejected`, recent]) || 'No fields yet'}
          </Text>
        </Notes>
      </Column>
    </Group>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1, minWidth: 0 },
  widest: { flex: 1.4, minWidth: 0 },
  half: { width: '47%' },
  apart: { justifyContent: 'space-between' },
});
