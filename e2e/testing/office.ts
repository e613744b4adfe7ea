/** What an admin does, through the screens. */
import { formatDayAs } from '@airtest/domain';
import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const textbox = (within: Page | Locator, name: string) => within.getByRole('textbox', { name, exact: true });

export const openSection = (page: Page, name: 'Diary' | 'Records' | 'Office' | 'Settings') =>
  page.getByRole('navigation').getByRole('link', { name }).click();

export async function openOfficePage(page: Page, name: string) {
  await openSection(page, 'Office');
  await button(page, new RegExp(`^${name}`)).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

export async function choose(page: Page, field: string, option: string) {
  await page.getByRole('combobox', { name: field, exact: true }).click();
  await page
    .getByRole('dialog', { name: field, exact: true })
    .getByRole('radio', { name: option, exact: true })
    .click();
}

/** Presses these days, earliest first, in the calendar that is open. */
export async function pickDays(page: Page, days: string[]) {
  await expect(button(page, 'Next month')).toBeVisible();
  for (const day of days) {
    const square = button(page.getByRole('dialog'), formatDayAs(day, 'cccc d LLLL yyyy'));
    if (!(await square.isVisible())) await button(page, 'Next month').click();
    await square.click();
  }
}

/** Adds a person, and returns their one-time link. */
export async function invitePerson(page: Page, name: string, email: string) {
  await openOfficePage(page, 'People');
  await button(page, 'Add person').click();
  await textbox(page, 'Name').fill(name);
  await textbox(page, 'E-mail').fill(email);
  await button(page, 'Add and get link').click();
  return takeLink(page);
}

/** Reads the link that a sheet is showing, and closes the sheet. */
export async function takeLink(page: Page) {
  const link = await page.getByRole('dialog').getByText(/^http/).innerText();
  await button(page, 'Done').click();
  return link;
}

interface Booking {
  site?: string;
  client?: string;
  testType?: string;
  analyst?: string;
  date?: string;
  time?: string;
}

export async function bookAppointment(page: Page, booking: Booking = {}) {
  const {
    site = 'Sample Primary School',
    client = 'Sample Client Ltd',
    testType = 'Background test',
    analyst,
    date,
    time,
  } = booking;
  await openSection(page, 'Diary');
  await button(page, 'Add appointment').click();
  await textbox(page, 'Site name').fill(site);
  await textbox(page, 'Site address').fill('1 Sample Road\nLeeds');
  await textbox(page, 'Client').fill(client);
  await choose(page, 'Test type', testType);
  if (date) await textbox(page, 'Date').fill(date);
  if (time) await textbox(page, 'Time').fill(time);
  if (analyst) await choose(page, 'Analyst', analyst);
  await button(page, 'Save appointment').click();
  await expect(page.getByRole('heading', { name: 'Diary' })).toBeVisible();
}
