import { Refusal } from '@airtest/domain';
import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blankForm, drawLogo, letterhead } from '../testing';
import { inspectPaper } from './paper';

async function made(build: (document: PDFDocument) => unknown, useObjectStreams = true) {
  const document = await PDFDocument.create();
  await build(document);
  return document.save({ useObjectStreams });
}

describe('an uploaded PDF', async () => {
  const form = await blankForm();

  it('gives the size of each page as it is seen', async () => {
    expect(await inspectPaper(await letterhead({ turned: 90 }))).toEqual(Array(2).fill({ w: 595.28, h: 841.89 }));
    expect(await inspectPaper(await made((pdf) => pdf.addPage([700, 900]).setCropBox(50, 20, 600, 800)))).toEqual([
      { w: 600, h: 800 },
    ]);
  });

  it('may be a fillable form', async () => {
    expect(
      await inspectPaper(await made((pdf) => pdf.getForm().createTextField('client').addToPage(pdf.addPage()))),
    ).toHaveLength(1);
  });

  it.each([
    ['with a password', () => letterhead({ password: 'secret' }), /encrypted/],
    [
      'restricted by its owner',
      () => made((pdf) => (pdf.addPage(), pdf.encrypt({ ownerPassword: 'secret' })), false),
      /encrypted/,
    ],
    ['cut short', () => form.subarray(0, form.length - 200), /damaged/],
    ['hollow', () => Buffer.from('%PDF-1.7\nnothing here\n%%EOF'), /damaged/],
    ['empty', () => new Uint8Array(), /not a PDF/],
    ['really a picture', () => drawLogo(), /not a PDF/],
    ['of nine pages', () => made((pdf) => Array.from({ length: 9 }, () => pdf.addPage())), /9 pages. The most is 8/],
    ['the size of a stamp', () => made((pdf) => pdf.addPage([60, 80])), /smaller than A6/],
  ])('is refused %s, with the reason', async (_, bytes, reason) => {
    await expect(inspectPaper(await bytes())).rejects.toThrow(reason);
  });

  it('is read or refused, and never anything else, whichever of its bytes are changed', async () => {
    const changes = fc.array(fc.tuple(fc.nat(form.length - 1), fc.nat(255)), { minLength: 1, maxLength: 5 });
    const property = fc.asyncProperty(changes, async (list) => {
      const bytes = form.slice();
      for (const [at, byte] of list) bytes[at] = byte;
      const result = await inspectPaper(bytes).catch((error) => error);
      expect(result instanceof Refusal || result[0].w > 0).toBe(true);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
