import { Refusal } from '@airtest/domain';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { lookUp } from '../../verify/look-up';
import { fileAnswer } from '../../verify/wording';
import { withDeps } from '../with-deps';

export async function verify(file: string): Promise<void> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash).catch(() => {
    throw new Refusal(`There is no file that can be read at ${file}.`);
  });
  const held = await withDeps(({ database }) => database.read((db) => lookUp(db, 'pdfSha256', hash.digest('hex'))));
  const { title, message } = fileAnswer(held);
  // A site's name is someone else's text, and must not be able to drive the terminal.
  console.log(`${title}.\n${message.replace(/\p{Cc}/gu, ' ')}`);
  if (held?.standing !== 'genuine') process.exitCode = 1;
}
