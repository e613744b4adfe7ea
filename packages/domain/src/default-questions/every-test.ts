import { ruleQuestion } from '../questions/rule-questions';
import type { TestType } from '../records/kinds';
import type { Question } from '../records/types';
import { choice, MAY_NOT_APPLY, section, words, yesNo } from './wording';

export const theJob = (): Question[] =>
  section('The job', [
    words('workDescription', 'Work that the test relates to'),
    words('contractor', 'Contractor', MAY_NOT_APPLY),
    words('planOfWork', 'Plan of work number', MAY_NOT_APPLY),
  ]);

export const samplingAndCounting = (testType: TestType): Question[] =>
  section(
    'Sampling and counting',
    [
      ruleQuestion(testType, 'testSlideBand', {
        text: 'Highest band seen on the test slide',
        hint: 'Band 5 must be visible for the counts to stand.',
      }),
      yesNo('instrumentsChecked', 'Were the flowmeter, timer, thermometer and barometer checked before use?'),
      yesNo('graticuleMeasured', 'Was the graticule measured against the stage micrometer?'),
      words('filterBatch', 'Filter batch'),
      choice('countedWhere', 'Where were the slides counted?', [
        'Mobile laboratory',
        'Room on site',
        'Base laboratory',
      ]),
    ],
    { air: true, ...(testType === 'fourStage' && { stage: 3 }) },
  );
