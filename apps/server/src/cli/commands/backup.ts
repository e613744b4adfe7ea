import { counted, Refusal } from '@airtest/domain';
import { hasConsultancy } from '../../accounts/accounts';
import { backUp } from '../../backup/backup';
import { whatIsAt } from '../paths';
import { withDeps } from '../with-deps';

export async function backup(file: string): Promise<void> {
  if ((await whatIsAt(file)) === 'folder') throw new Refusal(`${file} is a folder. Name a file, such as airtest.tar.`);
  const { files } = await withDeps(async (deps) => {
    // A scheduled job with the wrong settings would otherwise replace a good backup with an empty one, and succeed.
    if (!(await hasConsultancy(deps.database.db)))
      throw new Refusal('There is no consultancy here to back up. Check AIRTEST_DATA and DATABASE_URL.');
    return backUp(deps, file);
  });
  console.log(`Backed up the database and ${counted(files, 'file')} to ${file}.`);
}
