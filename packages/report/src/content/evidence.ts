/** What stands behind the results: conditions, equipment, deviations, plan, photographs and signatures. */
import {
  drawPlan,
  EQUIPMENT_KIND_NAMES,
  formatDay,
  joined,
  photoTime,
  QUANTITIES,
  SETUP_NAMES,
  SIGNER_NAMES,
  type Snapshot,
} from '@airtest/domain';
import { signed } from './answers';
import { fact, type Block } from './certificate';

const MEASURED = ['tempC', 'pressureHpa', 'graticuleDiamUm', 'filterDiamMm'] as const;

export function equipmentBlocks({ content, equipment, results }: Snapshot): Block[] {
  // Every test starts with the usual filter diameter, which means nothing when no filter was used.
  const sampled = results.samplesPrinted && content.slides.length > 0;
  const setup = sampled ? content.setup : { ...content.setup, filterDiamMm: undefined };
  const conditions = MEASURED.map((field) =>
    fact(field, SETUP_NAMES[field], setup[field] && `${setup[field]} ${QUANTITIES[field].unit}`),
  );
  return [
    { kind: 'grid', facts: [...conditions, fact('slideStorage', SETUP_NAMES.slideStorage, setup.slideStorage)] },
    {
      kind: 'table',
      columns: [{ title: 'Equipment' }, { title: 'Reference', kind: 'prose' }, { title: 'Calibrated until' }],
      rows: equipment.map(({ kind, ref, certificate, calibratedUntil, expired }) => ({
        cells: [
          EQUIPMENT_KIND_NAMES[kind],
          joined([ref, certificate && `(calibration certificate ${certificate})`], ' '),
          `${formatDay(calibratedUntil)}${expired ? ' (expired)' : ''}`,
        ],
        tones: [undefined, undefined, expired ? 'inconclusive' : undefined],
      })),
    },
  ];
}

export function deviationBlocks({ deviations }: Snapshot): Block[] {
  return deviations.length > 0
    ? [{ kind: 'list', facts: deviations.map((text, i) => fact(`deviation:${i}`, '', text)) }]
    : [{ kind: 'list', facts: [fact('deviation:0', '', 'None recorded.')] }];
}

export function planBlocks({ content }: Snapshot): Block[] {
  const plan = drawPlan(content);
  return plan ? [{ kind: 'plan', plan }] : [];
}

export function photoBlocks({ content, results }: Snapshot): Block[] {
  const unreached = new Set(results.stages.filter(({ printed }) => !printed).map(({ stage }) => stage));
  const photos = content.photos
    .filter(({ stage }) => !stage || !unreached.has(stage))
    .sort((a, b) => (a.stage ?? 0) - (b.stage ?? 0))
    .map(({ file, width, height, description, stage, area, ...taken }, i) => ({
      file,
      width,
      height,
      caption: `${i + 1}. ${description}`,
      detail: joined([stage && `Stage ${stage}`, area !== description && area, photoTime(taken)]),
    }));
  return [{ kind: 'photos', photos }];
}

export function signatureBlocks({ content, signedBy }: Snapshot): Block[] {
  const signatures = signedBy.flatMap((signer) => {
    const signature = content.signatures[signer];
    const role = signer === 'analyst' ? 'Analyst, authorising this certificate' : SIGNER_NAMES[signer];
    return signature ? [signed(`signature:${signer}`, role, signature)] : [];
  });
  return [{ kind: 'signatures', signatures }];
}
