import { createHash, randomBytes } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are stored hashed, so that a copy of the database signs nobody in. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('hex');

/** Normalised, because keyboards differ in how they compose an accented letter. */
export const hashPassword = (password: string): Promise<string> => argon2.hash(password.normalize('NFKC'));

/** Takes as long when there is no hash, so that timing does not show which addresses exist. */
export async function passwordMatches(hash: string | null | undefined, password: string): Promise<boolean> {
  if (hash) return argon2.verify(hash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
