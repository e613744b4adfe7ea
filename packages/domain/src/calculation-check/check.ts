/** Runs worked cases through the code that makes certificates, for a consultancy's quality file. */
import { worstAverage, type Exposure } from '../method/exposure';
import { measure, type CountedRun } from '../method/sample';
import { dcuSamplesNeeded, enclosureSamplesNeeded } from '../method/samples-needed';
import type { Measurement } from '../outcome/results';
import { METHOD_NAMES, METHODS, UNSAMPLED_NAMES, type Method, type Unsampled } from '../records/kinds';
import type { Decimal } from '../records/types';
import { instantAt, minutesBetween } from '../time';
import { counted } from '../words';
import { SAMPLE_CASES, USUAL_OPTICS, type SampleCase } from './sample-cases';

export interface CheckedCase {
  name: string;
  inputs: string;
  expected: string;
  found: string;
  agrees: boolean;
}

export interface CalculationCheck {
  groups: { title: string; method?: Method; cases: CheckedCase[] }[];
  total: number;
  disagreements: number;
}

function checked(name: string, inputs: string, expected: string, found: string): CheckedCase {
  return { name, inputs, expected, found, agrees: expected === found };
}

function runText({ flowStartLpm, flowEndLpm, minutes, fibres, fields }: CountedRun): string {
  const flow = flowStartLpm === flowEndLpm ? flowStartLpm : `${flowStartLpm} to ${flowEndLpm}`;
  return `${flow} l/min for ${minutes} min, ${fibres} ${fibres === '1' ? 'fibre' : 'fibres'} in ${fields} fields`;
}

const resultText = ({ volumeL, calculated, limit, reported, verdict }: Measurement): string =>
  `${volumeL} l, calculated ${calculated}, limit ${limit}, reported ${reported}, ${verdict}`;

function sampleCase(each: SampleCase, method: Method): CheckedCase {
  const { name, runs, optics, expected } = each;
  const diameters = optics ? [`filter ${optics.filterDiamMm} mm, graticule ${optics.graticuleDiamUm} µm`] : [];
  return checked(
    name,
    [...runs.map(runText), ...diameters].join('; '),
    resultText({ ...expected, ...each[method] }),
    resultText(measure(runs, optics ?? USUAL_OPTICS, method)),
  );
}

const samples = (count: number): string => counted(count, 'sample');

const enclosure = (name: string, areaM2: Decimal, heightM: Decimal, expected: number): CheckedCase =>
  checked(name, `${areaM2} m², ${heightM} m high`, samples(expected), samples(enclosureSamplesNeeded(areaM2, heightM)));

const dcu = (name: string, areaM2: Decimal, expected: number): CheckedCase =>
  checked(name, `Shower and dirty end ${areaM2} m²`, samples(expected), samples(dcuSamplesNeeded(areaM2)));

function average(name: string, periodMin: number, spells: Exposure[], rest: Unsampled, expected: Decimal): CheckedCase {
  const inputs = spells.map(({ start, end, fml }) => `${fml} f/ml for ${end - start} min`).join(', then ');
  const unsampled = `Unsampled time: ${UNSAMPLED_NAMES[rest].toLowerCase()}`;
  return checked(name, `${inputs}. ${unsampled}`, `${expected} f/ml`, `${worstAverage(spells, periodMin, rest)} f/ml`);
}

function otherCases(): CheckedCase[] {
  const twoHours = [{ start: 0, end: 120, fml: '0.200' }];
  const twoTasks = [
    { start: 0, end: 60, fml: '0.300' },
    { start: 60, end: 240, fml: '0.050' },
  ];
  const spring = minutesBetween(instantAt('2027-03-28', '00:30'), instantAt('2027-03-28', '02:30'));
  return [
    enclosure('Enclosure under 10 m³', '3', '3', 1),
    enclosure('Small enclosure', '20', '2.5', 2),
    enclosure('Tall enclosure', '100', '6', 4),
    enclosure('Large enclosure', '1000', '3', 9),
    dcu('Small DCU', '9.9', 1),
    dcu('Large DCU', '10', 2),
    average('4-hour average, half sampled', 240, twoHours, 'none', '0.100'),
    average('4-hour average, extended', 240, twoHours, 'same', '0.200'),
    average('4-hour average, two tasks', 240, twoTasks, 'none', '0.113'),
    average('Worst 10 minutes', 10, twoTasks, 'none', '0.300'),
    checked('Run across the clock change', '00:30 GMT to 02:30 BST on 28 March 2027', '60 min', `${spring} min`),
  ];
}

/** What holds for every sample case that does not say otherwise. */
export const CASES_NOTE = `Concentrations are in f/ml. Unless a case says otherwise, the filter is ${USUAL_OPTICS.filterDiamMm} mm and the graticule ${USUAL_OPTICS.graticuleDiamUm} µm.`;

export function runCalculationCheck(sampleCases = SAMPLE_CASES): CalculationCheck {
  const groups = [
    ...METHODS.map((method) => ({
      title: METHOD_NAMES[method],
      method,
      cases: sampleCases.map((each) => sampleCase(each, method)),
    })),
    { title: 'Samples needed, averages and times', cases: otherCases() },
  ];
  const all = groups.flatMap(({ cases }) => cases);
  return { groups, total: all.length, disagreements: all.filter(({ agrees }) => !agrees).length };
}

export function checkSummary({ total, disagreements }: CalculationCheck): string {
  return disagreements === 0 ? `All ${total} cases agree` : `${disagreements} of ${total} cases do not agree`;
}
