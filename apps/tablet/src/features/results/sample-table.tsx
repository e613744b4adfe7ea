import { isCounted, type Pump, type Slide, type SlideResult, type WithId } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Chip, Column, OutcomeChip, Table, Text, type TableColumn } from '../../ui';
import { useHub } from '../hub/hub-context';

interface Line {
  slide: WithId<Slide>;
  pump?: Pump;
  result: SlideResult;
}

export function VerdictChip({ result: { verdict, replacedBy, state } }: { result: SlideResult }): ReactElement | null {
  if (replacedBy) return <Chip label={`Replaced by ${replacedBy}`} icon="history" />;
  return verdict ? <OutcomeChip outcome={verdict} label={state === 'void' ? 'Void' : undefined} /> : null;
}

const COLUMNS: TableColumn<Line>[] = [
  {
    title: 'Sample',
    width: 130,
    cell: ({ slide, pump, result }) => (
      <>
        <Text variant="headline">{result.pool ? `${slide.label} · pool ${result.pool}` : slide.label}</Text>
        <Text variant="caption" color="muted">
          {pump?.location ?? 'Field blank'}
        </Text>
      </>
    ),
  },
  { title: 'Volume', width: 68, numeric: true, cell: ({ result }) => result.volumeL && `${result.volumeL} l` },
  {
    title: 'Fibres / fields',
    width: 96,
    numeric: true,
    cell: ({ slide }) => (isCounted(slide) ? `${slide.fibres} / ${slide.fields}` : undefined),
  },
  { title: 'Calculated', width: 78, numeric: true, cell: ({ result }) => result.measurement?.calculated },
  { title: 'Limit', width: 56, numeric: true, cell: ({ result }) => result.measurement?.limit },
  {
    title: 'Reported',
    width: 112,
    numeric: true,
    cell: ({ slide, result: { state, reported } }) =>
      state === 'counted' ? (
        <Text variant="headline" tabular>{`${reported} f/ml`}</Text>
      ) : (
        !(state === 'blank' && isCounted(slide)) && reported
      ),
  },
];

const VERDICT: TableColumn<Line> = {
  title: 'Verdict',
  width: 130,
  numeric: true,
  cell: ({ result }) => (result.verdict ?? result.replacedBy) && <VerdictChip result={result} />,
};

export function SampleTable(): ReactElement {
  const { content, results } = useHub();
  const lines = content.slides.flatMap((slide, index): Line | [] => {
    const result = results.slides[index];
    return result ? { slide, result, pump: content.pumps.find(({ id }) => id === slide.pumpId) } : [];
  });
  const told = (note: string): boolean => results.findings.some(({ text }) => text.endsWith(note));
  return (
    <Column gap={8}>
      <Table
        label="Samples"
        columns={lines.some(VERDICT.cell) ? [...COLUMNS, VERDICT] : COLUMNS}
        items={lines}
        keyOf={({ slide }) => slide.id}
      />
      {lines.map(({ slide, result: { note } }) =>
        note && !told(note) ? (
          <Text key={slide.id} variant="caption" color="muted" style={{ paddingHorizontal: 16 }}>
            {`${slide.label}: ${note}`}
          </Text>
        ) : null,
      )}
    </Column>
  );
}
