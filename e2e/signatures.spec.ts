import { PAD, toPoints } from '@airtest/domain';
import { sampleInk, Scenario } from '@airtest/domain/samples';
import { expect, expectAccessible, screenshots, SIZES, test } from './testing';
import { dragFingers, openTest, spotsOn, type Spot } from './testing/capture';
import { drawSignature, openStep } from './testing/site';

const SCRAWL: Spot[] = [
  [0.1, 0.7],
  [0.2, 0.2],
  [0.3, 0.75],
  [0.6, 0.35],
  [0.9, 0.4],
];

test('F13: a signature is whole after the tablet is turned, is never a dot, and is asked for again after a change', async ({
  consultancy,
  analyst,
  openTablet,
}) => {
  const job = new Scenario('reassurance', await consultancy.visit(analyst, 'reassurance')).setUp().answerRest();
  job.sample();
  await analyst.save([...job.writes, { type: 'profile', id: analyst.id, data: { signature: sampleInk() } }]);
  const { page } = await openTablet(analyst, { hasTouch: true });
  await openTest(page, job.content.id, 'signatures');
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const sheet = page.getByRole('dialog');
  const pad = sheet.getByRole('img', { name: 'Signature pad' });

  await test.step('an empty pad and a dot are refused', async () => {
    await button('Sign as client representative').tap();
    await expect(sheet.getByText('Pass', { exact: true })).toBeVisible();
    await expect(button('Use my signature on file')).toBeHidden();
    await sheet.getByLabel('Name').fill('Sample Client');
    await button('Save signature').tap();
    await expect(sheet.getByText('A dot is not a signature')).toBeVisible();
    await pad.tap();
    await expect(sheet.getByText('A dot is not a signature')).toBeHidden();
    await button('Save signature').tap();
    await expect(sheet.getByText('A dot is not a signature')).toBeVisible();
    await button('Clear').tap();
  });

  await test.step('strokes made before and after turning keep their places', async () => {
    const scrawl = async () =>
      dragFingers(
        page,
        (await spotsOn(pad, SCRAWL)).map((finger) => [finger]),
      );
    await scrawl();
    await screenshots(page, 'signing');
    await expectAccessible(page);
    const widthBefore = (await pad.boundingBox())!.width;
    await page.setViewportSize(SIZES.upright);
    await expect.poll(async () => (await pad.boundingBox())!.width).toBeGreaterThan(widthBefore + 150);
    await scrawl();
    await button('Save signature').tap();

    const expected = SCRAWL.map(([across, down]) => ({
      x: expect.closeTo(across * PAD.w, -0.6),
      y: expect.closeTo(down * PAD.h, -0.6),
    }));
    await expect(async () => {
      await analyst.sync();
      const { client } = (await analyst.store.test(job.content.id))!.content.signatures;
      expect(client?.ink.map((stroke) => toPoints(stroke))).toEqual([expected, expected]);
    }).toPass({ timeout: 40_000 });
  });

  await test.step('the signature on file takes a deliberate tap', async () => {
    await button('Sign as analyst').tap();
    await button('Save signature').tap();
    await expect(sheet.getByText('Sign in the box')).toBeVisible();
    await button('Use my signature on file').tap();
    await screenshots(page, 'signing-on-file');
    await button('Save signature').tap();
    await expect(page.getByRole('tab', { name: 'Signatures, done' })).toBeVisible();
    await expect(page.getByText(/^\d+ \w{3} \d{4}, \d\d:\d\d (GMT|BST)$/)).toHaveCount(2);
  });

  await test.step('a change to the test asks each signer again', async () => {
    await openStep(page, 'Site setup');
    await page.getByLabel('Slide storage').fill('Slide box 9');
    await page.getByLabel('Slide storage').blur();
    await page.getByRole('tab', { name: 'Signatures', exact: true }).tap();
    await expect(page.getByText('The test has changed')).toHaveCount(2);
    await button('Sign again as analyst').tap();
    await drawSignature(page);
    await expect(page.getByText('The test has changed')).toHaveCount(1);
    await screenshots(page, 'signatures');
    await expectAccessible(page);
  });
});
