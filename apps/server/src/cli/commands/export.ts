import { counted, Refusal } from '@airtest/domain';
import { join } from 'node:path';
import { allConsultancies, chooseConsultancy } from '../../accounts/choose-consultancy';
import { exportConsultancy } from '../../records/export';
import { fileNameOf } from '../../records/pack';
import { whatIsAt } from '../paths';
import { withDeps } from '../with-deps';

export async function exportAll(dir: string, options: { consultancy?: string }): Promise<void> {
  if ((await whatIsAt(dir)) === 'file') throw new Refusal(`${dir} is a file. Name a folder.`);
  await withDeps(async (deps) => {
    const { db } = deps.database;
    const consultancies = options.consultancy
      ? [await chooseConsultancy(db, options.consultancy)]
      : await allConsultancies(db);
    for (const { id, name } of consultancies) {
      const folder = consultancies.length === 1 ? dir : join(dir, `${fileNameOf(name)}-${id.slice(0, 8)}`);
      const { certificates, missing } = await exportConsultancy(deps, id, folder);
      console.log(`Exported ${name} to ${folder}, with ${counted(certificates, 'certificate')}.`);
      if (missing.length > 0) console.error(`These files have not reached the server:\n${missing.join('\n')}`);
      // A draft's photo may never be sent, but a certificate's absence must not pass for a whole export.
      if (missing.some((file) => file.startsWith('certificates/'))) process.exitCode = 1;
    }
  });
}
