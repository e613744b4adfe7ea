/** Takes the pictures in the administrator's guide from the built app, on sample data. Run `npm run build` first. */
import { addDays, dayOf, instantAt, TEST_TYPES } from '@airtest/domain';
import path from 'node:path';
import { addConsultancy, startServer, Tablet } from '../e2e/testing';
import { button, openOfficePage, openSection } from '../e2e/testing/office';

const PICTURES = path.join(import.meta.dirname, '../docs/pictures');
const SITES = ['Sample Leisure Centre', 'Sample Health Centre', 'Sample Print Works', 'Sample Fire Station'];

const server = await startServer();
const consultancy = await addConsultancy(server, { sampleData: true });
for (const [column, name] of ['Second Analyst', 'Third Analyst'].entries()) {
  const analyst = await consultancy.addPerson(name);
  for (const [day, siteName] of SITES.slice(column).entries()) {
    const startsAt = instantAt(addDays(dayOf(new Date()), day), column ? '13:00' : '08:30');
    await consultancy.book(analyst, TEST_TYPES[day + 2 * column]!, { siteName, startsAt, durationMin: 180 });
  }
  if (column === 0) await analyst.sync().then(analyst.sync);
}

const tablet = await Tablet.launch(server.url);
await tablet.signIn(consultancy.admin);
const { page } = tablet;
const firstPage = page.getByRole('img', { name: 'Page 1 of' }).and(page.locator('[aria-description]'));

async function take(name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.screenshot({ path: path.join(PICTURES, `${name}.png`) });
}

await page.getByRole('radio', { name: 'Team' }).click();
await page.getByText('Not on tablet yet').first().waitFor();
await take('team-board');

await openSection(page, 'Records');
await button(page, /Four-stage clearance/).click();
await firstPage.waitFor();
await take('record');

await openOfficePage(page, 'Templates');
await firstPage.waitFor();
await take('templates');

await tablet.discard();
await server.stop();
