import { Scenario } from '@airtest/domain/samples';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, PHONE_ON_ITS_SIDE, screenshots, test, type Person } from './testing';
import { dragFingers, dragMouse, openTest, spotsOn, type Spot } from './testing/capture';
import { pdfDrawing } from './testing/pdf-drawing';
import { issue, openStep, signAsAnalyst } from './testing/site';

function designer(page: Page) {
  const canvas = page.getByRole('application', { name: 'Diagram canvas' });
  return {
    canvas,
    press: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
    drag: async (...spots: Spot[]) => dragMouse(page, await spotsOn(canvas, spots)),
    async click(...spots: Spot[]) {
      for (const { x, y } of await spotsOn(canvas, spots)) await page.mouse.click(x, y);
    },
  };
}

/** The plan once it has been saved and has reached the server. */
async function savedPlan(person: Person, testId: string) {
  const read = async () => (await person.sync(), await person.store.test(testId))!.content;
  await expect(async () => person.files.read((await read()).diagram.png!)).toPass({ timeout: 60_000 });
  const { shapes, diagram } = await read();
  return { shapes, diagram, png: await person.files.read(diagram.png!) };
}

const pixelsOf = (page: Page, png: Uint8Array, colour: number[]) =>
  page.evaluate(
    async ({ base64, colour }) => {
      const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      let count = 0;
      for (let i = 0; i < data.length; i += 4)
        if (colour.every((value, j) => Math.abs(data[i + j]! - value) < 8)) count++;
      return count;
    },
    { base64: Buffer.from(png).toString('base64'), colour },
  );
const MARKER_BLUE = [10, 88, 202];
const ROUTE_PURPLE = [122, 43, 184];

test('check 9, F14: a dragged marker and a dashed route print, however the plan was zoomed', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const job = new Scenario('reassurance', await consultancy.visit(analyst, 'reassurance')).setUp().answerRest();
  job.sample();
  await analyst.save(job.writes);
  const { page } = await openTablet(analyst);
  await openTest(page, job.content.id, 'diagram');
  const { canvas, press, drag, click } = designer(page);
  await screenshots(page, 'diagram-empty');

  await press('Rectangle');
  await drag([0.06, 0.16], [0.62, 0.85]);
  for (const [stamp, spot] of [
    ['Enclosure', [0.3, 0.48]],
    ['Airlock', [0.59, 0.36]],
    ['DCU', [0.86, 0.7]],
  ] as [string, Spot][]) {
    await press('Stamps');
    await press(stamp);
    await click(spot);
  }
  await press('Transit route');
  await drag([0.68, 0.36], [0.78, 0.35], [0.85, 0.45], [0.86, 0.62]);
  await press('Text');
  await click([0.08, 0.8]);
  await page.getByRole('textbox', { name: 'Text' }).fill('Boiler room <B&1>');
  await press('Put on plan');

  const [chip] = await spotsOn(page.getByRole('button', { name: /^Marker S1 · P-01/ }), [[0.5, 0.5]]);
  await dragMouse(page, [chip!, ...(await spotsOn(canvas, [[0.2, 0.5]]))], 12);
  const label = canvas.getByText('S1 · P-01');
  await expect(label).toBeInViewport();

  await press('Delete');
  await expect(label).toBeHidden();
  await press('Undo');
  await expect(label).toBeInViewport();
  await click([0.59, 0.36]);
  await screenshots(page, 'diagram');
  await expectAccessible(page);

  const [corner] = await spotsOn(canvas, [[0.9, 0.7]]);
  await page.mouse.move(corner!.x, corner!.y);
  for (let turns = 0; turns < 4; turns++) await page.mouse.wheel(0, -200);
  await expect(label).not.toBeInViewport();
  await press('Save diagram');
  await expect(page.getByText('Diagram saved')).toBeVisible();

  const { png } = await savedPlan(analyst, job.content.id);
  expect(await pixelsOf(page, png, MARKER_BLUE)).toBeGreaterThan(1000);
  expect(await pixelsOf(page, png, ROUTE_PURPLE)).toBeGreaterThan(500);

  await signAsAnalyst(page);
  const pdf = await issue(page);
  expect(pdf.text).toMatch(/Boiler room <B&1> S1 · P-01 .*Transit route .*S1 · P-01: Centre of the room/);
  // One on the plan, and one in its key.
  expect((await pdfDrawing(pdf.bytes)).dashedLines).toBe(2);

  await openStep(page, 'Diagram');
  await expect(label).toBeInViewport();
  await expect(page.getByRole('toolbar')).toHaveCount(0);
  await screenshots(page, 'diagram-finalised', ['tablet']);
});

test('a plan is traced by touch on a phone, and put right from a keyboard', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const job = new Scenario('leak', await consultancy.visit(analyst, 'leak')).setUp();
  const pumpId = job.pump();
  await analyst.save(job.writes);
  const { page } = await openTablet(analyst, { size: 'phone', hasTouch: true });
  await openTest(page, job.content.id, 'diagram');
  const { canvas, press } = designer(page);
  const tap = async (...spots: Spot[]) => {
    for (const { x, y } of await spotsOn(canvas, spots)) await page.touchscreen.tap(x, y);
  };

  await press('Trace a plan');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose from library')]);
  await chooser.setFiles('e2e/fixtures/orientation-6.jpg');
  await expect(canvas.locator('image')).toBeVisible();

  await press('Transit route');
  await tap([0.2, 0.3], [0.8, 0.3], [0.8, 0.6]);
  await press('Finish route');
  await press('Stamps');
  await expect(page.getByRole('button', { name: 'Skip' })).toBeInViewport({ ratio: 1 });
  await screenshots(page, 'stamps', ['phone', 'tablet']);
  await expectAccessible(page);
  await press('Skip');
  await tap([0.3, 0.7]);

  const label = canvas.getByText('P-01');
  const [chip] = await spotsOn(page.getByRole('button', { name: /^Marker P-01/ }), [[0.5, 0.5]]);
  const [middle, aside] = await spotsOn(canvas, [
    [0.5, 0.5],
    [0.25, 0.45],
  ]);
  await dragFingers(page, [[chip!], [{ ...chip!, y: chip!.y - 30 }], [{ ...chip!, y: chip!.y - 90 }], [middle!]]);
  await press('Move');
  await tap([0.25, 0.45]);
  const across = async () => (await spotsOn(label, [[0.5, 0.5]]))[0]!.x;
  await expect.poll(across).toBeCloseTo(aside!.x, -0.6);

  // Spreading two fingers to twice their gap doubles the marker's distance from between them.
  const fingers = (gap: number) => [-gap, gap].map((by) => ({ x: middle!.x + by, y: middle!.y }));
  await dragFingers(page, [fingers(30), fingers(45), fingers(60)]);
  await expect.poll(across).toBeCloseTo(2 * aside!.x - middle!.x, -1);

  await canvas.focus();
  const keys = [
    'Escape',
    'r',
    'Enter',
    'ArrowRight',
    'ArrowRight',
    'ArrowDown',
    'Enter',
    'Escape',
    'Shift+N',
    'Shift+N',
    'Delete',
    'Control+z',
  ];
  for (const key of keys) await page.keyboard.press(key);

  await page.setViewportSize(PHONE_ON_ITS_SIDE);
  await expect.poll(async () => (await canvas.boundingBox())!.height).toBeGreaterThan(300);
  await expectAccessible(page);
  await press('Save diagram');
  await expect(page.getByText('Diagram saved')).toBeVisible();
  await press('Steps');
  await page.getByRole('radio', { name: 'Results' }).click();
  await expect(page.getByRole('tab', { name: 'Diagram, done' })).toBeVisible();

  const { shapes, diagram, png } = await savedPlan(analyst, job.content.id);
  expect(shapes).toMatchObject([
    { type: 'route', points: { length: 6 } },
    { type: 'stamp', stamp: 'skip' },
    { type: 'marker', refId: pumpId },
    { type: 'rectangle' },
  ]);
  expect(diagram.background).toMatchObject({ width: 300, height: 400 });
  const tracedGreen = [141, 183, 142];
  expect(await pixelsOf(page, png, tracedGreen)).toBeGreaterThan(100_000);
});
