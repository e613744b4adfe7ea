import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const light = {
  ground: '#F2F3F6',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#E8EAEF',
  line: '#D5D8DF',
  text: '#111318',
  muted: '#565C68',
  accent: '#0A58CA',
  accentSoft: '#E3EDFC',
  onAccent: '#FFFFFF',
  pass: '#126B36',
  passSoft: '#E0F3E6',
  warn: '#7A4B00',
  warnSoft: '#FDF0D3',
  fail: '#B3201A',
  failSoft: '#FCE6E4',
  scrim: 'rgba(17, 19, 24, 0.45)',
};
export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#0B0C0F',
  surface: '#1B1D22',
  raised: '#33373F',
  fill: '#2B2E35',
  line: '#383C45',
  text: '#F4F5F7',
  muted: '#A9AFBB',
  accent: '#7DB3FF',
  accentSoft: '#14294A',
  onAccent: '#06162E',
  pass: '#6FD897',
  passSoft: '#11301D',
  warn: '#F5C15E',
  warnSoft: '#38290B',
  fail: '#FF968D',
  failSoft: '#411714',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };

/** Each tone's ink, and the ground that it is legible on. */
export const TONES = {
  neutral: { ink: 'muted', soft: 'fill' },
  accent: { ink: 'accent', soft: 'accentSoft' },
  pass: { ink: 'pass', soft: 'passSoft' },
  warn: { ink: 'warn', soft: 'warnSoft' },
  fail: { ink: 'fail', soft: 'failSoft' },
} as const satisfies Record<string, { ink: ColorName; soft: ColorName }>;
export type Tone = keyof typeof TONES;

export const TYPE = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '600', fontVariant: ['tabular-nums'], letterSpacing: -0.5 },
} satisfies Record<string, TextStyle>;

export const RADIUS = { group: 14, control: 10, round: 999 } as const;
export const SIZE = { target: 48, main: 56, row: 56, form: 720, wide: 1120 } as const;
export const FLOATING_SHADOW = '0 8px 32px rgba(0, 0, 0, 0.24)';

const RAIL_FROM_PX = 700;
const SHORT_UNDER_PX = 480;
/** An upright phone with its keyboard open is as low as one on its side, but never this wide. */
const SHORT_FROM_WIDTH_PX = 560;
const SIDEBAR_FROM_PX = 1100;

// `useColorScheme` reads the media query at every render, and Chromium sends no event for a change that has been read.
const schemeListeners = new Set<() => void>();
let palette = Appearance.getColorScheme() === 'dark' ? dark : light;
Appearance.addChangeListener(({ colorScheme }) => {
  palette = colorScheme === 'dark' ? dark : light;
  schemeListeners.forEach((listener) => listener());
});

function followScheme(listener: () => void): () => void {
  schemeListeners.add(listener);
  return () => schemeListeners.delete(listener);
}

export const useColors = (): Colors => useSyncExternalStore(followScheme, () => palette);

/** Makes a hook for styles that depend on the colours. Each scheme's sheet is built once. */
export function makeStyles<T extends Parameters<typeof StyleSheet.create>[0]>(build: (colors: Colors) => T): () => T {
  const sheets = new Map<Colors, T>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? (StyleSheet.create(build(colors)) as T);
    sheets.set(colors, sheet);
    return sheet;
  };
}

interface Layout {
  width: number;
  phone: boolean;
  desktop: boolean;
  /** A phone on its side. */
  short: boolean;
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const phone = width < RAIL_FROM_PX;
  const desktop = width >= SIDEBAR_FROM_PX;
  const short = height < SHORT_UNDER_PX && width >= SHORT_FROM_WIDTH_PX && !desktop;
  return { width, phone, desktop, short, gutter: phone || short ? 16 : 24 };
}
