import { NOT_APPLICABLE } from '../questions/rule-questions';
import type { Question } from '../records/types';
import { addDays, addMinutes, dayOf } from '../time';

const ANSWERS: Record<string, string> = {
  workDescription: 'Removal of insulating board ceiling tiles from the boiler room',
  areaCovered: 'Boiler room and its lobby, ground floor',
  contractor: 'Sample Removals Ltd',
  licenceNumber: 'SAMPLE/0000',
  supervisor: 'Sample Supervisor',
  planOfWork: 'POW-0412',
  estimatedInspectionMin: '45',
  extraCleaningMin: '5',
  airTestOmitted: 'no',
  enclosureAreaM2: '30',
  enclosureHeightM: '2.8',
  disturbanceMin: '4.5',
  testSlideBand: '5',
  filterBatch: 'FB-2611',
  asbestosRemains: 'no',
  reassuranceTaken: 'no',
  dcuMaker: 'Sample Units',
  dcuSerial: 'DCU-0000',
  dcuAreaM2: '4.2',
  linkedCertificate: NOT_APPLICABLE,
  plannedWork: 'Removal of ceiling tiles during the school holiday',
  knownMaterials: 'Insulating board ceiling tiles, sealed and in good condition',
  otherFibres: 'no',
  enclosure: 'Boiler room',
  workUnderWay: 'Taking down and bagging ceiling tiles',
  pressurePa: '12',
  raised: 'no',
};

/** An answer that suits the question and does not fail it. */
export function sampleAnswer({ id, kind, options = [], failsOn = [] }: Question, now: Date): string {
  if (ANSWERS[id]) return ANSWERS[id];
  switch (kind) {
    case 'yesNo':
      return failsOn.includes('yes') ? 'no' : 'yes';
    case 'choice':
      return options.find((option) => !failsOn.includes(option)) ?? '';
    case 'number':
      return '1';
    case 'date':
      return addDays(dayOf(now), id === 'workStarted' ? -3 : -1);
    case 'time':
      return addMinutes(now.toISOString(), id === 'inspectionStart' ? -45 : 0);
    case 'text':
      return 'Sample answer';
  }
}
