/** The closed lists of the trade, each with the words that people see. */

export const keysOf = <K extends string>(names: Record<K, unknown>): K[] => Object.keys(names) as K[];

export const TEST_TYPE_NAMES = {
  fourStage: 'Four-stage clearance',
  dcu: 'Decontamination unit clearance',
  background: 'Background test',
  leak: 'Leak test',
  reassurance: 'Reassurance test',
  personal: 'Personal monitoring',
  cleanliness: 'Certificate of cleanliness',
} as const;
export type TestType = keyof typeof TEST_TYPE_NAMES;
export const TEST_TYPES = keysOf(TEST_TYPE_NAMES);

export const METHOD_NAMES = {
  hsg248: 'HSG248: each sample has its own limit',
  fixedLimit: 'Fixed limit of 0.010 f/ml',
} as const;
export type Method = keyof typeof METHOD_NAMES;
export const METHODS = keysOf(METHOD_NAMES);

export const OUTCOME_NAMES = {
  fail: 'Fail',
  inconclusive: 'Inconclusive',
  pass: 'Pass',
  'n/a': 'For information',
} as const;
export type Outcome = keyof typeof OUTCOME_NAMES;
export type Verdict = Exclude<Outcome, 'n/a'>;
/** Worst first. */
export const OUTCOMES = keysOf(OUTCOME_NAMES);

export const STAGE_NAMES = {
  1: 'Site condition and job completeness',
  2: 'Visual inspection',
  3: 'Air test',
  4: 'Assessment after dismantling',
} as const;
export type Stage = keyof typeof STAGE_NAMES;
export const STAGES: readonly Stage[] = [1, 2, 3, 4];

export const ROLE_NAMES = { analyst: 'Analyst', admin: 'Admin' } as const;
export type Role = keyof typeof ROLE_NAMES;
export const ROLES = keysOf(ROLE_NAMES);

export const SIGNER_NAMES = { analyst: 'Analyst', client: 'Client representative', contractor: 'Contractor' } as const;
export type Signer = keyof typeof SIGNER_NAMES;
export const SIGNERS = keysOf(SIGNER_NAMES);

export const EQUIPMENT_KIND_NAMES = {
  pump: 'Pump',
  microscope: 'Microscope',
  graticule: 'Graticule',
  flowmeter: 'Flowmeter',
  timer: 'Timer',
  thermometer: 'Thermometer',
  barometer: 'Barometer',
  stageMicrometer: 'Stage micrometer',
  testSlide: 'Test slide',
} as const;
export type EquipmentKind = keyof typeof EQUIPMENT_KIND_NAMES;
export const EQUIPMENT_KINDS = keysOf(EQUIPMENT_KIND_NAMES);

export const SLIDE_KIND_NAMES = { sample: 'Sample', fieldBlank: 'Field blank', dirty: 'Dirty' } as const;
export type SlideKind = keyof typeof SLIDE_KIND_NAMES;
export const SLIDE_KINDS = keysOf(SLIDE_KIND_NAMES);

export const QUESTION_KIND_NAMES = {
  yesNo: 'Yes or no',
  text: 'Text',
  number: 'Number',
  choice: 'Choice',
  date: 'Date',
  time: 'Date and time',
} as const;
export type QuestionKind = keyof typeof QUESTION_KIND_NAMES;
export const QUESTION_KINDS = keysOf(QUESTION_KIND_NAMES);

export const PURPOSE_NAMES = {
  fourHour: '4-hour control limit',
  tenMinute: '10-minute limit',
  activity: 'A specific activity',
  respirator: 'Respirator suitability',
} as const;
export type Purpose = keyof typeof PURPOSE_NAMES;
export const PURPOSES = keysOf(PURPOSE_NAMES);

export const UNSAMPLED_NAMES = { none: 'No exposure', same: 'The same as sampled' } as const;
export type Unsampled = keyof typeof UNSAMPLED_NAMES;
export const UNSAMPLED = keysOf(UNSAMPLED_NAMES);

export const STAMP_NAMES = {
  enclosure: 'Enclosure',
  airlock: 'Airlock',
  baglock: 'Baglock',
  extraction: 'Extraction unit',
  dcu: 'DCU',
  skip: 'Skip',
} as const;
export type PlanStamp = keyof typeof STAMP_NAMES;
export const PLAN_STAMPS = keysOf(STAMP_NAMES);

/** The site set-up fields that name an item of the register, with the kind that each takes. */
export const SETUP_EQUIPMENT = {
  microscopeId: 'microscope',
  graticuleId: 'graticule',
  flowmeterId: 'flowmeter',
  timerId: 'timer',
  thermometerId: 'thermometer',
  barometerId: 'barometer',
  stageMicrometerId: 'stageMicrometer',
  testSlideId: 'testSlide',
} as const satisfies Record<string, EquipmentKind>;

export const SETUP_NAMES = {
  tempC: 'Temperature',
  pressureHpa: 'Pressure',
  slideStorage: 'Slide storage',
  graticuleDiamUm: 'Graticule diameter',
  filterDiamMm: 'Effective filter diameter',
  ...(Object.fromEntries(
    Object.entries(SETUP_EQUIPMENT).map(([field, kind]) => [field, EQUIPMENT_KIND_NAMES[kind]]),
  ) as Record<keyof typeof SETUP_EQUIPMENT, string>),
} as const;
export type SetupField = keyof typeof SETUP_NAMES;
export const SETUP_FIELDS = keysOf(SETUP_NAMES);
