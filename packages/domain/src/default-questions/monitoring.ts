import type { PhotoPreset, Question } from '../records/types';
import { samplingAndCounting, theJob } from './every-test';
import { amount, choice, ifAnswer, MAY_NOT_APPLY, must, optional, photos, section, words, yesNo } from './wording';

const occupancy = choice('occupancy', 'Was the area in use during sampling?', [
  'Unoccupied',
  'Partly occupied',
  'In normal use',
]);
const comments = optional('comments', 'Comments');

export const BACKGROUND_QUESTIONS: Question[] = [
  ...theJob(),
  ...section('The area', [
    choice('reason', 'Reason for the test', ['Before planned work', 'Routine monitoring', 'Concern raised', 'Other']),
    words('plannedWork', 'Work that is planned', ifAnswer('reason', 'Before planned work')),
    words('knownMaterials', 'Known asbestos materials in the area', MAY_NOT_APPLY),
    occupancy,
    choice('ventilation', 'Ventilation', ['None', 'Natural', 'Mechanical']),
    yesNo('otherFibres', 'Are there other sources of fibre, such as mineral wool or textiles?'),
    words('otherFibreSources', 'Other sources of fibre', ifAnswer('otherFibres', 'yes')),
    optional('whoWasTold', 'Who was told the results'),
    comments,
  ]),
  ...samplingAndCounting('background'),
];

const ifRaised = ifAnswer('raised', 'yes');

export const LEAK_QUESTIONS: Question[] = [
  ...theJob(),
  ...section('The enclosure', [
    words('enclosure', 'Enclosure being monitored'),
    words('workUnderWay', 'Work under way during sampling'),
    yesNo('smokeTest', 'Had the enclosure passed a smoke test?'),
    yesNo('extractionRunning', 'Was the air extraction running?'),
    amount('pressurePa', 'Pressure difference across the enclosure', 'Pa', MAY_NOT_APPLY),
    yesNo('occupiedNearby', 'Are any areas nearby occupied?'),
    amount('backgroundFml', 'Background result, if one was taken', 'f/ml', { required: false }),
  ]),
  ...section('Action taken', [
    yesNo('raised', 'Was any result raised?'),
    words('whoWasTold', 'Who was told', ifRaised),
    yesNo('workStopped', 'Was work stopped?', ifRaised),
    words('cause', 'Likely cause', ifRaised),
    words('repair', 'Repair or cleaning carried out', ifRaised),
    yesNo('retest', 'Has a retest been arranged?', ifRaised),
    comments,
  ]),
  ...samplingAndCounting('leak'),
];

export const REASSURANCE_QUESTIONS: Question[] = [
  ...theJob(),
  ...section('The area', [
    choice('reason', 'Reason for the test', [
      'After an enclosure was removed',
      'After non-licensed work',
      'After an incident',
      'Concern raised',
      'Other',
    ]),
    optional('linkedCertificate', 'Number of any linked certificate'),
    yesNo('visualCheck', 'Was the area checked visually?'),
    must('noDebris', 'Is the area free of suspected asbestos debris?', ifAnswer('visualCheck', 'yes')),
    occupancy,
    yesNo('disturbanceUsed', 'Was dust disturbed during sampling?'),
    optional('advice', 'Advice given'),
  ]),
  ...samplingAndCounting('reassurance'),
];

export const PERSONAL_QUESTIONS: Question[] = [
  ...theJob(),
  ...section('The work', [
    choice('workPlace', 'Where was the work done?', ['In an enclosure', 'Indoors, without an enclosure', 'Outdoors']),
    yesNo('breathingZone', "Was each sampling head in its wearer's breathing zone throughout?"),
    yesNo('workTypical', 'Was the work typical of the task?'),
    words('whyUntypical', 'How the work differed', ifAnswer('workTypical', 'no')),
    yesNo('planFollowed', 'Were the controls in the plan of work in use?', MAY_NOT_APPLY),
    optional('whoWasTold', 'Who was told the results'),
    comments,
  ]),
  ...samplingAndCounting('personal'),
];

export const AREA_PHOTOS: PhotoPreset[] = photos(false, {
  pump: 'Sampling pump in position',
  area: 'General view of the area',
});

export const LEAK_PHOTOS: PhotoPreset[] = [
  ...photos(true, { pump: 'Leak test pump outside the enclosure' }),
  ...photos(false, { airlock: 'Airlock', baglock: 'Baglock', exhaust: 'Extraction unit exhaust' }),
];

export const PERSONAL_PHOTOS: PhotoPreset[] = photos(false, {
  head: 'Sampling head in the breathing zone',
  area: 'Work area',
});
