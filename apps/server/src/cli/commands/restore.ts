import { formatInstant, Refusal } from '@airtest/domain';
import { restore as restoreBackup } from '../../backup/restore';
import { readSettings } from '../../settings';
import { whatIsAt } from '../paths';
import { withDeps } from '../with-deps';

export async function restore(file: string): Promise<void> {
  if ((await whatIsAt(file)) !== 'file') throw new Refusal(`There is no file at ${file}.`);
  const { madeAt, damaged, replacedIn } = await withDeps((deps) => restoreBackup(deps, file, readSettings().dataDir));
  console.log(
    `Restored the backup of ${formatInstant(madeAt)}. Everyone must sign in again; tablets then resend later work.`,
  );
  if (replacedIn) console.log(`The records that it replaced are kept in ${replacedIn}.`);
  if (damaged.length > 0)
    throw new Refusal(`These files are damaged in the backup and were left out:\n${damaged.join('\n')}`);
}
