/** The PDF engine and its fonts. Only `load-engine.ts` imports this, so that it stays out of the start-up bundle. */
import type { FontFile, ReadFont } from '@airtest/report';
import arimo from '@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf';
import arimoBold from '@expo-google-fonts/arimo/700Bold/Arimo_700Bold.ttf';
import carlito from '@expo-google-fonts/carlito/400Regular/Carlito_400Regular.ttf';
import carlitoBold from '@expo-google-fonts/carlito/700Bold/Carlito_700Bold.ttf';
import sans from '@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf';
import sansBold from '@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf';
import serif from '@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf';
import serifBold from '@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf';
import { readAsset } from '../../platform/assets';
import type { BundledFile } from '../../platform/assets/types';

export * from '@airtest/report';

const FONTS: Record<FontFile, BundledFile> = {
  'arimo/400Regular/Arimo_400Regular': arimo,
  'arimo/700Bold/Arimo_700Bold': arimoBold,
  'carlito/400Regular/Carlito_400Regular': carlito,
  'carlito/700Bold/Carlito_700Bold': carlitoBold,
  'source-sans-3/400Regular/SourceSans3_400Regular': sans,
  'source-sans-3/600SemiBold/SourceSans3_600SemiBold': sansBold,
  'source-serif-4/400Regular/SourceSerif4_400Regular': serif,
  'source-serif-4/600SemiBold/SourceSerif4_600SemiBold': serifBold,
};

export const readFont: ReadFont = (file) => readAsset(FONTS[file]);
