import { evaluateTest } from '../outcome/evaluate';
import type { TestContent } from '../records/content';
import { Refusal, type Write } from '../records/writes';

/** A test that was started by mistake can go, as long as it holds no evidence. */
export function canDiscard(content: TestContent): boolean {
  const { test, pumps, slides, photos, signatures, signOffs } = content;
  const evidence = [...pumps, ...slides, ...photos, ...Object.values(signatures), ...Object.values(signOffs)];
  return !test.amends && evidence.length === 0 && evaluateTest(content).outcome !== 'fail';
}

export function discardTest(content: TestContent): Write[] {
  if (!canDiscard(content))
    throw new Refusal('This test holds samples, photos, signatures or a failure, so it cannot be discarded.');
  return [{ type: 'test', id: content.id, data: content.test, deleted: true }];
}
