import { Refusal } from '@airtest/domain';
import { hasConsultancy } from '../../accounts/accounts';
import { sha256OfFile } from '../../sha256-of-file';
import { lookUp } from '../../verify/look-up';
import { fileAnswer } from '../../verify/wording';
import { withDeps } from '../with-deps';

export async function verify(file: string): Promise<void> {
  const sha256 = await sha256OfFile(file).catch(() => {
    throw new Refusal(`There is no file that can be read at ${file}.`);
  });
  const held = await withDeps(async ({ database }) => {
    // With the wrong settings, a genuine certificate would otherwise be called altered.
    if (!(await hasConsultancy(database.db)))
      throw new Refusal('There is no consultancy here to check it against. Check AIRTEST_DATA and DATABASE_URL.');
    return database.read((db) => lookUp(db, 'pdfSha256', sha256));
  });
  const { title, message } = fileAnswer(held);
  // A site's name is someone else's text, and must not be able to drive the terminal.
  console.log(`${title}.\n${message.replace(/\p{Cc}/gu, ' ')}`);
  if (held?.standing !== 'genuine') process.exitCode = 1;
}
