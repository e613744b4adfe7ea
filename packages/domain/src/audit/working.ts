import type { Snapshot } from '../issue/snapshot-types';
import { FIGURES } from '../method/figures';
import type { SlideResult } from '../outcome/results';
import { isCounted } from '../outcome/slides';

/** The sums behind a slide's result, with its own figures in them, so that an assessor can redo them by hand. */
export function workingOf({ content, results }: Snapshot, result: SlideResult): string[] {
  const slideOf = ({ slideId }: SlideResult): (typeof content.slides)[number] | undefined =>
    content.slides.find(({ id }) => id === slideId);
  const pump = content.pumps.find(({ id }) => id === slideOf(result)?.pumpId);
  if (!pump || !result.volumeL) return [];
  const volume = `Volume = (${pump.flowStartLpm} + ${pump.flowEndLpm}) ÷ 2 × ${result.minutes} = ${result.volumeL} l`;
  if (!result.measurement) return [volume];

  const filters = (result.pool ? results.slides.filter(({ pool }) => pool === result.pool) : [result]).flatMap(
    (each) => {
      const slide = slideOf(each);
      return slide && isCounted(slide) ? { ...slide, volumeL: each.volumeL } : [];
    },
  );
  const sumOf = (term: (filter: (typeof filters)[number]) => string): string =>
    filters.length > 1 ? `(${filters.map(term).join(' + ')})` : filters.map(term).join('');
  const { filterDiamMm, graticuleDiamUm } = content.setup;
  const { calculated, limit } = result.measurement;
  const { clearanceIndicatorFml, standardLitreFields, maxFieldsCredited } = FIGURES;
  const litreFields = sumOf(({ volumeL, fields }) => `${volumeL} × ${fields}`);
  const credited = sumOf(({ volumeL, fields }) => `${volumeL} × ${Math.min(fields, maxFieldsCredited)}`);
  return [
    volume,
    `Calculated = 1000 × ${sumOf(({ fibres }) => fibres)} × ${filterDiamMm}² ÷ (${litreFields} × ${graticuleDiamUm}²) = ${calculated} f/ml`,
    content.test.method === 'hsg248'
      ? `Limit = ${clearanceIndicatorFml} × ${standardLitreFields} ÷ (${credited}), rounded up and at least ${clearanceIndicatorFml} = ${limit} f/ml`
      : `Limit = ${limit} f/ml, fixed`,
  ];
}
