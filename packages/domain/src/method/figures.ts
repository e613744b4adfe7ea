/** Every figure that the method depends on. Decimals are strings, so that none passes through a float. */
export const FIGURES = {
  clearanceIndicatorFml: '0.010',
  decimalPlaces: 3,
  driftFraction: '0.1',
  standardVolumeL: 480,
  /** Litres × fields at which a sample's limit reaches the clearance indicator. */
  standardLitreFields: 96_000,
  maxFieldsCredited: 200,
  minFields: 20,
  personalStopFibres: 100,
  personalStopFields: 100,
  dailyFields: 2400,
  blankNeededOverFibres: 20,
  blankMaxFibresPer100Fields: 3,
  minTestSlideBand: 5,
  lowEnclosureHeightM: 3,
  smallEnclosureM3: 10,
  smallDcuM2: 10,
  looseRuleMinSamples: 5,
  looseRulePercent: 80,
  looseRuleCeilingFml: '0.015',
  disturbanceMinPerPoint: '1.5',
  maxExtraCleaningMin: 10,
  inspectionTimeFraction: '0.2',
  fourHourLimitFml: '0.1',
  tenMinuteLimitFml: '0.6',
  fourHourMinVolumeL: 240,
  defaultFilterDiamMm: '22.0',
  nominalGraticuleDiamUm: '100',
} as const;

const F = FIGURES;

/**
 * The rules that were written down from memory of HSG248, without the guide at hand. A consultancy's technical
 * manager confirms them before the first certificate is issued.
 */
export const FIGURES_TO_CONFIRM: readonly { topic: string; rule: string }[] = [
  {
    topic: 'Limit of quantification',
    rule: `${F.clearanceIndicatorFml} × ${F.standardLitreFields} ÷ (litres × fields), crediting at most ${F.maxFieldsCredited} fields, rounded up and never below ${F.clearanceIndicatorFml} f/ml.`,
  },
  {
    topic: 'Flow drift',
    rule: `A sample whose flow drifted by more than ${Number(F.driftFraction) * 100}% cannot pass.`,
  },
  {
    topic: 'Pooled filters',
    rule: `Filters of under ${F.standardVolumeL} l each, within 1 m of each other and declared before counting, are one measurement.`,
  },
  { topic: 'Temperature and pressure', rule: 'They are recorded and printed. No flow correction is applied.' },
  {
    topic: 'Field blanks',
    rule: `A blank is never subtracted. It should be counted when any sample has over ${F.blankNeededOverFibres} fibres, and is flagged over ${F.blankMaxFibresPer100Fields} fibres per 100 fields.`,
  },
  {
    topic: 'Samples at stage 3',
    rule: `The largest k with (k + 1)³ ≤ A, at least 2, or 1 under ${F.smallEnclosureM3} m³. A is the floor area up to a height of ${F.lowEnclosureHeightM} m, and otherwise a third of the volume.`,
  },
  {
    topic: 'The 80% rule (when switched on)',
    rule: `With ${F.looseRuleMinSamples} or more samples, ${F.looseRulePercent}% below ${F.clearanceIndicatorFml} f/ml and all below ${F.looseRuleCeilingFml} f/ml is a pass.`,
  },
  {
    topic: 'Disturbing dust',
    rule: `Less than ${F.disturbanceMinPerPoint} minutes for each sampling point prints as a deviation.`,
  },
  { topic: 'Samples in a DCU', rule: `One when the shower and dirty end are under ${F.smallDcuM2} m², otherwise two.` },
  {
    topic: 'Personal averages',
    rule: `Taken over the worst continuous 4 hours (limit ${F.fourHourLimitFml} f/ml) and 10 minutes (${F.tenMinuteLimitFml} f/ml). Exactly at a limit is not a breach. No credit is taken for the respirator.`,
  },
  {
    topic: 'Stopping rules',
    rule: `Clearance-type samples need ${F.standardLitreFields} ÷ litres fields. Personal samples stop at ${F.personalStopFibres} fibres or ${F.personalStopFields} fields. Never fewer than ${F.minFields} fields. An analyst is warned past ${F.dailyFields} fields in a day.`,
  },
  { topic: 'Default question sets', rule: 'What each test type asks, and which answers fail it.' },
];
