import type { Outcome } from '@airtest/domain';

export const WHITE = '#ffffff';
export const INK = '#15181e';
export const MUTED = '#555c68';
export const LINE = '#cfd4dc';
export const PALE = '#f3f4f7';

/** These never follow the brand, so that no choice of colour can make a failure look like a pass. */
export const TONES: Record<Outcome, { strong: string; soft: string }> = {
  pass: { strong: '#126b36', soft: '#e6f4ea' },
  fail: { strong: '#b3201a', soft: '#fcebe9' },
  inconclusive: { strong: '#8a5300', soft: '#fdf3dc' },
  'n/a': { strong: '#39465a', soft: '#eef1f5' },
};

export const toneColour = (tone: Outcome | undefined): string => (tone ? TONES[tone].strong : INK);

export const channels = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, i) => Math.round(value + (target[i]! - value) * share));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** WCAG's contrast with white paper. */
function contrast(hex: string): number {
  const [r = 0, g = 0, b = 0] = channels(hex).map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
  return 1.05 / (0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05);
}

/** The brand's colour, darkened until text in it, or white text on it, can be read. */
export const legible = (hex: string): string => (contrast(hex) >= 4.5 ? hex : legible(mix(hex, '#000000', 0.1)));
