import { Scenario } from '@airtest/domain/samples';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, screenshots, test } from './testing';
import { openTest, takePhoto } from './testing/capture';
import { button } from './testing/office';
import { pdfDrawing } from './testing/pdf-drawing';
import { issue, openStep, signAsAnalyst, startPump } from './testing/site';

/** Stored 400 × 300 on its side. Upright, it is blue above and green below. Taken on 1 July 2026 at 09:15. */
const SIDEWAYS = 'e2e/fixtures/orientation-6.jpg';

async function pickFiles(page: Page, files: { name: string; mimeType: string; buffer: Buffer }[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose photos').click()]);
  await chooser.setFiles(files);
}

/** Takes a file from under the app, as a failing disk might. */
const loseFile = (page: Page, file: string) =>
  page.evaluate(async (key) => {
    const { name } = (await indexedDB.databases()).find((each) => each.name?.startsWith('work-'))!;
    const opening = indexedDB.open(name!);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction('files', 'readwrite');
    transaction.objectStore('files').delete(key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, file);

test('check 8, F1, F3: photos are described, upright, kept, printed and uploaded', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const leak = new Scenario('leak', await consultancy.visit(analyst, 'leak')).setUp().answerRest();
  leak.sample();
  await analyst.save(leak.writes);
  const tablet = await openTablet(analyst);
  let { page } = tablet;
  await openTest(page, leak.content.id, 'photos');
  await tablet.goOffline();
  const filmedS = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  let firstFilmS = 0;

  await test.step('check 8: the description is filled in from the preset, and can be edited', async () => {
    await button(page, 'Take photos').click();
    await takePhoto(page, 1);
    await takePhoto(page, 2);
    firstFilmS = await filmedS();
    await button(page, 'Done').click();
    await expect(page.getByText('still needed')).toBeHidden();
    await button(page, /^Leak test pump outside the enclosure \d/)
      .first()
      .click();
    await expect(page.getByLabel('Description')).toHaveValue('Leak test pump outside the enclosure');
    await page.getByLabel('Description').fill('Pump by the fire door');
    await screenshots(page, 'photo');
    await expectAccessible(page);
    await button(page, 'Save').click();
  });

  await test.step('a deleted photo comes back with Undo', async () => {
    await button(page, /^Pump by the fire door \d/).click();
    await button(page, 'Delete photo').click();
    await expect(page.getByText('1 photo taken')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(button(page, /^Pump by the fire door \d/)).toBeVisible();
  });

  await test.step('a library picture keeps its own time, and a bad file beside it is named', async () => {
    await button(page, 'Add from library').click();
    await pickFiles(page, [
      { name: 'cut-short.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
      { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer: await readFile(SIDEWAYS) },
    ]);
    await expect(page.getByText('cut-short.jpg could not be read as a picture')).toBeVisible();
    await screenshots(page, 'library');
    await button(page, 'Close').click();
    await expect(button(page, 'Airlock 1 Jul 2026, 09:15 BST')).toBeVisible();
  });

  await test.step('one more photo is taken, the test is signed, and that photo’s file is lost', async () => {
    await button(page, 'Take photos').click();
    await page.getByLabel('Description').fill('Lost');
    // Chromium's camera shows the same film each time it opens, and two photos of one frame would be one file.
    await expect.poll(filmedS).toBeGreaterThan(firstFilmS + 1);
    await takePhoto(page, 1);
    await page.getByLabel('Description').fill('Lost photo');
    await button(page, 'Done').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Use for the last photo').click();
    await expect(button(page, 'Use for the last photo')).toBeHidden();
    const hash = await page
      .getByRole('dialog')
      .locator('img')
      .evaluate(async (image: HTMLImageElement) => [
        ...new Uint8Array(await crypto.subtle.digest('SHA-256', await (await fetch(image.src)).arrayBuffer())),
      ]);
    await button(page, 'Done').click();
    await signAsAnalyst(page);
    await loseFile(page, `${leak.content.id}/${Buffer.from(hash).toString('hex')}.jpg`);
  });

  await test.step('F1, F3: the rest show after the cache is emptied and the browser restarted', async () => {
    await (await tablet.context.newCDPSession(page)).send('Network.clearBrowserCache');
    page = await tablet.restart();
    await expect(page.getByRole('img', { name: 'Sample Analyst’s signature' })).toBeVisible();
    await openStep(page, 'Photos');
    await expect(page.getByRole('main').locator('img')).toHaveCount(3);
    await expect(button(page, /Lost photo/)).toContainText('This photo is not on this device');
    const upright = await button(page, /^Airlock/)
      .locator('img')
      .evaluate(async (image: HTMLImageElement) => {
        await image.decode();
        const context = new OffscreenCanvas(300, 400).getContext('2d')!;
        context.drawImage(image, 0, 0);
        const isBlue = (x: number, y: number) => context.getImageData(x, y, 1, 1).data[2]! > 150;
        return { size: [image.naturalWidth, image.naturalHeight], blue: [isBlue(290, 10), isBlue(10, 390)] };
      });
    expect(upright).toEqual({ size: [300, 400], blue: [true, false] });
    await screenshots(page, 'photos');
    await expectAccessible(page);
  });

  await test.step('F1: the missing file is named before issue, and holds up no other upload', async () => {
    await openStep(page, 'Report');
    await expect(page.getByText('The photo "Lost photo" is not on this device.')).toBeVisible();
    await tablet.goOnline();
    await expect(async () => {
      await analyst.sync();
      const { photos, signatures } = (await analyst.store.test(leak.content.id))!.content;
      const kept = photos.filter(({ description }) => description !== 'Lost photo');
      const sizes = await Promise.all(kept.map(async ({ file }) => (await analyst.files.read(file)).length));
      expect(sizes.map((size) => size <= 180_000)).toEqual([true, true, true]);
      expect(signatures.analyst?.name).toBe('Sample Analyst');
    }).toPass({ timeout: 60_000 });
  });

  await test.step('F1, F3: they print, upright and unstretched', async () => {
    await page.getByText('The photo "Lost photo" is not on this device.').click();
    await button(page, 'Delete photo').click();
    await signAsAnalyst(page);
    const { bytes, text } = await issue(page);
    expect(text).toContain('1 Jul 2026, 09:15 BST');
    expect(text).toContain('Pump by the fire door');
    const { pictures } = await pdfDrawing(bytes);
    expect(pictures).toHaveLength(3);
    expect(pictures[0]).toMatchObject({ widthPx: 300, heightPx: 400 });
    for (const each of pictures) expect(each.widthPt / each.heightPt).toBeCloseTo(each.widthPx / each.heightPx);
  });
});

test('F2: a kill with the camera up loses neither the flow nor the four photos', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const clearance = new Scenario('fourStage', await consultancy.visit(analyst, 'fourStage')).setUp();
  clearance.answerRest(1).signStage(1).answerRest(2).signStage(2);
  await analyst.save(clearance.writes);
  const tablet = await openTablet(analyst);
  let { page } = tablet;
  await openTest(page, clearance.content.id, 'sampling');
  await tablet.goOffline();
  await startPump(page, 'P-01', 'Airlock', '7,5');

  await openStep(page, 'Photos');
  await page.getByRole('tab', { name: /^Stage 1/ }).click();
  await expect(page.getByText('6 photos still needed')).toBeVisible();
  await screenshots(page, 'photos-needed');
  await button(page, 'Take photos').click();
  await page.getByRole('textbox', { name: 'Area' }).fill('East yard');
  for (const nth of [1, 2, 3, 4]) {
    if (nth > 1)
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Next: / })
        .click();
    await takePhoto(page, nth);
  }
  await screenshots(page, 'camera');
  await expectAccessible(page);

  page = await tablet.kill();
  await expect(page.getByRole('tab', { name: /^Stage 1/ })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('2 photos still needed')).toBeVisible();
  await expect(page.getByRole('button').filter({ hasText: 'East yard' })).toHaveCount(4);
  await openStep(page, 'Pumps & slides');
  await expect(button(page, /^P-01/)).toContainText('7.5');
});

test('a denied camera offers the library, and full storage blocks new photos', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const leak = new Scenario('leak', await consultancy.visit(analyst, 'leak'));
  await analyst.save(leak.writes);
  const { page } = await openTablet(analyst, { camera: false, shell: false, size: 'phone' });
  await openTest(page, leak.content.id, 'photos');
  await button(page, 'Take photos').click();
  await expect(page.getByText('and allow Camera')).toBeVisible();
  await screenshots(page, 'camera-denied');
  await page.getByRole('dialog').getByRole('button', { name: 'Add from library' }).click();

  // Browsers report a made-up quota, so a nearly full disk has to be acted.
  await page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 1e9, usage: 0.99e9 })));
  await pickFiles(page, [{ name: 'sideways.jpg', mimeType: 'image/jpeg', buffer: await readFile(SIDEWAYS) }]);
  await expect(page.getByRole('dialog').getByText('Storage is full')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByText('Storage is full')).toBeVisible();
  await expect(button(page, 'Take photos')).toBeDisabled();
  await expect(page.getByText('1 photo still needed')).toBeVisible();
});
