import { downloaded, expect, pdfText, test } from './testing';
import { look } from './testing/site';

test('the calculation check runs in the app and gives a dated record, offline', async ({ consultancy, openTablet }) => {
  const tablet = await openTablet(consultancy.admin);
  const { page } = tablet;
  await page.getByRole('link', { name: 'Office' }).click();
  await page.getByRole('button', { name: 'Calculation check' }).click();
  await expect(page.getByText('Your reporting method')).toBeVisible();
  await tablet.goOffline();
  await expect(page.getByText('All 43 cases agree')).toBeVisible();
  await look(page, 'calculation-check');

  await page.getByRole('button', { name: /^HSG248/ }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Result: 120 l, calculated 0.040, limit 0.080, reported <0.080, fail',
  );
  await look(page, 'calculation-cases');
  await page.getByRole('button', { name: 'Close' }).click();

  const { bytes } = await downloaded(page, () => page.getByRole('button', { name: 'Share PDF' }).click());
  const text = await pdfText(bytes);
  for (const words of ['All 43 cases agree', 'Sample Consultancy Ltd', 'Limit of quantification', 'Technical manager'])
    expect(text).toContain(words);
  expect(text).toMatch(/airtest \d+\.\d+/);
  expect(text).toMatch(/\d{1,2} \w{3} \d{4}, \d\d:\d\d (GMT|BST)/);
});
