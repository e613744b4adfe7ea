import type { Appointment, TestType } from '@airtest/domain';

type Site = Pick<Appointment, 'siteName' | 'siteAddress' | 'client'>;

const site = (name: string, street: string, client: string): Site => ({
  siteName: `${name} (sample data)`,
  siteAddress: `${street}, Sampleton, SA1 1AA`,
  client,
});

const SCHOOL = site('Primary school', '12 School Lane', 'Sample Borough Council');
const DEPOT = site('Bus depot', '3 Depot Road', 'Sample Transport Ltd');
const FLATS = site('Riverside flats', '40 Mill Street', 'Sample Housing Trust');
const LIBRARY = site('Town library', '1 Market Square', 'Sample Borough Council');

export interface SampleJob {
  testType: TestType;
  site: Site;
  /** Days from today. */
  day: number;
  time: string;
  notes?: string;
}

export const FINISHED_JOBS: SampleJob[] = [
  { testType: 'background', site: SCHOOL, day: -3, time: '09:00' },
  { testType: 'cleanliness', site: FLATS, day: -3, time: '14:00' },
  { testType: 'personal', site: SCHOOL, day: -2, time: '08:00' },
  { testType: 'leak', site: SCHOOL, day: -2, time: '13:30' },
  { testType: 'fourStage', site: SCHOOL, day: -1, time: '08:30' },
  { testType: 'dcu', site: SCHOOL, day: -1, time: '13:00' },
  { testType: 'reassurance', site: LIBRARY, day: -1, time: '15:30' },
];

export const OPEN_JOBS: SampleJob[] = [
  { testType: 'reassurance', site: FLATS, day: 0, time: '09:00', notes: 'Keys are with the caretaker.' },
  { testType: 'fourStage', site: DEPOT, day: 0, time: '11:30', notes: 'Sign in at the gatehouse.' },
  { testType: 'background', site: LIBRARY, day: 0, time: '16:00' },
  { testType: 'leak', site: DEPOT, day: 1, time: '08:30' },
  { testType: 'personal', site: DEPOT, day: 2, time: '08:00' },
];
