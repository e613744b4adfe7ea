import { Scenario } from '@airtest/domain/samples';
import { expect, test } from './testing';
import { button, choose, openOfficePage, textbox } from './testing/office';
import { look } from './testing/site';

const ADDED = 'Was the loft hatch sealed?';
const FOLLOW_UP = 'How was it sealed?';
const REWORDED = 'Which band of the test slide could you see?';

test('check 10: a test started on version 1 keeps its questions when version 2 is published', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const started = new Scenario('leak', await consultancy.visit(analyst, 'leak'));
  await analyst.save(started.writes);
  const { questions } = started.content.questionSet;
  const band = questions.find(({ id }) => id === 'testSlideBand')!.text;
  const dropped = questions.find(({ id }) => id === 'planOfWork')!.text;

  const { page } = await openTablet(consultancy.admin, { size: 'desktop' });
  const dialog = page.getByRole('dialog').last();
  const row = (text: string) => page.getByRole('button').filter({ has: page.getByText(text, { exact: true }) });
  await openOfficePage(page, 'Question sets');
  await expect(row('Leak test')).toContainText('Version 1');
  await look(page, 'sets');
  await row('Four-stage clearance').click();
  await page.getByRole('radio', { name: 'Stage 3' }).click();
  await expect(page.getByText('Used by the method').first()).toBeVisible();
  await look(page, 'editor-stages');
  await button(page, 'Back').click();

  await test.step('a question that is moved by keyboard keeps the focus under a new heading', async () => {
    await row('Background test').click();
    const down = button(page, `Move down: ${dropped}`);
    await down.press('Enter');
    await expect(row(dropped)).toContainText('Changed');
    await expect(down).toBeFocused();
    await button(page, 'Back').click();
  });
  await row('Leak test').click();

  await test.step('adds a question that can fail, and one that depends on it', async () => {
    await button(page, 'Add question').click();
    await textbox(dialog, 'Question').fill(ADDED);
    await dialog.getByRole('checkbox', { name: 'No', exact: true }).click();
    await look(page, 'question-add');
    await button(page, 'Save').click();
    await expect(row(ADDED)).toContainText('Fails on No');

    await button(page, 'Add question').click();
    await textbox(dialog, 'Question').fill(FOLLOW_UP);
    await choose(page, 'Type', 'Choice');
    await textbox(dialog, 'Options').fill('Tape\nFoam');
    await choose(page, 'Condition', ADDED);
    await dialog.getByRole('checkbox', { name: 'Yes', exact: true }).click();
    await button(page, 'Save').click();
    await button(page, `Move up: ${FOLLOW_UP}`).click();
    await expect(page.getByText('so it must come after it')).toBeVisible();
    await button(page, 'Dismiss').click();
    await button(page, `Move up: ${ADDED}`).click();
  });

  await test.step('rewords a question of the method, which cannot be removed, and removes another', async () => {
    await row(band).click();
    await textbox(dialog, 'Question').fill(REWORDED);
    await expect(button(page, 'Remove')).toBeHidden();
    await button(page, 'Save').click();
    await row(dropped).click();
    await button(page, 'Remove').click();
    await expect(row(dropped)).toBeHidden();
    await look(page, 'editor');

    await page.getByRole('radio', { name: 'Photos' }).click();
    await button(page, 'Add photo description').click();
    await textbox(dialog, 'Description').fill('Loft hatch');
    await button(page, 'Save').click();
    await expect(row('Loft hatch')).toBeVisible();
    expect(await button(page, 'Undo').count()).toBe(0);
    await look(page, 'editor-photos');
  });

  await test.step('previews the draft, reads what changed and publishes', async () => {
    await button(page, 'Preview').click();
    await expect(dialog.getByRole('radiogroup', { name: FOLLOW_UP })).toBeHidden();
    await dialog.getByRole('radiogroup', { name: ADDED }).getByRole('radio', { name: 'Yes' }).click();
    await expect(dialog.getByRole('radiogroup', { name: FOLLOW_UP })).toBeVisible();
    await look(page, 'editor-preview');
    await button(page, 'Close').click();

    await button(page, 'Review and publish').click();
    await expect(dialog.getByRole('listitem')).toHaveCount(5);
    await expect(dialog).toContainText(`Was: ${band}`);
    await look(page, 'editor-publish');
    await button(page, 'Publish version 2').click();
    await expect(page.getByText('Version 2', { exact: true })).toBeVisible();
    await page.getByRole('radio', { name: 'Changes' }).click();
    await look(page, 'editor-versions');
    await button(page, /^Version 1/).click();
    await button(page, 'See its questions').click();
    await expect(dialog).toContainText(dropped);
  });

  await expect.poll(async () => (await analyst.office()).questionSets.some(({ version }) => version === 2)).toBe(true);
  const later = new Scenario('leak', await consultancy.visit(analyst, 'leak'));
  await analyst.save(later.writes);
  const onSite = (await openTablet(analyst)).page;
  await expect(onSite.getByText('Sample Primary School').filter({ visible: true })).toHaveCount(2);

  await onSite.goto(`/test/${started.content.id}?step=questions`);
  await expect(onSite.getByText(band)).toBeVisible();
  await expect(onSite.getByText(dropped)).toBeVisible();
  await expect(onSite.getByText(ADDED)).toBeHidden();

  await onSite.goto(`/test/${later.content.id}?step=questions`);
  await expect(onSite.getByText(REWORDED)).toBeVisible();
  await expect(onSite.getByText(ADDED)).toBeVisible();
  await expect(onSite.getByText(dropped)).toBeHidden();
});
