import { FIGURES } from '../method/figures';
import { FIT_TO_REOCCUPY, ruleQuestion, type RuleQuestionId } from '../questions/rule-questions';
import type { PhotoPreset, Question } from '../records/types';
import { samplingAndCounting } from './every-test';
import {
  amount,
  choice,
  date,
  ifAnswer,
  MAY_NOT_APPLY,
  must,
  optional,
  photos,
  section,
  words,
  yesNo,
} from './wording';

const rule = (id: RuleQuestionId, text: string, hint?: string): Question =>
  ruleQuestion('fourStage', id, { text, ...(hint && { hint }) });

const stage1 = [
  ...section('The job', [
    words('areaCovered', 'Area that this certificate covers'),
    words('workDescription', 'Asbestos work carried out'),
    date('workStarted', 'Date the work started'),
    date('workFinished', 'Date the work finished'),
    words('contractor', 'Contractor'),
    words('licenceNumber', "Contractor's licence number"),
    words('supervisor', 'Site supervisor'),
    choice('appointedBy', 'Who appointed the analyst?', ['The client', 'The contractor', 'Another party']),
    rule('estimatedInspectionMin', 'Estimated time for the visual inspection'),
  ]),
  ...section('Paperwork', [
    rule(
      'handoverForm',
      'Has the contractor provided a completed handover form?',
      'Without it the clearance cannot start.',
    ),
    words('planOfWork', 'Plan of work number'),
    must('planOfWorkSeen', 'Does the plan of work set out what was to be removed and what was to stay?'),
    must('notificationMatches', 'Does the notification match the work that was done?', MAY_NOT_APPLY),
    must('diagramAgreed', 'Has the site diagram been agreed with the supervisor?'),
  ]),
  ...section('Enclosure and facilities', [
    must('enclosureIntact', 'Is the enclosure intact?', MAY_NOT_APPLY),
    must('extractionRunning', 'Is the air extraction running?', MAY_NOT_APPLY),
    must('dcuWorking', 'Is the decontamination unit connected, working and clean?'),
    yesNo('viewingPanels', 'Can the inside be seen through viewing panels or cameras?', MAY_NOT_APPLY),
    must(
      'panelsShowReady',
      'Seen from outside, is the enclosure free of waste and ready to inspect?',
      ifAnswer('viewingPanels', 'yes'),
    ),
    must('lightAndAccess', 'Is there enough light and access equipment to inspect every surface?'),
  ]),
  ...section('Surroundings', [
    must('wasteRouteClear', 'Are the skip and the waste route free of debris and waste bags?'),
    must('transitRouteClear', 'Is the transit route free of debris and waste bags?', MAY_NOT_APPLY),
    must('dcuAreaClear', 'Is the decontamination unit free of debris and waste bags?'),
    must('surroundsClear', 'Is the area round the enclosure free of debris and waste bags?'),
    optional('stage1Comments', 'Comments on stage 1'),
  ]),
];

const stage2 = [
  ...section('Before the inspection', [
    rule('inspectionStart', 'Inspection started'),
    yesNo('supervisorPresent', 'Was the supervisor present?'),
    must('airlockClear', 'Is the airlock free of waste and spare equipment?', MAY_NOT_APPLY),
    must('baglockClear', 'Is the baglock free of waste and spare equipment?', MAY_NOT_APPLY),
    must('enclosureClear', 'Is the enclosure free of waste and spare equipment?'),
  ]),
  ...section('Surfaces', [
    must('allRemoved', 'Has all the asbestos listed in the plan of work been removed?'),
    must('noDebris', 'Are all surfaces free of debris?'),
    must('noSettledDust', 'Are all surfaces free of fine settled dust?'),
    must('enclosureDry', 'Is the enclosure dry?'),
    must('noSealant', 'Are the stripped surfaces free of sealant?'),
    must('allReachable', 'Could every part of the enclosure be reached and inspected?'),
    yesNo('asbestosRemains', 'Does any asbestos remain by design?'),
    words('whatRemains', 'What remains, where, and in what condition', ifAnswer('asbestosRemains', 'yes')),
  ]),
  ...section('After the inspection', [
    rule('extraCleaningMin', 'Extra cleaning needed during the inspection', 'More than 10 minutes fails this stage.'),
    rule('inspectionEnd', 'Inspection finished'),
    rule('inspectionTimeReason', 'Why the inspection time differed from the estimate by more than 20%'),
    optional('stage2Comments', 'Comments on stage 2'),
  ]),
];

const stage3 = [
  ...section('Air test', [
    rule('airTestOmitted', 'Is the air test being omitted because the work was outdoors?'),
    rule('airTestOmittedReason', 'Why an air test is not practicable'),
    rule('enclosureAreaM2', 'Floor area of the enclosure'),
    rule('enclosureHeightM', 'Height of the enclosure'),
  ]),
  ...section(
    'Conditions for sampling',
    [
      must('dryForSampling', 'Was the enclosure dry while sampling?'),
      must('extractionCapped', 'Was the extraction switched off and capped?'),
      must('noSpray', 'Was the air free of sealant spray?'),
      choice('disturbanceTool', 'How was dust disturbed?', ['Brush', 'Broom', 'Brush and broom']),
      amount('disturbanceMin', 'Time spent disturbing dust', 'minutes', {
        hint: `At least ${FIGURES.disturbanceMinPerPoint} minutes for each sampling point.`,
      }),
      yesNo('positionsMarked', 'Are the sampling positions marked on the plan?'),
    ],
    { air: true },
  ),
  ...samplingAndCounting('fourStage'),
];

const stage4 = section('After dismantling', [
  must('workAreaClear', 'Is the former work area free of debris and waste?'),
  must('routesClear', 'Are the transit and waste routes free of debris and waste?'),
  must('remainsIntact', 'Is any asbestos that remains intact?', MAY_NOT_APPLY),
  yesNo('reassuranceTaken', 'Were reassurance samples taken during dismantling?'),
  words('reassuranceReference', 'Reference of the reassurance test', ifAnswer('reassuranceTaken', 'yes')),
  must(FIT_TO_REOCCUPY, 'Is the area fit to be reoccupied?'),
  optional('stage4Comments', 'Comments on stage 4'),
]);

export const FOUR_STAGE_QUESTIONS: Question[] = [
  ...stage1.map((question): Question => ({ ...question, stage: 1 })),
  ...stage2.map((question): Question => ({ ...question, stage: 2 })),
  ...stage3.map((question): Question => ({ ...question, stage: 3 })),
  ...stage4.map((question): Question => ({ ...question, stage: 4 })),
];

export const FOUR_STAGE_PHOTOS: PhotoPreset[] = [
  ...photos(
    true,
    {
      wasteRoute: 'Skip and waste route',
      transitRoute: 'Transit route',
      dcuClean: 'DCU clean end',
      dcuShower: 'DCU shower',
      dcuDirty: 'DCU dirty end',
      surroundings: 'Area round the enclosure',
    },
    1,
  ),
  ...photos(
    true,
    { airlock: 'Airlock', baglock: 'Baglock', stripped: 'Stripped surface', interior: 'Inside the enclosure' },
    2,
  ),
  ...photos(false, { remains: 'Asbestos that remains', defect: 'Reason for failure' }, 2),
  ...photos(
    true,
    {
      sampling: 'Enclosure during sampling',
      capped: 'Capped extraction unit',
      pump: 'Sampling pump in position',
      brush: 'Brush used for disturbance',
    },
    3,
  ),
  ...photos(true, { formerArea: 'Former work area', routes: 'Transit and waste routes after dismantling' }, 4),
];
