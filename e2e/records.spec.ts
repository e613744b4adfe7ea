import { reportLink } from '@airtest/domain';
import { completeTest, Scenario } from '@airtest/domain/samples';
import { unzipSync } from 'fflate';
import { downloaded, expect, pdfText, test, turnAndBack } from './testing';
import { button, textbox } from './testing/office';
import { look } from './testing/site';

const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

test("an admin finds a certificate from two years ago, reopens it, and reads the change in the assessor's pack", async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  analyst.actor.wait(-730 * 24 * 60);
  const library = completeTest(
    'reassurance',
    await consultancy.visit(analyst, 'reassurance', { siteName: 'Sample Library', client: 'A&B <North> Ltd' }),
  );
  const first = await analyst.issue(library);
  analyst.actor.wait(728 * 24 * 60);
  const leak = new Scenario('leak', await consultancy.visit(analyst, 'leak', { siteName: 'Sample Depot' }));
  leak.setUp().answerRest().sample({ fibres: '40' });
  const failed = await analyst.issue(leak.answerRest().sign());
  await consultancy.book(analyst, 'dcu', { siteName: 'Sample Hospital', startsAt: daysAgo(3) });

  const { page } = await openTablet(consultancy.admin);
  await page.getByRole('link', { name: 'Records' }).click();
  const row = (site: string) => page.getByRole('button', { name: new RegExp(`^${site}`) });
  await expect(row('Sample Depot')).toContainText('Fail');
  await expect(page).toHaveTitle('Records · Air Test');
  await look(page, 'records');

  await page.getByRole('radio', { name: 'Needs attention (2)' }).click();
  await expect(row('Sample Depot')).toContainText('no next attempt');
  await expect(row('Sample Hospital')).toContainText('Unfinished');
  await look(page, 'attention');

  await test.step('the next attempt is booked from the failure, and its test names the failed certificate', async () => {
    await row('Sample Depot').click();
    await button(page, 'Book the next attempt').click();
    await expect(textbox(page, 'Site name')).toHaveValue('Sample Depot');
    await look(page, 'next-attempt');
    // On a slow tablet the next tap comes before the save has ended, and the save must not then undo it.
    const taps = [button(page, 'Save appointment'), page.getByRole('link', { name: 'Records' })];
    await page.evaluate(
      (controls) => controls.forEach((control) => (control as HTMLElement).click()),
      await Promise.all(taps.map((control) => control.elementHandle())),
    );
    await expect
      .poll(() => analyst.sync().then(() => analyst.store.bookedAfter(failed.reportId)))
      .toMatchObject({ siteName: 'Sample Depot' });
    await row('Sample Depot').click();
    await button(page, 'Open its appointment').click();
    await button(page, 'Start test').click();
    await expect
      .poll(() => analyst.sync().then(() => analyst.store.list('test')))
      .toContainEqual(expect.objectContaining({ previousAttempt: reportLink(failed) }));
    await page.goto('/records');
  });

  await page.getByRole('button', { name: 'Outcome' }).click();
  await page.getByRole('radio', { name: 'Fail' }).click();
  await expect(row('Sample Library')).toBeHidden();
  await page.getByLabel('Search certificates').fill('a&b nor');
  await expect(page.getByText('No certificate matches')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(row('Sample Library')).toContainText('A&B <North> Ltd');
  await page.getByRole('button', { name: 'Export' }).click();
  await look(page, 'export');
  const workbook = await downloaded(page, () => page.getByRole('button', { name: 'Excel' }).click());
  expect(
    Object.values(unzipSync(workbook.bytes))
      .map((part) => Buffer.from(part))
      .join(),
  ).toContain(first.number);

  await row('Sample Library').click();
  await expect(page.getByRole('img', { name: 'Page 1 of' })).toHaveAttribute(
    'aria-description',
    new RegExp(first.number),
  );
  await page.getByRole('button', { name: 'Reopen' }).click();
  await page.getByRole('button', { name: 'Reopen test' }).click();
  await expect(page.getByText('Give the reason for the amendment.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('S1 was mistyped');
  await look(page, 'reopen');
  await turnAndBack(page);
  await page.getByRole('button', { name: 'Reopen test' }).click();
  await expect(page.getByRole('navigation', { name: 'Test' }).getByText('Amendment')).toBeVisible();

  // The amendment reaches the analyst, who corrects the count and issues it.
  const testId = /\/test\/([\w-]+)/.exec(page.url())![1];
  await expect.poll(() => analyst.sync().then(() => analyst.store.test(testId))).toBeDefined();
  library.content = (await analyst.store.test(testId)).content;
  const [slide] = library.content.slides;
  library.slide({ id: slide.id, label: slide.label, pumpId: slide.pumpId, fibres: '5.5', fields: '200' });
  const second = await analyst.issue(library.sign());

  await page.goto(`/records/${testId}`);
  await expect(page.getByRole('button', { name: first.number })).toContainText('Replaced');
  await expect(page.getByText('S1 was mistyped', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Page 1 of' })).toHaveAttribute(
    'aria-description',
    new RegExp(second.number),
  );
  await look(page, 'record');
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText('Fibres: 3.5 → 5.5')).toBeVisible();
  await look(page, 'history');

  const pack = unzipSync(
    (await downloaded(page, () => page.getByRole('button', { name: "Assessor's pack" }).click())).bytes,
  );
  expect(Buffer.from(pack['csv/change-history.csv']).toString()).toContain(
    'Sample Analyst,2,Slide S1,Changed,fibres,3.5,5.5',
  );
  expect(await pdfText(pack[`revision-1-${first.number}.pdf`])).toContain(first.number);
  expect(await pdfText(pack[`revision-2-${second.number}.pdf`])).toContain('S1 was mistyped');
});
