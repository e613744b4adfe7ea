/** Takes the pictures in the two guides from the built app, on sample data. Run `npm run build` first. */
import { addDays, addMinutes, dayOf, instantAt, TEST_TYPES } from '@airtest/domain';
import { Scenario } from '@airtest/domain/samples';
import path from 'node:path';
import { addConsultancy, startServer, Tablet } from '../e2e/testing';
import { button, openOfficePage, openSection } from '../e2e/testing/office';
import { figure, openStep, shown, type } from '../e2e/testing/site';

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

const { admin } = consultancy;
admin.actor.wait(-180);
const visit = await consultancy.visit(admin, 'fourStage');
const clearance = new Scenario('fourStage', visit).setUp().answerRest(1).signStage(1);
clearance.answer({ inspectionStart: admin.actor.now().toISOString(), supervisorPresent: 'yes', airlockClear: 'yes' });
const leak = new Scenario('leak', visit).setUp().answerRest();
leak.sample({ fibres: '', fields: '' }, { location: 'Outside the airlock' });
leak.sample({ fibres: '', fields: '' }, { location: 'Outside the baglock' });
for (const [minutesAgo, location] of [
  [64, 'Extraction exhaust'],
  [38, 'Corridor'],
  [22, 'Stairwell'],
] as const)
  leak.pump({ location, startAt: addMinutes(new Date().toISOString(), -minutesAgo), endAt: undefined, flowEndLpm: '' });
await admin.save([...clearance.writes, ...leak.writes]);

await page.goto(`/test/${clearance.content.id}?step=questions`);
await button(page, /pumps running/).waitFor();
await take('questions');
await button(page, /pumps running/).click();
await shown(page, 'Stairwell').waitFor();
await take('pump-board');

await page.goto(`/test/${leak.content.id}?step=sampling`);
await button(page, /^S1/).click();
await type(page, { Fibres: '7.5', Fields: '200' });
await figure(page, 'Reported').getByText('<0.010').waitFor();
await take('slide');
await button(page, 'Save slide').click();
await button(page, 'Count S2').click();
await button(page, 'Fibre').waitFor();
await page.keyboard.type(`${'n'.repeat(40)}fn${'n'.repeat(70)}hnnnfnrnnnnf`);
await shown(page, '1 rejected').waitFor();
await take('counter');
await button(page, 'Back').last().click();
await button(page, 'Dismiss').click();
await openStep(page, 'Report');
await button(page, 'Generate PDF').waitFor();
await take('check');

await tablet.discard();
await server.stop();
