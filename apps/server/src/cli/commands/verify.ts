import { Refusal } from '@airtest/domain';
import { sha256OfFile } from '../../sha256-of-file';
import { lookUp } from '../../verify/look-up';
import { fileAnswer } from '../../verify/wording';
import { withDeps } from '../with-deps';

export async function verify(file: string): Promise<void> {
  const sha256 = await sha256OfFile(file).catch(() => {
    throw new Refusal(`There is no file that can be read at ${file}.`);
  });
  const held = await withDeps(({ database }) => database.read((db) => lookUp(db, 'pdfSha256', sha256)));
  const { title, message } = fileAnswer(held);
  // A site's name is someone else's text, and must not be able to drive the terminal.
  console.log(`${title}.\n${message.replace(/\p{Cc}/gu, ' ')}`);
  if (held?.standing !== 'genuine') process.exitCode = 1;
}
