import { completeTest } from '@airtest/domain/samples';
import { blankForm, drawLogo, FORM_BOXES, FORM_ROWS, letterhead, readPdf, textIn } from '@airtest/report/testing';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, screenshots, test, turnAndBack } from './testing';
import { openReportOffline } from './testing/issuing';
import { button, choose, openOfficePage, textbox } from './testing/office';
import { issue, look } from './testing/site';

const MM = 25.4 / 72;

async function upload(page: Page, label: string, name: string, bytes: Uint8Array) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

const firstPage = (page: Page) => page.getByRole('img', { name: /^Page 1 of/ });
const expectOnFirstPage = (page: Page, words: RegExp) =>
  expect(firstPage(page)).toHaveAttribute('aria-description', words);

async function drag(page: Page, from: Locator | { x: number; y: number }, to: { x: number; y: number }) {
  await ('hover' in from ? from.hover() : page.mouse.move(from.x, from.y));
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 3 });
  await page.mouse.up();
}

test('an admin matches a paper form on the screens alone, and an analyst issues on it offline', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const { page } = await openTablet(consultancy.admin, { size: 'desktop' });
  await openOfficePage(page, 'Templates');
  await button(page, /^Your own form/).click();
  await choose(page, 'Test type', 'Reassurance test');

  const form = await blankForm();
  for (const [bytes, reason] of [
    [await letterhead({ password: 'secret' }), /encrypted/],
    [form.subarray(0, 900), /damaged/],
    [new Uint8Array(5_100_000), /5.1 MB. The most is 5 MB/],
    [drawLogo(), /not a PDF/],
  ] as const) {
    await upload(page, 'Upload blank form', 'Form AT-7.pdf', bytes);
    await expect(page.getByRole('alert').filter({ hasText: reason })).toBeVisible();
  }
  await expectAccessible(page);
  await upload(page, 'Upload blank form', 'Form AT-7.pdf', form);

  const sheet = page.getByRole('group', { name: 'Page 1 of the form' });
  await expect(sheet.locator('canvas')).toBeVisible();
  async function onScreen({ x, y }: { x: number; y: number }) {
    const paper = (await sheet.boundingBox())!;
    return { x: paper.x + (x * paper.width) / 595.28, y: paper.y + (y * paper.width) / 595.28 };
  }
  const find = (item: string) => page.getByLabel('Find an item').fill(item);
  const done = () => button(page, 'Done').click();
  async function measure(box: Partial<typeof FORM_BOXES.client>) {
    const fields = { x: 'From the left', y: 'From the top', w: 'Width', h: 'Height' };
    for (const side of ['x', 'y', 'w', 'h'] as const)
      if (box[side]) await textbox(page, fields[side]).fill((box[side] * MM).toFixed(1));
  }
  async function place(item: string, box?: typeof FORM_BOXES.client) {
    await find(item);
    await button(page, `Place ${item}`).click();
    if (box) await measure(box);
  }

  // By dragging: from the list, and then by its corner.
  const { client, site, number, pass, fail, sample, location, volume, reported, plan, signature } = FORM_BOXES;
  await find('Client');
  await drag(page, page.getByTestId('Drag Client'), await onScreen(client));
  await expect(button(page, 'Client box')).toBeVisible();
  await drag(
    page,
    await onScreen({ x: client.x + 121, y: client.y + 19 }),
    await onScreen({ x: client.x + client.w, y: client.y + client.h }),
  );
  await expect.poll(async () => Number(await textbox(page, 'Width').inputValue())).toBeGreaterThan(145);
  await done();

  // By tapping, on an enlarged page that keeps the chosen box in sight.
  await place('Site');
  const fitted = (await sheet.boundingBox())!;
  await button(page, 'Zoom in').click();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await sheet.boundingBox())!.width / fitted.width).toBeCloseTo(2);
  await expect(button(page, 'Site box')).toBeInViewport({ ratio: 0.9 });
  await look(page, 'designer-zoomed');
  const spot = await onScreen({ x: site.x - 6, y: site.y + 3 });
  await page.mouse.click(spot.x, spot.y);
  await expect
    .poll(async () => Number(await textbox(page, 'From the left').inputValue()))
    .toBeCloseTo((site.x - 6) * MM, 0);
  await turnAndBack(page);
  await button(page, 'Zoom out').click();
  await button(page, 'Zoom out').click();
  // By keyboard, which can pass another box without choosing it.
  await button(page, 'Site box').press('Shift+Tab');
  await expect(button(page, 'Client box')).toHaveAttribute('aria-pressed', 'false');
  for (let step = 0; step < 7; step++) await button(page, 'Site box').press('ArrowRight');
  await done();

  await place('Certificate number', number);
  await done();
  await place('Outcome');
  await choose(page, 'Show as', 'A tick when: Pass');
  await measure(pass);
  await button(page, 'Add the next tick').click();
  await choose(page, 'Show as', 'A tick when: Fail');
  await measure(fail);
  await done();
  const rest = {
    'Site plan': plan,
    'Analyst: signature': signature,
    Sample: sample,
    Location: location,
    'Volume (l)': volume,
  };
  for (const [item, box] of Object.entries(rest)) {
    await place(item, box);
    await done();
  }
  await place('Reported (f/ml)', reported);
  await textbox(page, 'Rows on the form').fill(String(FORM_ROWS.count));
  await textbox(page, 'Row height').fill((FORM_ROWS.pitchPt * MM).toFixed(1));
  await look(page, 'designer');
  await done();
  await find('');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expectOnFirstPage(page, /SAMPLE PAPER FORM.*Sample Borough Council/);
  await look(page, 'designer-preview');
  await button(page, 'Save template').click();
  await expect(page.getByRole('combobox', { name: 'Reassurance test' })).toContainText('Form AT-7');
  await expect.poll(async () => (await analyst.office()).templates.length).toBe(1);

  const work = completeTest('reassurance', await consultancy.visit(analyst, 'reassurance'));
  await analyst.save(work.writes);
  const tablet = await openTablet(analyst);
  await openReportOffline(tablet, work.content.id);
  const { bytes, number: issued } = await issue(tablet.page);
  const { pages } = await readPdf(bytes);
  expect(pages[0]!.text).toContain('SAMPLE PAPER FORM AT-7');
  const filled = [client, site, number, sample, location, volume, reported].map((box) => textIn(pages[0]!, box));
  expect(filled).toEqual([
    'Sample Borough Council',
    'Sample Primary School',
    issued,
    'S1',
    'Centre of the room',
    '492',
    '<0.010',
  ]);
  expect(textIn(pages[0]!, sample, FORM_ROWS.pitchPt)).toBe('S2');
  expect(textIn(pages[0]!, plan)).toContain('Transit route');
  expect(textIn(pages[0]!, signature)).toContain('Sample Analyst');
  expect(pages.at(-1)!.text).toContain('End of certificate');
  await screenshots(tablet.page, 'issued-on-form', ['upright']);
});

test('an admin brands a layout and builds a house style, with a live preview', async ({ consultancy, openTablet }) => {
  const { page } = await openTablet(consultancy.admin);
  await openOfficePage(page, 'Templates');
  await upload(page, 'Upload logo', 'logo.png', drawLogo().subarray(0, 30));
  await expect(page.getByRole('alert').filter({ hasText: 'logo.png is damaged' })).toBeVisible();
  await upload(page, 'Upload logo', 'logo.png', drawLogo(1500, 500));
  await expect(button(page, 'Remove logo')).toBeVisible();

  await button(page, /^White label/).click();
  await page.getByRole('radio', { name: 'Classic' }).click();
  await page.getByRole('radio', { name: 'Claret' }).click();
  await textbox(page, 'Footer text').fill('Registered in Wales');
  await expectOnFirstPage(page, /1\. Client and site.*Registered in Wales/);
  await look(page, 'white-label');
  await button(page, 'Save template').click();
  await expect(page.getByRole('combobox', { name: 'Default' })).toContainText('White label');
  await expectOnFirstPage(page, /Registered in Wales/);
  await look(page, 'templates');

  await button(page, /^House style/).click();
  await upload(page, 'Upload first page', 'banner.png', drawLogo());
  await expect(page.getByRole('alert').filter({ hasText: 'not the shape of an upright A4 page' })).toBeVisible();
  await upload(page, 'Upload following pages', 'sheet.png', drawLogo(420, 594));
  await expect(button(page, 'Remove following pages')).toBeVisible();
  await upload(page, 'Upload first page', 'letterhead.pdf', await letterhead());
  await button(page, 'Move Results up').click();
  await textbox(page, 'Title of the Results section').fill('Fibre counts');
  await choose(page, 'Add a column', 'Pump');
  await choose(page, 'Typeface', 'Carlito (like Calibri)');
  await textbox(page, 'Form code').fill('AT-7');
  await expectOnFirstPage(page, /SAMPLE LETTERHEAD.*Fibre counts.*Verdict Pump.*Form AT-7/);
  await textbox(page, 'Left').fill('400');
  await button(page, 'Save template').click();
  await expect(page.getByText('Left must be from 5 to 40 mm.', { exact: true })).toBeVisible();
  await textbox(page, 'Left').fill('20,5');
  await expect(page.getByText('Left must be from')).toHaveCount(0);
  await look(page, 'house-style');
  await button(page, 'Save template').click();
  await expect(page.getByRole('combobox', { name: 'Default' })).toContainText('House style');
  await expect
    .poll(async () => (await consultancy.admin.office()).templates.find(({ kind }) => kind === 'house'))
    .toMatchObject({ typeface: 'carlito', marginsMm: { left: 20.5 }, nextPages: { page: 1 } });
});
