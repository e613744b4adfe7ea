/** Counts whose results were worked out apart from this code. Never change an answer to match what the code gives. */
import type { CountedRun, Optics } from '../method/sample';
import type { Measurement } from '../outcome/results';
import type { Method } from '../records/kinds';
import type { Decimal } from '../records/types';

export interface SampleCase extends Record<Method, Pick<Measurement, 'limit' | 'reported' | 'verdict'>> {
  name: string;
  runs: CountedRun[];
  optics?: Optics;
  expected: Pick<Measurement, 'volumeL' | 'calculated'>;
}

export const USUAL_OPTICS: Optics = { filterDiamMm: '22', graticuleDiamUm: '100' };

function run(flowStartLpm: Decimal, flowEndLpm: Decimal, minutes: number, fibres: Decimal, fields: number): CountedRun {
  return { flowStartLpm, flowEndLpm, minutes, fibres, fields };
}

export const SAMPLE_CASES: SampleCase[] = [
  {
    name: 'Short sample, 10 fibres',
    runs: [run('2.0', '2.0', 60, '10', 100)],
    expected: { volumeL: '120', calculated: '0.040' },
    hsg248: { limit: '0.080', reported: '<0.080', verdict: 'fail' },
    fixedLimit: { limit: '0.010', reported: '0.040', verdict: 'fail' },
  },
  {
    name: 'Short sample, no fibres',
    runs: [run('2.0', '2.0', 60, '0', 100)],
    expected: { volumeL: '120', calculated: '0.000' },
    hsg248: { limit: '0.080', reported: '<0.080', verdict: 'inconclusive' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Short sample, 100 fibres',
    runs: [run('2.0', '2.0', 60, '100', 100)],
    expected: { volumeL: '120', calculated: '0.403' },
    hsg248: { limit: '0.080', reported: '0.403', verdict: 'fail' },
    fixedLimit: { limit: '0.010', reported: '0.403', verdict: 'fail' },
  },
  {
    name: 'Standard clean sample',
    runs: [run('8', '8', 60, '0', 200)],
    expected: { volumeL: '480', calculated: '0.000' },
    hsg248: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Just under 0.010',
    runs: [run('8', '8', 60, '18.5', 200)],
    expected: { volumeL: '480', calculated: '0.009' },
    hsg248: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Rounds up to 0.010',
    runs: [run('8', '8', 60, '19', 200)],
    expected: { volumeL: '480', calculated: '0.010' },
    hsg248: { limit: '0.010', reported: '0.010', verdict: 'fail' },
    fixedLimit: { limit: '0.010', reported: '0.010', verdict: 'fail' },
  },
  {
    name: 'Three litres short',
    runs: [run('8.0', '7.9', 60, '2', 200)],
    expected: { volumeL: '477', calculated: '0.001' },
    hsg248: { limit: '0.011', reported: '<0.011', verdict: 'inconclusive' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Double air, half the fields',
    runs: [run('16', '16', 60, '4', 100)],
    expected: { volumeL: '960', calculated: '0.002' },
    hsg248: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Too few fields',
    runs: [run('8', '8', 60, '2', 150)],
    expected: { volumeL: '480', calculated: '0.001' },
    hsg248: { limit: '0.014', reported: '<0.014', verdict: 'inconclusive' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'More fields, no more air',
    runs: [run('4', '4', 60, '1', 400)],
    expected: { volumeL: '240', calculated: '0.001' },
    hsg248: { limit: '0.020', reported: '<0.020', verdict: 'inconclusive' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Drift of exactly 10%',
    runs: [run('2.0', '2.2', 240, '3', 200)],
    expected: { volumeL: '504', calculated: '0.001' },
    hsg248: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Drift of 15%',
    runs: [run('2.0', '1.7', 270, '3', 200)],
    expected: { volumeL: '499.5', calculated: '0.001' },
    hsg248: { limit: '0.010', reported: '<0.010', verdict: 'inconclusive' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Published limit at 240 l',
    runs: [run('1', '1', 240, '0', 100)],
    expected: { volumeL: '240', calculated: '0.000' },
    hsg248: { limit: '0.040', reported: '<0.040', verdict: 'inconclusive' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Published limit at 40 l',
    runs: [run('4', '4', 10, '0', 100)],
    expected: { volumeL: '40', calculated: '0.000' },
    hsg248: { limit: '0.240', reported: '<0.240', verdict: 'inconclusive' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Measured diameters',
    runs: [run('12.1', '11.9', 41, '17.5', 200)],
    optics: { filterDiamMm: '22.4', graticuleDiamUm: '98' },
    expected: { volumeL: '492', calculated: '0.009' },
    hsg248: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
  {
    name: 'Two filters pooled',
    runs: [run('8', '8', 30, '5', 200), run('8', '8', 30, '4', 200)],
    expected: { volumeL: '480', calculated: '0.005' },
    hsg248: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
    fixedLimit: { limit: '0.010', reported: '<0.010', verdict: 'pass' },
  },
];
