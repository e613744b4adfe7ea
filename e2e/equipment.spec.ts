import { completeTest } from '@airtest/domain/samples';
import { downloaded, expect, test } from './testing';
import { button, choose, openOfficePage, textbox } from './testing/office';
import { look } from './testing/site';

const ukDay = (days: number) => new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-GB');

test('F16: an admin keeps the register by hand and by import', async ({ consultancy, openTablet }) => {
  const { page } = await openTablet(consultancy.admin, { size: 'desktop' });
  async function upload(buffer: Buffer, name = 'register.csv') {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Choose/).click()]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer });
  }
  await openOfficePage(page, 'Equipment');
  await expect(page.getByText('No equipment yet')).toBeVisible();
  await look(page, 'equipment-empty');

  await test.step('adds a graticule, whose diameter must be in range', async () => {
    await button(page, 'Add equipment').click();
    await choose(page, 'Kind', 'Graticule');
    await textbox(page, 'Reference').fill('G-1');
    await textbox(page, 'Calibrated until').fill(ukDay(10));
    await textbox(page, 'Graticule diameter').fill('110');
    await button(page, 'Save').click();
    await expect(page.getByText('Graticule diameter must be from 98 to 102 µm.')).toBeVisible();
    await look(page, 'equipment-add');
    await textbox(page, 'Graticule diameter').fill('100,5');
    await button(page, 'Save').click();
    await expect(button(page, /^G-1/)).toContainText(/100\.5 µm.*Due soon/);
  });

  const lines = ['Ref,Kind,Value,Calibrated until,Description', '007,graticule,100 µm,03/04/2027,'];
  const pumps = [`P-10,pump,,${ukDay(200)},Static pump`, `P-2,pump,,${ukDay(-3)},Personal pump`];

  await test.step('a bad row stops the whole import', async () => {
    await button(page, 'Import').click();
    await expect(page.getByText('Columns, in any order')).toBeVisible();
    await look(page, 'import-guide');
    await upload(Buffer.from([...lines, 'P-1,pump,,31/02/2027,', 'K-1,kettle,,1/1/2028,'].join('\r\n')));
    await expect(page.getByText('Line 3, column "Calibrated until"')).toBeVisible();
    await expect(button(page, /^Import \d/)).toBeHidden();
    await look(page, 'import-problems');
  });

  await test.step('the same rows in two encodings are imported once', async () => {
    const text = [...lines, ...pumps].join('\r\n');
    await upload(Buffer.from(text, 'latin1'));
    await expect(page.getByRole('group', { name: 'New' })).toContainText('3');
    await look(page, 'import-preview');
    await button(page, 'Import 3 items').click();
    await expect(button(page, /^007/)).toContainText(/100 µm.*3\sApr\s2027/);
    await look(page, 'equipment');
    const workbook = await downloaded(page, () => button(page, 'Export').click());

    await button(page, 'Import').click();
    await upload(Buffer.from(`\uFEFF${text}`));
    await expect(page.getByRole('group', { name: 'Unchanged' })).toContainText('3');
    await upload(Buffer.from(workbook.bytes), 'Equipment.xlsx');
    await expect(page.getByRole('group', { name: 'Unchanged' })).toContainText('4');
    await expect(button(page, /^Import \d/)).toBeHidden();
    await button(page, 'Back').click();
  });

  await test.step('an expired pump leaves the due list when it is calibrated, and keeps its history', async () => {
    await page.getByRole('radio', { name: /^Due in 30 days/ }).click();
    await expect(button(page, /^P-10/)).toBeHidden();
    await button(page, /^P-2.*Expired/).click();
    await button(page, 'Record calibration').click();
    await textbox(page, 'Calibrated until').fill(ukDay(365));
    await textbox(page, 'Certificate number').fill('C-204');
    await button(page, 'Save').click();
    await expect(page.getByText('Certificate C-204')).toBeVisible();
    await expect(page.getByText(/^Until \d/)).toBeVisible();
    await look(page, 'equipment-item');
    await button(page, 'Retire').click();
    await expect(button(page, 'Put back in use')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /^P-2/)).toBeHidden();
    await page.getByRole('radio', { name: 'Retired' }).click();
    await expect(button(page, /^P-2/)).toBeVisible();
  });

  await expect
    .poll(async () => (await consultancy.admin.office()).equipment.map(({ ref, retired }) => [ref, retired ?? false]))
    .toEqual([
      ['007', false],
      ['G-1', false],
      ['P-10', false],
      ['P-2', true],
    ]);
});

test('an item lists the tests that used it', async ({ consultancy, analyst, openTablet }) => {
  const used = completeTest('leak', await consultancy.visit(analyst, 'leak'));
  await analyst.save(used.writes);
  const { page } = await openTablet(consultancy.admin);
  await openOfficePage(page, 'Equipment');
  await button(page, /^P-08/).click();
  await expect(page.getByText('None yet')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, new RegExp(`^${used.content.pumps[0]!.equipmentRef}`)).click();
  await expect(button(page, /^Sample Primary School/)).toContainText('Leak test');
  await look(page, 'equipment-tests');
  await button(page, /^Sample Primary School/).click();
  await expect(page).toHaveURL(`/records/${used.content.id}`);
});
