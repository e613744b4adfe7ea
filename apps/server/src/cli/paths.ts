import { stat } from 'node:fs/promises';

/** What a path that the user typed names, so that a slip gets our words and not the system's. */
export async function whatIsAt(path: string): Promise<'file' | 'folder' | 'nothing'> {
  const found = await stat(path).catch(() => undefined);
  return !found ? 'nothing' : found.isDirectory() ? 'folder' : 'file';
}
