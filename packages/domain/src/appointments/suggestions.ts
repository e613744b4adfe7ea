import type { Appointment } from '../records/types';

export type Site = Pick<Appointment, 'siteName' | 'siteAddress' | 'client' | 'siteContact'>;

const MOST_SUGGESTED = 4;

const plain = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();

function firstMatches<T>(items: readonly T[], typed: string, textOf: (item: T) => string): T[] {
  const words = plain(typed).split(' ');
  const found = new Map<string, T>();
  if (!words[0]) return [];
  for (const item of items) {
    const text = plain(textOf(item));
    if (!found.has(text) && words.every((word) => text.includes(word))) found.set(text, item);
    if (found.size === MOST_SUGGESTED) break;
  }
  return [...found.values()];
}

/** Earlier sites whose name or address has every typed word. `earlier` is newest first, so the latest details win. */
export const suggestSites = (earlier: readonly Site[], typed: string): Site[] =>
  firstMatches(earlier, typed, (site) => `${site.siteName} ${site.siteAddress}`);

export const suggestClients = (earlier: readonly Site[], typed: string): string[] =>
  firstMatches(earlier, typed, (site) => site.client)
    .map((site) => site.client)
    .filter((client) => client !== typed.trim());
