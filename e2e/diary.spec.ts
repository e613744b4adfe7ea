import { addDays, dayOf, formatDayAs, instantAt, mondayOf } from '@airtest/domain';
import { completeTest } from '@airtest/domain/samples';
import { expect, test } from './testing';
import { button, choose, openSection, pickDays, textbox } from './testing/office';
import { look } from './testing/site';

const today = dayOf(new Date());
const nextMonday = addDays(mondayOf(today), 7);
const named = (day: string) => formatDayAs(day, 'cccc d LLLL');

test('check 1: a background appointment added for today appears in the diary as scheduled', async ({
  consultancy,
  openTablet,
}) => {
  const { page } = await openTablet(consultancy.admin);
  await expect(page.getByText('No appointments. Ask your office or add one.')).toBeVisible();
  await look(page, 'diary-empty');

  await button(page, 'Add appointment').click();
  await textbox(page, 'Site name').fill('Sample Primary School');
  await button(page, 'Save appointment').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the address of the site.');
  await expect(textbox(page, 'Site address')).toBeFocused();

  await test.step('leaving asks first, and staying keeps what was typed', async () => {
    await openSection(page, 'Settings');
    await look(page, 'leave');
    await button(page, 'Keep editing').click();
    await expect(textbox(page, 'Site name')).toHaveValue('Sample Primary School');
  });

  await textbox(page, 'Site address').fill('1 Sample Road, Leeds');
  await textbox(page, 'Client').fill('A&B <North> Ltd');
  await textbox(page, 'Site contact').fill('Caretaker, 07700 900123');
  await choose(page, 'Test type', 'Background test');
  await choose(page, 'Duration', '2 hours');
  await button(page, 'Open clock').click();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: '14' }).click();
  await page.getByRole('radiogroup', { name: 'Minute' }).getByRole('radio', { name: '30' }).click();
  await look(page, 'clock');
  await button(page, 'Set time').click();
  await look(page, 'appointment-edit');
  await button(page, 'Save appointment').click();

  const row = button(page, /Sample Primary School/);
  await expect(row).toContainText(
    ['14:30', '16:30', 'Sample Primary School', 'Background test · A&B <North> Ltd · Sample Admin', 'Scheduled'].join(
      '',
    ),
  );

  await test.step('the site is suggested for the next booking, which clashes', async () => {
    await button(page, 'Add appointment').click();
    await textbox(page, 'Site name').fill('primary');
    await expect(page.getByRole('group', { name: 'Earlier sites' })).toContainText('Sample Primary School');
    await page.keyboard.press('Tab');
    await expect(textbox(page, 'Site address')).toBeFocused();
    await textbox(page, 'Site name').press('ArrowDown');
    await button(page, /^Sample Primary School, 1/)
      .and(page.locator(':focus'))
      .press('Enter');
    await expect(textbox(page, 'Site name')).toBeFocused();
    await expect(textbox(page, 'Site address')).toHaveValue('1 Sample Road, Leeds');
    await expect(textbox(page, 'Client')).toHaveValue('A&B <North> Ltd');
    await textbox(page, 'Time').fill('1600');
    await expect(page.getByText('Clash: Sample Admin is already booked')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(row).toHaveCount(1);
  });
});

test('the office moves, copies, cancels and deletes work, and the analyst sees the result', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const colleague = await consultancy.addPerson('Second Analyst');
  const at = (offset: number, time: string) => instantAt(addDays(nextMonday, offset), time);
  await consultancy.book(analyst, 'leak', { siteName: 'Sample Depot', startsAt: at(0, '09:00'), durationMin: 240 });
  await consultancy.book(colleague, 'fourStage', { siteName: 'Sample Library', startsAt: at(1, '10:00') });
  await consultancy.book(analyst, 'personal', {
    siteName: 'Sample Mill',
    startsAt: instantAt(addDays(today, -20), '08:00'),
  });
  const done = completeTest(
    'reassurance',
    await consultancy.visit(analyst, 'reassurance', { siteName: 'Sample Clinic' }),
  );
  await analyst.issue(done);

  const { page } = await openTablet(consultancy.admin, { size: 'desktop' });
  const cell = (name: string, offset: number) =>
    page.getByRole('group', { name: `${name}, ${named(addDays(nextMonday, offset))}`, exact: true });

  await test.step('unfinished work stays in sight, and a finalised test blocks deleting', async () => {
    await expect(button(page, /Sample Mill/)).toContainText('Scheduled');
    await expect(button(page, /Sample Clinic/)).toContainText('CompletedPass');
    await look(page, 'diary-day');
    await button(page, /Sample Clinic/).click();
    await expect(button(page, 'Delete appointment')).toBeDisabled();
    await look(page, 'appointment');
    await button(page, 'Back').click();
  });

  await test.step('on the board, by mouse and by keyboard', async () => {
    await page.getByRole('radio', { name: 'Team' }).click();
    await button(page, 'Next week').click();
    await cell('Sample Analyst', 0).getByText('Sample Depot').dragTo(cell('Second Analyst', 0), { steps: 4 });
    await expect(cell('Second Analyst', 0)).toContainText('Sample Depot');
    await button(page, 'Undo').click();
    await expect(cell('Sample Analyst', 0)).toContainText('Sample Depot');

    await button(page, 'Move Sample Depot').press('Enter');
    await page.keyboard.press('Escape');
    await expect(button(page, /^Move here/)).toHaveCount(0);
    await button(page, 'Move Sample Depot').press('Enter');
    await look(page, 'board-moving');
    await button(cell('Second Analyst', 1), /^Move here/).press('Enter');
    await expect(page.getByText('Clash: Second Analyst is already booked')).toBeVisible();
    await look(page, 'move');
    await button(page, 'Move anyway').click();
    await expect(cell('Second Analyst', 1).getByText('Clash')).toHaveCount(2);
    await look(page, 'board');
  });

  await test.step('copy, cancel, delete and restore', async () => {
    await button(page, /^10:00 Sample Library/).click();
    await button(page, 'Copy to further days').click();
    await pickDays(page, [addDays(nextMonday, 2), addDays(nextMonday, 3)]);
    await look(page, 'copy');
    await button(page, 'Copy to 2 days').click();
    await button(page, 'Cancel appointment').click();
    await expect(button(page, 'Reinstate appointment')).toBeVisible();
    await button(page, 'Back').click();
    await expect(cell('Second Analyst', 1)).toContainText('Cancelled');
    await expect(cell('Second Analyst', 1)).not.toContainText('Clash');

    await page.getByRole('radio', { name: 'Week' }).click();
    await expect(button(page, /Sample Library/)).toHaveCount(3);
    await button(page, /Sample Depot/).click();
    await button(page, 'Delete appointment').click();
    await button(page, 'Show 1').click();
    await look(page, 'diary-week');
    await button(page, /Sample Depot.*Deleted/).click();
    await button(page, 'Restore').click();
    await expect(button(page, 'Delete appointment')).toBeVisible();
  });

  await test.step("an analyst has only their own work, and none of the office's pages", async () => {
    await expect(page.getByText('Their tablet has not received the latest change')).toBeVisible();
    const { page: phone } = await openTablet(colleague, { size: 'phone' });
    await phone.getByRole('radio', { name: 'Week' }).click();
    await button(phone, 'Next week').click();
    await expect(button(phone, /Sample (Depot|Library)/)).toHaveCount(4);
    await expect(button(phone, 'Add appointment')).toHaveCount(0);
    await expect(phone.getByRole('link')).toHaveText(['Diary', 'Settings']);
    await phone.goto('/office/people');
    await expect(phone.getByRole('heading', { name: 'Admins only' })).toBeVisible();
    await page.reload();
    await expect(page.getByText('Their tablet has the latest change')).toBeVisible();
  });
});
