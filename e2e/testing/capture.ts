import { expect, type Locator, type Page } from '@playwright/test';

export type Spot = [across: number, down: number];

/** A place in the window, from shares of an element's width and height. */
export async function spotsOn(element: Locator, spots: Spot[]) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return spots.map(([across, down]) => ({ x: x + across * width, y: y + down * height }));
}

export async function dragMouse(page: Page, [first, ...rest]: { x: number; y: number }[], steps = 4) {
  await page.mouse.move(first!.x, first!.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y, { steps });
  await page.mouse.up();
}

/** Each frame lists where every finger is. They lift after the last. */
export async function dragFingers(page: Page, frames: { x: number; y: number }[][]) {
  const session = await page.context().newCDPSession(page);
  for (const [i, touchPoints] of frames.entries())
    await session.send('Input.dispatchTouchEvent', { type: i === 0 ? 'touchStart' : 'touchMove', touchPoints });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Presses the shutter of the camera that is open, and waits until it has saved this many. */
export async function takePhoto(page: Page, nth: number) {
  await page.getByRole('button', { name: 'Take photo', exact: true }).and(page.locator('[aria-busy=false]')).click();
  await expect(page.getByText(new RegExp(`^${nth} photos? saved$`))).toBeVisible();
}

/** Opens a step of a test that was seeded on the server, once it has reached this tablet. */
export async function openTest(page: Page, testId: string, step: string) {
  await page.goto(`/test/${testId}?step=${step}`);
  await expect(page.getByRole('tablist', { name: 'Steps' })).toBeVisible();
}
