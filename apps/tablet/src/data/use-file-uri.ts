import type { FileRef } from '@airtest/domain';
import { useEffect, useState } from 'react';
import type { ShownFile } from '../platform/files/types';
import { useWorkspace } from './use-workspace';

interface FileUri {
  uri?: string;
  /** It is not on this device and could not be fetched. It is tried again after each sync. */
  missing: boolean;
}

const LOADING: FileUri = { missing: false };

/** An address at which an `Image` can show the file, which is fetched if the device does not hold it. */
export function useFileUri(ref: FileRef | undefined): FileUri {
  const { files, folder, sync } = useWorkspace();
  const [found, setFound] = useState<FileUri & { ref: FileRef }>();

  useEffect(() => {
    if (!ref) return;
    let shown: ShownFile | undefined;
    let stopWaiting: (() => void) | undefined;
    let ended = false;

    const load = async (): Promise<void> => {
      stopWaiting?.();
      shown = await folder
        .show(ref)
        .then((held) => held ?? files.download(ref).then(() => folder.show(ref)))
        .catch(() => undefined);
      if (ended) return shown?.release();
      setFound({ ref, uri: shown?.uri, missing: !shown });
      const { lastSyncAt } = sync.status();
      if (!shown) stopWaiting = sync.subscribe(() => sync.status().lastSyncAt === lastSyncAt || void load());
    };
    void load();

    return () => {
      ended = true;
      stopWaiting?.();
      shown?.release();
      setFound(undefined);
    };
  }, [ref, files, folder, sync]);

  return found && found.ref === ref ? found : LOADING;
}
