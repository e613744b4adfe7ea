import { expect, signInPerson, test } from './testing';
import { button, invitePerson, openOfficePage, openSection, takeLink, textbox } from './testing/office';
import { drawSignature, look } from './testing/site';

test('an admin adds a person, revokes their tablet and feed, and cannot remove the last admin', async ({
  server,
  consultancy,
  openTablet,
  request,
}) => {
  const analyst = await consultancy.addPerson();
  await consultancy.book(analyst, 'leak', { siteName: 'Sample Depot' });
  const { page } = await openTablet(consultancy.admin);

  expect(await invitePerson(page, 'Second Analyst', 'second@example.com')).toContain(`${server.url}/join#`);
  await expect(button(page, /Second Analyst/)).toContainText('Invited');
  await button(page, 'Add person').click();
  await textbox(page, 'Name').fill('Twin');
  await textbox(page, 'E-mail').fill('Second@example.com');
  await button(page, 'Add and get link').click();
  await expect(page.getByRole('alert')).toHaveText('Someone already uses that e-mail address.');
  await look(page, 'person-add');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await look(page, 'people');

  await button(page, /Sample Analyst/).click();
  await button(page, 'Make a calendar feed').click();
  await expect(button(page, 'Copy link')).toBeFocused();
  await look(page, 'link');
  const feed = await takeLink(page);
  expect(await (await request.get(feed)).text()).toContain('SUMMARY:Leak test: Sample Depot');
  await look(page, 'person');
  await button(page, 'Revoke calendar feed').click();
  await expect(button(page, 'Make a calendar feed')).toBeVisible();
  expect((await request.get(feed)).status()).toBe(404);

  await button(page, /^Revoke/).click();
  await expect(page.getByText('Not signed in anywhere')).toBeVisible();
  await expect(analyst.sync()).rejects.toThrow('signIn');
  await button(page, 'Reset password').click();
  await look(page, 'reset-password');
  await button(page, 'Reset and get link').click();
  expect(await takeLink(page)).toContain('/join#');
  await expect(page.getByText('No password yet')).toBeVisible();
  await button(page, 'Deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await expect(page.getByRole('heading', { name: '1 appointment to reassign' })).toBeVisible();
  await look(page, 'leaver');
  await expect(signInPerson(server.url, analyst.email)).rejects.toThrow('is wrong');

  await button(page, 'Back').click();
  await button(page, /Sample Admin/).click();
  await button(page, 'Deactivate').click();
  await expect(page.getByRole('alert')).toContainText('This is the last admin');
});

test("the consultancy's settings, and a user's own", async ({ server, consultancy, openTablet }) => {
  const { admin } = consultancy;
  const { page } = await openTablet(admin);

  await openSection(page, 'Office');
  await expect(button(page, /^Consultancy/)).toBeVisible();
  await look(page, 'office');
  await openOfficePage(page, 'Consultancy');
  await page.getByRole('checkbox', { name: 'Leak test' }).press('Space');
  await page.getByRole('radio', { name: /^Fixed limit/ }).click();
  await page.getByRole('switch', { name: /^80% rule/ }).click();
  await textbox(page, 'Public address').fill('reports.example.com');
  await button(page, 'Save consultancy').click();
  await expect(textbox(page, 'Accreditation number')).toBeFocused();
  await look(page, 'consultancy');
  await textbox(page, 'Accreditation number').fill('0000');
  await page.keyboard.press('Enter');
  await expect
    .poll(async () => (await admin.office()).consultancy)
    .toMatchObject({
      method: 'fixedLimit',
      eightyPercentRule: true,
      accreditedTypes: ['leak'],
      publicUrl: 'https://reports.example.com',
    });

  await openSection(page, 'Settings');
  await textbox(page, 'Job title').fill('Technical manager');
  await textbox(page, 'Phone').fill('0113 496 0000');
  await button(page, 'Add a signature').click();
  await button(page, 'Save signature').click();
  await expect(page.getByRole('alert')).toContainText('Sign in the box');
  await drawSignature(page);
  await expect(button(page, 'Replace signature')).toBeVisible();
  await page.reload();
  await expect(textbox(page, 'Job title')).toHaveValue('Technical manager');
  await expect(textbox(page, 'Phone')).toHaveValue('0113 496 0000');
  await expect(page.getByLabel('Your signature on file')).toBeVisible();
  await look(page, 'settings');

  await button(page, 'Change password').click();
  await textbox(page, 'Current password').fill('not my password');
  await textbox(page, 'New password').fill('a brand new password');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('That is not your current password.');
  await textbox(page, 'Current password').fill(admin.password);
  await button(page, 'Save password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await signInPerson(server.url, admin.email, 'a brand new password');

  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
});
