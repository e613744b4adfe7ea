import type { TestContent } from '../records/content';
import { PURPOSES, UNSAMPLED } from '../records/kinds';
import type { Wearer, WithId } from '../records/types';
import { Refusal, type Actor, type Write } from '../records/writes';
import { guardFailingCounts, type Correctable } from './failing-counts';
import { itemOf, itemRemoval, itemWrite } from './items';
import { optionalText, requiredText } from './typed-text';

export type WearerForm = Partial<Record<keyof WithId<Wearer>, string>> & Correctable;

function chosen<T extends string>(options: readonly T[], typed: string | undefined, field: string, message: string): T {
  const option = options.find((each) => each === typed);
  if (!option) throw new Refusal(message, field);
  return option;
}

export function saveWearer(content: TestContent, form: WearerForm, actor: Actor): Write[] {
  const wearer: WithId<Wearer> = {
    id: form.id ?? actor.newId(),
    name: requiredText(form.name, 'name', "Give the wearer's name."),
    employer: requiredText(form.employer, 'employer', "Give the wearer's employer."),
    tasks: requiredText(form.tasks, 'tasks', 'Say what the wearer was doing.', 'long'),
    material: optionalText(form.material, 'material') ?? '',
    controls: optionalText(form.controls, 'controls', 'long') ?? '',
    respirator: optionalText(form.respirator, 'respirator') ?? '',
    purpose: chosen(PURPOSES, form.purpose, 'purpose', 'Choose the purpose of the sampling.'),
    unsampled: chosen(UNSAMPLED, form.unsampled, 'unsampled', 'Say what the unsampled time was.'),
  };
  return guardFailingCounts(content, [itemWrite(content.id, 'wearer', wearer)], form, actor);
}

export function removeWearer(content: TestContent, wearerId: string): Write[] {
  if (content.pumps.some((pump) => pump.wearerId === wearerId)) {
    throw new Refusal(`${itemOf(content, 'wearer', wearerId).name} has a pump run, so cannot be removed.`);
  }
  return [itemRemoval(content, 'wearer', wearerId)];
}
