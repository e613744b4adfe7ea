import { isCounted, type Slide, type SlideResult, type WithId } from '@airtest/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Inline, Row, Text, useLayout } from '../../ui';
import { openCounter } from '../counting/open-counter';
import { useHub } from '../hub/hub-context';
import { VerdictChip } from '../results/sample-table';

interface SlideRowProps {
  slide: WithId<Slide>;
  result: SlideResult;
  onEdit(): void;
}

const sentence = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

export function SlideRow({ slide, result, onEdit }: SlideRowProps): ReactElement {
  const { desktop } = useLayout();
  const { content, readOnly } = useHub();
  const pump = content.pumps.find(({ id }) => id === slide.pumpId);
  const replaced = content.slides.find(({ id }) => id === slide.replaces);
  const { state, reported } = result;
  const countable = !readOnly && !isCounted(slide) && (state === 'blank' || (state === 'awaiting' && !!pump?.endAt));
  const facts = [
    isCounted(slide) && `${slide.fibres} fibres in ${slide.fields} fields`,
    state !== 'counted' && !(state === 'blank' && isCounted(slide)) && sentence(reported),
    slide.pool && `Pool ${slide.pool}`,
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
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={desktop && outcome}
      onPress={readOnly ? undefined : onEdit}
      actions={
        countable && (
          <Button
            label="Count"
            name={`Count ${slide.label}`}
            icon="microscope"
            onPress={() => openCounter(content.id, slide.id)}
          />
        )
      }
    >
      {!desktop && outcome}
    </Row>
  );
}

const styles = StyleSheet.create({ under: { marginTop: 6 } });
