import { DEFAULT_TEMPLATE, formatInstant } from '@airtest/domain';
import { completeTest } from '@airtest/domain/samples';
import { saveTemplate } from '@airtest/domain/templates';
import { renderCertificate } from '@airtest/report';
import { readFont } from '@airtest/report/node';
import { drawJpeg, drawLogo, readPdf } from '@airtest/report/testing';
import { randomUUID } from 'node:crypto';
import { downloaded, expect, expectAccessible, screenshots, test } from './testing';
import { openReportOffline } from './testing/issuing';
import { button } from './testing/office';

test('check 7: offline, the PDF opens with branding, photos, diagram and timed signatures, and anyone can verify it', async ({
  server,
  consultancy,
  analyst,
  openTablet,
}) => {
  const { admin } = consultancy;
  const { id, ...details } = (await admin.office()).consultancy;
  const templateId = randomUUID();
  const template = { ...DEFAULT_TEMPLATE, layout: 'classic', footer: 'Registered in Wales' } as const;
  const logo = await admin.files.add('branding', drawLogo(), 'png');
  const data = { ...details, logo, templateId, accreditationNo: '1234', publicUrl: server.url };
  await admin.save([...saveTemplate(templateId, template), { type: 'consultancy', id, data }]);

  const work = completeTest('leak', await consultancy.visit(analyst, 'leak', { siteName: 'A&B <North> Łódź' }));
  for (const width of [400, 300])
    work.photo({ file: await analyst.files.add(work.content.id, drawJpeg(width, 300), 'jpg'), width, height: 300 });
  await analyst.save(work.sign().sign('client').writes);

  const tablet = await openTablet(analyst);
  await openReportOffline(tablet, work.content.id);
  const { page } = tablet;
  // It may be up for a single frame, which is too brief to poll for.
  const waiting = await page.evaluateHandle(() => {
    const said = new Set<string>();
    const note = () => document.querySelectorAll('progress').forEach((bar) => said.add(bar.parentElement!.textContent));
    new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
    return said;
  });
  await button(page, 'Generate PDF').click();
  const sheets = page.getByRole('img', { name: /^Page \d of/ });
  await expect(sheets.first()).toHaveAttribute(
    'aria-description',
    /Accreditation no. 1234.*DRAFT.*Pass.*Registered in Wales/,
  );
  await expect(sheets.last().locator('canvas')).toHaveCount(0);
  expect(await waiting.evaluate((said) => [...said])).toEqual(
    expect.arrayContaining(['Opening the PDF', 'Drawing page 1']),
  );
  await expect(sheets.first().locator('progress')).toHaveCount(0);
  await screenshots(page, 'draft');
  await sheets.last().scrollIntoViewIfNeeded();
  const signedAt = formatInstant(work.content.signatures.client!.signedAt);
  await expect(sheets.last()).toHaveAttribute('aria-description', new RegExp(`Sample Client .*Signed ${signedAt}`));
  await expect(sheets.first().locator('canvas')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Finalise as pass').click();
  await button(page, 'Finalise and issue').click();
  const { bytes } = await downloaded(page, () => button(page, 'Share').click());
  const { pages, text, archival } = await readPdf(bytes, { pictures: true });
  expect(pages.flatMap(({ images }) => images.map(({ w, h }) => (w / h).toFixed(2))).sort()).toEqual([
    '1.00',
    '1.33',
    '3.00',
  ]);
  expect(text).toMatch(/A&B <North> Łódź.*Site plan.*S1 · P-01.*Transit route.*1\. Sample photo.*Signatures/);
  expect(archival).toBe(true);

  const visitor = (await openTablet(undefined, { size: 'phone' })).page;
  await visitor.goto(pages[0]!.links[0]);
  await expect(visitor.getByText('No such certificate is held')).toBeVisible();
  await screenshots(visitor, 'verify-unknown', ['phone']);

  await tablet.goOnline();
  await expect(async () => {
    await visitor.reload();
    await expect(visitor.getByText('Genuine. Outcome: Pass')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(visitor.getByText('A&B <North> Łódź')).toBeVisible();
  const offer = (buffer: Buffer) =>
    visitor
      .getByLabel('Choose the PDF')
      .setInputFiles({ name: 'certificate.pdf', mimeType: 'application/pdf', buffer });
  await offer(bytes);
  await expect(visitor.getByRole('status')).toContainText('The file is unaltered');
  await expectAccessible(visitor);
  await screenshots(visitor, 'verify');
  const dataTransfer = await visitor.evaluateHandle(() => {
    const dropped = new DataTransfer();
    dropped.items.add(new File(['%PDF-1.7 forged'], 'forged.pdf'));
    return dropped;
  });
  await visitor.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(visitor.getByRole('status')).toContainText('This file does not match');

  // The tablet's bytes are the ones that any other platform makes from the stored record.
  await analyst.sync();
  const [report] = (await analyst.store.test(work.content.id))!.reports;
  await admin.save(saveTemplate(templateId, { ...template, layout: 'boxed', footer: 'Changed since' }));
  const again = await renderCertificate(report!.snapshot, { readFile: (file) => analyst.files.read(file), readFont });
  expect(bytes.equals(again)).toBe(true);
});
