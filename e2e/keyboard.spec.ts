import { Scenario } from '@airtest/domain/samples';
import type { Locator } from '@playwright/test';
import { expect, expectAccessible, test } from './testing';
import { button, textbox } from './testing/office';
import { figure, tab } from './testing/site';

const MOST_TABS = 40;

test('a test is finished by keyboard alone, and the focus is never lost', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const job = new Scenario('leak', await consultancy.visit(analyst, 'leak')).setUp({ tempC: '' }).answerRest();
  await analyst.save(job.answer({ testSlideBand: '' }).writes);
  const { page } = await openTablet(analyst, { size: 'desktop' });
  const role = (kind: 'radio' | 'combobox' | 'heading', name: string) => page.getByRole(kind, { name, exact: true });
  const press = async (key: string, lands: Locator) => {
    await page.keyboard.press(key);
    await expect(lands).toBeFocused();
  };
  async function tabTo(control: Locator) {
    await expect(control).toBeEnabled();
    for (let tabs = 0; tabs < MOST_TABS && !(await control.evaluate((it) => it.matches(':focus'))); tabs++)
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  }
  async function typeInNext(...texts: string[]) {
    for (const text of texts) {
      await page.keyboard.press('Tab');
      await page.keyboard.type(text);
    }
  }
  async function use(name: string | RegExp, lands?: Locator) {
    await tabTo(button(page, name));
    await (lands ? press('Enter', lands) : page.keyboard.press('Enter'));
  }

  await test.step('each screen starts at its title, and Enter saves a field without leaving it', async () => {
    await use(/Sample Primary School/, role('heading', 'Sample Primary School'));
    await press('Shift+Tab', button(page, 'Back'));
    await press('Enter', button(page, /Sample Primary School/));
    await press('Enter', role('heading', 'Sample Primary School'));
    await use('Carry on', role('heading', 'Site setup'));
    await press('Tab', textbox(page, 'Temperature'));
    await page.keyboard.type('18');
    await press('Enter', textbox(page, 'Temperature'));
    await use('Next: Questions', role('heading', 'Questions'));
    await use('Next unanswered', role('radio', '4 or lower'));
    await press('ArrowRight', role('radio', '5'));
    await page.keyboard.press('Space');
    await use('Next: Pumps & slides', role('heading', 'Pumps & slides'));
  });

  await test.step('a sheet starts in its first field, and gives the focus back', async () => {
    await use('Add pump', role('combobox', 'Pump'));
    await press('Tab', textbox(page, 'Location'));
    await page.keyboard.type('Airlock');
    await press('Escape', button(page, 'Keep editing'));
    await press('Escape', textbox(page, 'Location'));
    await typeInNext('8', '0900');
    await tabTo(button(page, 'Open calendar').first());
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog', { name: 'Start date' }).locator('[aria-pressed]:focus')).toBeVisible();
    await use('Previous month');
    await tabTo(button(page, /day 1 /));
    await press('ArrowDown', button(page, /day 8 /));
    await press('Enter', button(page, 'Open calendar').first());
    await typeInNext('8', '1000');
    await press('Enter', role('combobox', 'Pump'));
    await press('Enter', role('radio', 'P-01'));
    await expectAccessible(page);
    await press('Enter', role('combobox', 'Pump'));
    await use('Save pump', button(page, 'Add pump'));
  });

  await test.step('the slide is counted, marked on the plan and signed for', async () => {
    await use('Add slide', role('radio', 'Sample'));
    await use('Use the counter', role('heading', 'Count S1'));
    await page.keyboard.type('fu ');
    await expect(figure(page, 'Fields')).toContainText('1 of 200');
    await use('Finish count', button(page, 'Close'));
    await use('Finish early', button(page, 'Add slide'));
    await use(/^S1/, role('radio', 'Sample'));
    await textbox(page, 'Fields').evaluate(async (input: HTMLInputElement) => {
      // As on a busy device, where a key is handled before any timer that the focus has set.
      input.focus();
      document.execCommand('insertText', false, '2');
      await new Promise((resolve) => setTimeout(resolve));
    });
    await page.keyboard.type('00');
    await expect(textbox(page, 'Fields')).toHaveValue('200');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await tabTo(tab(page, 'Pumps & slides'));
    await press('ArrowDown', tab(page, 'Photos'));
    await press('ArrowDown', tab(page, 'Diagram'));
    await page.keyboard.press('Enter');
    const canvas = page.getByRole('application');
    await use('Stamps', button(page, 'Enclosure'));
    await press('Escape', button(page, 'Stamps'));
    await use(/^Marker S1/, canvas);
    await page.keyboard.press('Enter');
    await expect(canvas.getByText('S1 · P-01')).toBeVisible();
    await use('Next: Results', role('heading', 'Results'));
    await use('Next: Signatures', role('heading', 'Signatures'));
    await use('Sign as analyst', textbox(page, 'Name'));
    await press('Tab', page.getByRole('img', { name: 'Signature pad' }));
    for (const way of ['Up', 'Up', 'Right', 'Down']) await page.keyboard.press(`Arrow${way}`);
    await use('Save signature', button(page, 'Sign again as analyst'));
  });

  await use('Next: Report', role('heading', 'Report'));
  await use('Generate PDF');
  await use('Finalise as pass', button(page, 'Close'));
  await use('Finalise and issue');
  await tabTo(button(page, 'Share'));
});
