import {
  buildSnapshot,
  checkBeforeIssue,
  draftHash,
  finaliseTest,
  snapshotFiles,
  type FileRef,
  type IssueCheck,
  type IssueContext,
  type Snapshot,
} from '@airtest/domain';
import type { Files } from '@airtest/sync';
import { useEffect, useMemo, useState } from 'react';
import { useWorkspace } from '../../data';
import { showFailure } from '../../ui';
import { missingGlyphs, renderSnapshot } from '../certificate';
import { unfinishedCounts, useUnfinishedCounts } from '../counting/kept-counts';

/** The last draft PDF that was generated on this device. */
interface KeptDraft {
  hash: string;
  file: FileRef;
}

export interface Draft {
  check: IssueCheck;
  /** The characters that would not print. */
  unprintable: string[];
  /** The draft PDF, when there is one of the present content. */
  file?: FileRef;
  /** From 0 to 1, while a PDF is being made. */
  progress?: number;
  generate(): Promise<void>;
  finalise(): Promise<void>;
}

async function notHeld(files: Files, snapshot: Snapshot): Promise<FileRef[]> {
  const named = snapshotFiles(snapshot);
  const held = await Promise.all(named.map((file) => files.has(file)));
  return named.filter((_, index) => !held[index]);
}

/** The open test's check before issue and its draft PDF. It is `undefined` until the device has been looked at. */
export function useDraft(context: IssueContext): Draft | undefined {
  const { store, files, actor } = useWorkspace();
  const testId = context.content.id;
  const key = `draft/${testId}`;
  const [kept, setKept] = useState<KeptDraft | null>();
  const [missingFiles, setMissingFiles] = useState<FileRef[]>();
  const [unprintable, setUnprintable] = useState<string[]>([]);
  const [progress, setProgress] = useState<number>();
  const unfinished = useUnfinishedCounts(context.content);
  const snapshot = useMemo(() => buildSnapshot(context), [context]);
  const hash = useMemo(() => draftHash(snapshot), [snapshot]);

  useEffect(() => {
    const read = async (): Promise<void> => {
      const draft = await store.device.get<KeptDraft>(key);
      setKept(draft && (await files.has(draft.file)) ? draft : null);
    };
    read().catch(showFailure);
  }, [store, files, key]);

  useEffect(() => {
    let current = true;
    const look = async (): Promise<void> => {
      const absent = await notHeld(files, snapshot);
      if (current) setMissingFiles(absent);
      const lacking = await missingGlyphs(snapshot);
      if (current) setUnprintable(lacking);
      if (absent.length === 0) return;
      // With no network they stay on the list, which is the right thing to say.
      await Promise.allSettled(absent.map((file) => files.download(file)));
      const left = await notHeld(files, snapshot);
      if (current) setMissingFiles(left);
    };
    look().catch(showFailure);
    return () => void (current = false);
  }, [files, snapshot]);

  const check = useMemo(
    () =>
      missingFiles &&
      unfinished &&
      checkBeforeIssue(context, { missingFiles, draftHash: kept?.hash, unfinishedCounts: [...unfinished.keys()] }),
    [context, missingFiles, unfinished, kept],
  );
  if (!check || kept === undefined) return undefined;

  async function storePdf(of: Snapshot): Promise<FileRef> {
    setProgress(0);
    try {
      return await files.add(testId, await renderSnapshot(files, of, setProgress), 'pdf');
    } finally {
      setProgress(undefined);
    }
  }

  return {
    check,
    unprintable,
    progress,
    file: kept?.hash === hash ? kept.file : undefined,
    async generate() {
      const draft = { hash, file: await storePdf(snapshot) };
      await store.device.set(key, draft);
      setKept(draft);
      if (kept && kept.file !== draft.file) await files.discard(kept.file);
    },
    async finalise() {
      const device = {
        missingFiles: await notHeld(files, snapshot),
        draftHash: kept?.hash,
        unfinishedCounts: [...(await unfinishedCounts(store, context.content)).keys()],
      };
      await store.write((await finaliseTest(context, device, storePdf, actor)).writes);
      await store.device.set(key, undefined);
      if (kept) await files.discard(kept.file);
    },
  };
}
