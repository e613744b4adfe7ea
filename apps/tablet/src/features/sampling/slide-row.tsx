import {
  capitalised,
  counted,
  isCounted,
  joined,
  type Slide,
  type SlideResult,
  type Tally,
  type TestContent,
  type WithId,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Inline, Row, Text, useLayout } from '../../ui';
import { openCounter } from '../counting/open-counter';
import { useHub } from '../hub/hub-context';
import { VerdictChip } from '../results/sample-table';

interface SlideRowProps {
  slide: WithId<Slide>;
  result: SlideResult;
  /** A count that was left in the counter. */
  unfinished?: Tally;
  /** Counting it is the next thing to do. */
  next: boolean;
  onEdit(): void;
}

/** It has no count yet, and its pump, if it has one, has stopped. */
export function isCountable({ pumps }: TestContent, slide: Slide, result: SlideResult | undefined): boolean {
  const stopped = pumps.some(({ id, endAt }) => id === slide.pumpId && endAt);
  return !isCounted(slide) && (result?.state === 'blank' || (result?.state === 'awaiting' && stopped));
}

export function SlideRow({ slide, result, unfinished, next, onEdit }: SlideRowProps): ReactElement {
  const { desktop } = useLayout();
  const { content, readOnly } = useHub();
  const pump = content.pumps.find(({ id }) => id === slide.pumpId);
  const replaced = content.slides.find(({ id }) => id === slide.replaces);
  const { state, reported } = result;
  const countable = !readOnly && (unfinished !== undefined || isCountable(content, slide, result));
  const soFar =
    !readOnly &&
    unfinished &&
    `Unfinished count: ${unfinished.fibres} in ${counted(unfinished.fields.length, 'field')}`;
  const facts = [
    isCounted(slide) && `${slide.fibres} fibres in ${slide.fields} fields`,
    state !== 'counted' && !(state === 'blank' && isCounted(slide)) && capitalised(reported),
    result.pool && `Pool ${result.pool}`,
    replaced && `Replaces ${replaced.label}`,
  ];
  const outcome = (state === 'counted' || result.verdict) && (
    <Inline wrap={!desktop} gap={12} style={!desktop && styles.under}>
      {state === 'counted' && <Text variant="headline" tabular>{`${reported} f/ml`}</Text>}
      <VerdictChip result={result} />
    </Inline>
  );
  return (
    <Row
      title={`${slide.label} · ${pump?.location ?? 'Field blank'}`}
      subtitle={joined(facts)}
      trailing={desktop && outcome}
      onPress={readOnly ? undefined : onEdit}
      actions={
        countable && (
          <Button
            label="Count"
            name={`Count ${slide.label}`}
            icon="microscope"
            variant={next ? 'primary' : 'secondary'}
            large
            onPress={() => openCounter(content.id, slide.id)}
          />
        )
      }
    >
      {!desktop && outcome}
      {soFar && (
        <Text variant="label" color="warn">
          {soFar}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ under: { marginTop: 6 } });
