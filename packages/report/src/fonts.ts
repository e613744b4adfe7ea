import type { Typeface } from '@airtest/domain';

/** Each typeface's regular and bold, as paths under `@expo-google-fonts`. All cover Latin, Greek and Cyrillic. */
export const FONT_FILES = {
  sourceSans: ['source-sans-3/400Regular/SourceSans3_400Regular', 'source-sans-3/600SemiBold/SourceSans3_600SemiBold'],
  sourceSerif: [
    'source-serif-4/400Regular/SourceSerif4_400Regular',
    'source-serif-4/600SemiBold/SourceSerif4_600SemiBold',
  ],
  arimo: ['arimo/400Regular/Arimo_400Regular', 'arimo/700Bold/Arimo_700Bold'],
  carlito: ['carlito/400Regular/Carlito_400Regular', 'carlito/700Bold/Carlito_700Bold'],
} as const satisfies Record<Typeface, [string, string]>;

export type FontFile = (typeof FONT_FILES)[Typeface][number];

export type ReadFont = (file: FontFile) => Promise<Uint8Array>;
