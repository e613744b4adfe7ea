import { FIGURES } from '../method/figures';
import { FIT_TO_REOCCUPY, ruleQuestion } from '../questions/rule-questions';
import type { PhotoPreset, Question } from '../records/types';
import { samplingAndCounting, theJob } from './every-test';
import { amount, date, ifAnswer, MAY_NOT_APPLY, must, optional, photos, section, words, yesNo } from './wording';

const compartment = (id: string, name: string): Question[] => [
  must(`${id}Clean`, `Is the ${name} clean and dry?`),
  must(`${id}NoWaste`, `Is the ${name} free of waste, bags and used equipment?`),
];

export const DCU_QUESTIONS: Question[] = [
  ...theJob(),
  ...section('The unit', [
    words('dcuMaker', 'Manufacturer'),
    words('dcuSerial', 'Serial number'),
    words('linkedCertificate', 'Certificate number of the linked clearance', MAY_NOT_APPLY),
  ]),
  ...section('Inspection', [
    ...compartment('cleanEnd', 'clean end'),
    ...compartment('shower', 'shower'),
    ...compartment('dirtyEnd', 'dirty end'),
    optional('comments', 'Comments'),
  ]),
  ...section(
    'Conditions for sampling',
    [
      ruleQuestion('dcu', 'dcuAreaM2', { text: 'Floor area of the shower and dirty end together' }),
      must('extractionCapped', 'Was the extraction switched off and capped?'),
      yesNo('doorPropped', 'Was the door between the shower and the dirty end propped open?'),
      amount('disturbanceMin', 'Time spent brushing', 'minutes', {
        hint: `At least ${FIGURES.disturbanceMinPerPoint} minutes for each sampling point.`,
      }),
    ],
    { air: true },
  ),
  ...samplingAndCounting('dcu'),
];

export const DCU_PHOTOS: PhotoPreset[] = [
  ...photos(true, { dcuClean: 'DCU clean end', dcuShower: 'DCU shower', dcuDirty: 'DCU dirty end' }),
  ...photos(false, { plate: 'Serial number plate', pump: 'Sampling pump in position' }),
];

export const CLEANLINESS_QUESTIONS: Question[] = [
  ...theJob(),
  ...section('The work', [
    must('nonLicensed', 'Has the work been confirmed as non-licensed?', {
      hint: 'Licensed work needs a four-stage clearance.',
    }),
    date('workStarted', 'Date the work started'),
    date('workFinished', 'Date the work finished'),
    words('areaCovered', 'Limits of the area inspected'),
  ]),
  ...section('Inspection', [
    must('noSettledDust', 'Are all surfaces free of dust from the work?'),
    must('noDebris', 'Are all surfaces free of debris?'),
    must('wasteRemoved', 'Has all waste been taken out of the area?'),
    yesNo('asbestosRemains', 'Does any asbestos remain by design?'),
    words('whatRemains', 'What remains, where, and in what condition', ifAnswer('asbestosRemains', 'yes')),
    must(FIT_TO_REOCCUPY, 'Is the area fit to be reoccupied?'),
    optional('comments', 'Comments'),
  ]),
  ...samplingAndCounting('cleanliness'),
];

export const CLEANLINESS_PHOTOS: PhotoPreset[] = [
  ...photos(true, { area: 'Area inspected' }),
  ...photos(false, { stripped: 'Surface where material was removed', remains: 'Asbestos that remains' }),
];
