import { copyPlan, Refusal, startTest, type SitePlan, type TestStart, type Write } from '@airtest/domain';
import type { Files } from '@airtest/sync';
import { router } from 'expo-router';
import { useWorkspace } from '../../data';
import { showToast } from '../../ui';

interface Start extends Omit<TestStart, 'consultancy' | 'questionSets'> {
  /** The plan of an earlier visit to the site. */
  plan?: SitePlan;
}

/** A colleague on this job may not read another visit's files, so the traced picture is stored again under this test. */
async function planWrites(files: Files, testId: string, { shapes, diagram }: SitePlan): Promise<Write[]> {
  const { background } = diagram;
  const bytes = background && (await files.read(background.file).catch(() => undefined));
  if (background && !bytes) showToast('The picture under the last plan is not on this device, so it was left out.');
  const copy = bytes && { background: { ...background, file: await files.add(testId, bytes, 'jpg') } };
  return copyPlan(testId, { shapes, diagram: copy ?? {} });
}

/** Starts a test and opens it. */
export function useStartTest(open: 'push' | 'replace' = 'push'): (start: Start) => Promise<void> {
  const { store, files, actor } = useWorkspace();
  return async ({ plan, ...start }) => {
    const [consultancy] = await store.list('consultancy');
    if (!consultancy)
      throw new Refusal("This device does not have the consultancy's settings yet. Sync, then try again.");
    const questionSets = await store.list('questionSet');
    const { testId, writes } = startTest({ ...start, consultancy, questionSets }, actor);
    await store.write([...writes, ...(plan ? await planWrites(files, testId, plan) : [])]);
    router[open](`/test/${testId}`);
  };
}
