import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import path from 'node:path';

export const SIZES = {
  tablet: { width: 1180, height: 820 },
  upright: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  desktop: { width: 1440, height: 900 },
};
export const PHONE_ON_ITS_SIDE = { width: 844, height: 390 };
export type Size = keyof typeof SIZES;

const settled = (page: Page) =>
  page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const ending = document.getAnimations().filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });

export async function expectAccessible(page: Page) {
  await settled(page);
  // Evaluated and not added as a script, which the page's content security policy would refuse.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))).toEqual(
    [],
  );
}

export async function turnAndBack(page: Page) {
  for (const size of [SIZES.upright, SIZES.tablet]) {
    await page.setViewportSize(size);
    await settled(page);
  }
}

/** With `SCREENSHOTS` set to a folder, saves the screen there at each size, light and dark. Otherwise does nothing. */
export async function screenshots(page: Page, name: string, sizes = Object.keys(SIZES) as Size[]) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const before = page.viewportSize()!;
  for (const size of sizes) {
    await page.setViewportSize(SIZES[size]);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await settled(page);
      await page.screenshot({ path: path.join(folder, `${name}-${size}-${colorScheme}.png`) });
    }
  }
  await page.setViewportSize(before);
}
