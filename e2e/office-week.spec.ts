import { addDays, dayOf, formatDay, formatDayAs, mondayOf } from '@airtest/domain';
import { completeTest } from '@airtest/domain/samples';
import { unzipSync } from 'fflate';
import { downloaded, expect, pdfText, signInPerson, test } from './testing';
import {
  bookAppointment,
  button,
  choose,
  invitePerson,
  openOfficePage,
  openSection,
  pickDays,
  textbox,
} from './testing/office';
import { issue, openStep, saveForm, signAsAnalyst } from './testing/site';

const PASSWORD = 'a long sample password';
const QUESTION = 'Was the loft hatch sealed?';
const REASON = 'The count for S1 was mistyped';
const today = dayOf(new Date());
const nextWeek = (weekday: number) => addDays(mondayOf(today), 7 + weekday);

test("a consultancy moves in, runs a week's work, amends a certificate and shows it to an assessor", async ({
  server,
  openTablet,
  request,
}) => {
  const { page } = await openTablet(undefined, { size: 'desktop' });

  await test.step('sets up from nothing', async () => {
    await page.goto(await server.setUpLink());
    await textbox(page, 'Consultancy name').fill('Sample Consultancy Ltd');
    await textbox(page, 'Your name').fill('Sample Admin');
    await textbox(page, 'E-mail').fill('admin@example.com');
    await textbox(page, 'Password').fill(PASSWORD);
    await button(page, 'Continue to the diary').click();
    await openOfficePage(page, 'Consultancy');
    await textbox(page, 'Address').fill('1 Sample Street, Sampleton');
    await textbox(page, 'Accreditation number').fill('0000');
    await button(page, 'Save consultancy').click();
    await expect(page.getByText('Consultancy saved')).toBeVisible();
  });

  await test.step('imports a register', async () => {
    const due = formatDay(addDays(today, 200));
    const rows = ['P-01,Pump,', 'P-02,Pump,', 'P-03,Pump,', 'M-1,Microscope,', 'G-1,Graticule,100 µm'];
    const buffer = Buffer.from(['Ref,Kind,Value,Calibrated until', ...rows.map((row) => `${row},${due}`)].join('\r\n'));
    await openOfficePage(page, 'Equipment');
    await button(page, 'Import').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
    await chooser.setFiles({ name: 'register.csv', mimeType: 'text/csv', buffer });
    await button(page, 'Import 5 items').click();
    await expect(button(page, /^G-1/)).toContainText('100 µm');
  });

  async function addAnalyst(name: string, email: string) {
    const token = new URL(await invitePerson(page, name, email)).hash.slice(1);
    await request.post(`${server.url}/api/join`, { data: { token, password: PASSWORD }, failOnStatusCode: true });
    return signInPerson(server.url, email, PASSWORD);
  }
  const first = await addAnalyst('First Analyst', 'first@example.com');
  const second = await addAnalyst('Second Analyst', 'second@example.com');

  await test.step('publishes a changed question set', async () => {
    await openOfficePage(page, 'Question sets');
    await button(page, /^Reassurance test/).click();
    await button(page, 'Add question').click();
    await textbox(page, 'Question').fill(QUESTION);
    await page.getByRole('checkbox', { name: 'No', exact: true }).click();
    await button(page, 'Save').click();
    await button(page, 'Review and publish').click();
    await button(page, 'Publish version 2').click();
    await expect(page.getByText('Version 2 published')).toBeVisible();
  });

  await test.step("books and moves a week's work", async () => {
    const monday = { analyst: 'First Analyst', date: formatDay(nextWeek(0)) };
    await bookAppointment(page, { ...monday, site: 'Sample Library', testType: 'Reassurance test', time: '14:00' });
    // By keyboard alone. Enter too soon goes to what is still needed, and the focus ends where it began.
    await button(page, 'Add appointment').press('Enter');
    await expect(textbox(page, 'Site name')).toBeFocused();
    for (const [text, key] of [
      ['Sample Depot', 'Tab'],
      ['2 Sample Road', 'Tab'],
      ['Sample Transport', 'Enter'],
    ]) {
      await page.keyboard.type(text);
      await page.keyboard.press(key);
    }
    for (const field of ['Test type', 'Analyst']) {
      await expect(page.getByRole('combobox', { name: field })).toBeFocused();
      await page.keyboard.press('Enter');
      await expect(page.getByRole('dialog').getByRole('radio').first()).toBeFocused();
      await page.keyboard.press('Enter');
      await expect(page.getByRole('combobox', { name: field })).toBeFocused();
      await page.keyboard.press('Tab');
      if (field === 'Test type') await page.keyboard.press('Tab');
      await page.keyboard.press('Enter');
    }
    await expect(button(page, 'Add appointment')).toBeFocused();
    await button(page, /Sample Depot/).click();
    await button(page, 'Copy to further days').click();
    await pickDays(page, [1, 2, 3, 4].map(nextWeek));
    await button(page, 'Copy to 4 days').click();
    await button(page, 'Back').click();

    await page.getByRole('radio', { name: 'Team' }).click();
    const place = (name: string, weekday: number) =>
      page.getByRole('group', { name: `${name}, ${formatDayAs(nextWeek(weekday), 'cccc d LLLL')}`, exact: true });
    await button(place('First Analyst', 2), 'Move Sample Depot').focus();
    for (const key of ['Enter', 'ArrowDown', 'ArrowRight', 'ArrowUp', 'Enter']) await page.keyboard.press(key);
    await expect(place('Second Analyst', 2)).toContainText('Sample Depot');
    await button(page, 'Move Sample Library').click();
    await button(page, 'Change the time').click();
    await textbox(page, 'Date').fill(formatDay(today));
    await choose(page, 'Analyst', 'Second Analyst');
    await saveForm(page, 'Move');

    async function diaryOf(analyst: typeof first) {
      await analyst.sync();
      const theirs = (await analyst.store.list('appointment')).filter(({ analystId }) => analystId === analyst.id);
      return theirs.map(({ startsAt, siteName }) => `${dayOf(startsAt)} ${siteName}`).sort();
    }
    await expect.poll(() => diaryOf(second)).toEqual([`${today} Sample Library`, `${nextWeek(2)} Sample Depot`]);
    expect(await diaryOf(first)).toEqual([0, 1, 3, 4].map((weekday) => `${nextWeek(weekday)} Sample Depot`));
  });

  const original = await test.step('the analyst finalises a test', async () => {
    const appointment = (await second.store.list('appointment')).find(({ siteName }) => siteName === 'Sample Library');
    second.actor.wait(-6 * 60);
    return second.issue(
      completeTest('reassurance', { appointment, actor: second.actor, office: await second.office() }),
    );
  });

  async function findRecord(text: string) {
    await openSection(page, 'Records');
    await page.getByRole('searchbox', { name: 'Search certificates' }).fill(text);
    await button(page, /^Sample Library/)
      .first()
      .click();
  }

  const amended = await test.step('the admin amends it', async () => {
    await findRecord(original.number);
    await button(page, /^Reopen/).click();
    await textbox(page, 'Reason').fill(REASON);
    await button(page, 'Reopen test').click();
    await openStep(page, 'Pumps & slides');
    await button(page, /^S1/).click();
    await expect(textbox(page, 'Fibres')).toHaveValue('3.5');
    await textbox(page, 'Fibres').fill('5½');
    await saveForm(page, 'Save slide');
    await signAsAnalyst(page);
    return issue(page);
  });

  await test.step("finds it, and reads the change in the assessor's pack", async () => {
    // Opening the app at its root would return to the test that was open.
    await page.goto('/settings');
    await openSection(page, 'Diary');
    await expect(button(page, /^Sync status: Synced/)).toBeVisible();
    await findRecord('library');
    await expect(page.getByRole('button', { name: original.number })).toContainText('Replaced');
    const pack = unzipSync((await downloaded(page, () => button(page, /^Assessor's pack/).click())).bytes);
    const text = (name: string) => Buffer.from(pack[name]).toString();

    expect(text('csv/change-history.csv')).toMatch(/Sample Admin,2,Slide S1,Changed,fibres,3\.5,5\.5/i);
    expect(text('csv/calibration.csv')).toContain('G-1');
    expect(await pdfText(pack[`revision-1-${original.number}.pdf`])).toContain(QUESTION);
    expect(Buffer.from(pack[`revision-2-${amended.number}.pdf`]).equals(amended.bytes)).toBe(true);
    expect(amended.text).toContain(REASON);
    expect(amended.text).toContain(original.number);
  });
});
