import { FIGURES } from '../method/figures';
import { fieldsNeeded, sum, volumeL } from '../method/sample';
import { poolOf, runOf } from '../outcome/slides';
import type { TestContent } from '../records/content';
import type { Slide, WithId } from '../records/types';
import type { Tally } from './tally';

export interface StoppingRule {
  fields: number;
  /** A personal sample also stops at this many fibres, once the least number of fields has been counted. */
  fibres?: number;
}

/** Where the count of a slide may stop. Fields past those that the limit credits settle nothing, so none is asked for. */
export function stoppingRule({ test, pumps, slides }: TestContent, slide: Partial<WithId<Slide>>): StoppingRule {
  if (test.testType === 'personal') return { fields: FIGURES.personalStopFields, fibres: FIGURES.personalStopFibres };
  const pool = poolOf({ pumps, slides }, slide.id);
  const filters = pool.length > 0 ? pool : [slide];
  const runs = pumps
    .filter(({ id }) => filters.some(({ pumpId }) => pumpId === id))
    .flatMap((pump) => runOf(pump) ?? []);
  const needed = runs.length > 0 ? fieldsNeeded(sum(runs.map(volumeL)).toFixed()) : Infinity;
  return { fields: Math.min(needed, FIGURES.maxFieldsCredited) };
}

/** Only finished fields count, so that the signal never comes in the middle of one. */
export function mayStop(rule: StoppingRule, { fields, fibres, open }: Tally): boolean {
  if (fields.length >= rule.fields) return true;
  return rule.fibres !== undefined && fibres - open >= rule.fibres && fields.length >= FIGURES.minFields;
}

export function describeStoppingRule({ fields, fibres }: StoppingRule): string {
  return fibres === undefined
    ? `Count ${fields} fields.`
    : `Count ${fields} fields, or stop at ${fibres} fibres after at least ${FIGURES.minFields} fields.`;
}
