/** Draws the Walton-Beckett graticule at every size that the app needs. Run it after changing the drawing. */
import { chromium } from '@playwright/test';
import path from 'node:path';
import { chromiumPath } from './chromium';
import { TABLET } from './expo';

const BLUE = '#0A58CA';

/** `ring` is the emblem's share of the width: launchers that mask an icon keep only its middle. */
const ICONS = [
  { file: 'assets/icon.png', sizePx: 1024, ring: 0.68, ground: 'square' },
  { file: 'assets/emblem.png', sizePx: 1024, ring: 0.46, ground: 'none' },
  { file: 'public/icons/apple-touch-180.png', sizePx: 180, ring: 0.68, ground: 'square' },
  { file: 'public/icons/icon-192.png', sizePx: 192, ring: 0.72, ground: 'rounded' },
  { file: 'public/icons/icon-512.png', sizePx: 512, ring: 0.72, ground: 'rounded' },
  { file: 'public/icons/maskable-512.png', sizePx: 512, ring: 0.6, ground: 'square' },
] as const;

function svg({ ring, ground }: (typeof ICONS)[number]): string {
  const ticks = [-32, -16, 16, 32].map((at) => `M${at} -5v10M-5 ${at}h10`).join('');
  const plate = `<rect x="-50" y="-50" width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${BLUE}"/>`;
  return `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${ground === 'none' ? '' : plate}
    <g transform="scale(${ring})" fill="none" stroke="#fff" stroke-linecap="round">
      <circle r="47" stroke-width="6"/><path d="M-47 0H47M0 -47V47${ticks}" stroke-width="3.2"/>
    </g></svg>`;
}

const browser = await chromium.launch({ executablePath: chromiumPath });
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
  await page.setContent(svg(icon));
  await page.screenshot({ path: path.join(TABLET, icon.file), omitBackground: icon.ground !== 'square' });
}
await browser.close();
