import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { ReadFont } from './fonts';

export const readFont: ReadFont = (file) =>
  readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}.ttf`));
