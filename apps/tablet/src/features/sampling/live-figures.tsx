import { isCounted, opticsOf, type Preview, type TestContent } from '@airtest/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Figure, Inline, OUTCOME_LOOKS, Text, TONES, useLayout } from '../../ui';
import { VerdictChip } from '../results/sample-table';

const NONE = '–';

export function LiveFigures({ preview: { volumeL, result } }: { preview: Preview }): ReactElement {
  const { phone, short } = useLayout();
  const narrow = phone || short;
  const measurement = result?.state === 'counted' ? result.measurement : undefined;
  const color = result?.verdict && TONES[OUTCOME_LOOKS[result.verdict].tone].ink;
  const pooledL = result?.pool ? measurement?.volumeL : undefined;
  const unit = measurement && 'f/ml';
  return (
    <Inline wrap={short} gap={narrow ? 16 : 32} style={styles.figures}>
      <Figure
        small={narrow}
        label={pooledL ? 'Pooled volume' : 'Volume'}
        value={pooledL ?? volumeL ?? NONE}
        unit={volumeL && 'litres'}
      />
      {!narrow && <Figure label="Calculated" value={measurement?.calculated ?? NONE} />}
      <Figure
        small={narrow}
        label="Reported"
        value={measurement?.reported ?? NONE}
        unit={unit}
        color={measurement && color}
      />
      <Column style={styles.verdict}>{result && <VerdictChip result={result} />}</Column>
    </Inline>
  );
}

/** The sums behind the figures, so that an analyst can check them by hand. */
export function LiveWorking({ content, preview }: { content: TestContent; preview: Preview }): ReactElement {
  const { run, volumeL, slide, result } = preview;
  const optics = opticsOf(content.setup);
  const measurement = result?.measurement;
  const concentration = (): string => {
    if (slide?.kind === 'dirty') return 'A dirty slide has no concentration.';
    if (!optics) return 'The concentration needs the graticule and filter diameters, from Site setup.';
    if (!slide || !isCounted(slide) || !measurement) return 'The concentration needs the volume, fibres and fields.';
    if (result.pool)
      return `Pool ${result.pool} is one measurement of ${measurement.volumeL} l: ${measurement.calculated} f/ml`;
    return `Calculated = 1000 × ${slide.fibres} × ${optics.filterDiamMm}² ÷ (${volumeL} × ${slide.fields} × ${optics.graticuleDiamUm}²) = ${measurement.calculated} f/ml`;
  };
  const lines =
    slide?.kind === 'fieldBlank'
      ? ['A field blank has no volume or concentration, and is never subtracted.']
      : [
          run
            ? `Volume = (${run.flowStartLpm} + ${run.flowEndLpm}) ÷ 2 × ${run.minutes} min = ${volumeL} l`
            : 'The volume needs both times and both flows.',
          concentration(),
          measurement && `Limit of quantification = ${measurement.limit} f/ml`,
        ];
  return (
    <Column gap={8} style={styles.working}>
      {lines.map((line) =>
        line ? (
          <Text key={line} variant="caption" tabular>
            {line}
          </Text>
        ) : null,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  verdict: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: 4 },
  working: { paddingTop: 12 },
});
