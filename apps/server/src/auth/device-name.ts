/** First match wins: an Android browser also says Linux, and an iPhone says Mac OS X. */
const KINDS: [RegExp, string][] = [
  [/iPad/, 'iPad browser'],
  [/iPhone/, 'iPhone browser'],
  [/CFNetwork/, 'iOS app'],
  [/okhttp/, 'Android app'],
  [/Android/, 'Android browser'],
  [/Windows/, 'Windows browser'],
  [/Macintosh/, 'Mac or iPad browser'],
  [/CrOS/, 'Chromebook'],
  [/Linux/, 'Linux browser'],
];

/** Enough for an admin to tell a lost tablet from the office's computer. */
export const deviceName = (userAgent = ''): string => KINDS.find(([kind]) => kind.test(userAgent))?.[1] ?? 'Device';
