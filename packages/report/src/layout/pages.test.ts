import { DEFAULT_TEMPLATE, describePhoto, LAYOUTS, COLUMN_IDS, type Template } from '@airtest/domain';
import { Scenario } from '@airtest/domain/samples';
import { newHouseStyle } from '@airtest/domain/templates';
import { describe, expect, it } from 'vitest';
import { paperOfPng } from '../pdf/paper';
import {
  clearanceWithPhotos,
  collisions,
  drawJpeg,
  drawLogo,
  files,
  issue,
  letterhead,
  passing,
  photographer,
  readPdf,
  render,
  setting,
  takePhoto,
} from '../testing';

/** What the app shrinks every photo to. */
const PHOTO_LIMIT_BYTES = 180_000;
const LONG_WORD = 'Llanfairpwll'.repeat(8).slice(0, 90);
const LONG_ANSWER = Array.from({ length: 500 }, (_, i) => `w${String(i).padStart(4, '0')}`).join(' ');

const CRAMPED: Template = {
  ...newHouseStyle(),
  typeface: 'sourceSerif',
  marginsMm: { firstTop: 100, top: 80, bottom: 60, left: 40, right: 40 },
  columns: COLUMN_IDS.slice(0, 12).map((id) => ({ id })),
  footer: 'Footer words. '.repeat(17),
  photosAcross: 1,
};

async function awkwardTest() {
  const test = new Scenario('reassurance', setting('reassurance', {}, { siteName: LONG_WORD })).setUp().answerRest();
  const question = test.content.questionSet.questions.find(({ kind, when }) => kind === 'text' && !when)!;
  test.answer({ [question.id]: LONG_ANSWER });
  for (let i = 0; i < 45; i++)
    test.sample(i === 20 ? { comment: LONG_WORD.repeat(9) } : {}, i === 7 ? { location: LONG_WORD } : {});
  const upright = photographer(files, 48, 64);
  for (let i = 0; i < 13; i++) test.photo((i % 3 ? takePhoto : upright)(test.content.id));
  test.apply(
    describePhoto(test.content, test.content.photos[4].id, { description: `Sample photo ${LONG_WORD} ${LONG_WORD}` }),
  );
  return issue(test);
}

describe('a long and awkward certificate', async () => {
  const snapshot = await awkwardTest();
  const templates = [
    ...LAYOUTS.map((layout) => [layout, { ...DEFAULT_TEMPLATE, layout }] as const),
    ['cramped', CRAMPED] as const,
  ];

  it.each(templates)('F5: breaks cleanly across A4 pages in the %s layout', async (_, template) => {
    const { pages, text } = await readPdf(await render(snapshot, template), { pictures: true });
    for (const [i, page] of pages.entries()) {
      expect([Math.round(page.w), Math.round(page.h)]).toEqual([595, 842]);
      expect(collisions(page)).toEqual([]);
      // More than the running head, the footer and the end mark.
      expect(page.runs.length).toBeGreaterThan(7);
      if (/S\d+ .* 480 /.test(page.text)) expect(page.text).toMatch(/Sample Location/);
      const photos = page.images.slice(i === 0 ? 1 : 0);
      expect(page.text.match(/\d+\. Sample photo/g) ?? []).toHaveLength(photos.length);
      for (const { w, h } of photos) expect(Math.max(w / h, h / w)).toBeCloseTo(4 / 3, 2);
    }
    expect(text.match(/\bw\d{4}\b/g)!.join(' ')).toBe(LONG_ANSWER);
    expect(text.replace(/ /g, '')).toContain(LONG_WORD);
    expect(text.match(/\d+\. Sample photo/g)).toHaveLength(13);
    expect(text.match(/<0\.010 Pass/g)).toHaveLength(45);
  });
});

describe('photographs', () => {
  it.each([
    [40, 8_000_000],
    [100, 20_000_000],
  ])('F4: %i of the largest that the camera keeps all appear, in under %i bytes', async (count, limit) => {
    const small = photographer(files, 1280, 960);
    const largest = (testId: string) => {
      const picture = small(testId);
      const padded = Buffer.concat([files.held.get(picture.file)!], PHOTO_LIMIT_BYTES);
      return { ...picture, file: files.add(testId, padded, 'jpg') };
    };
    const bytes = await render(await clearanceWithPhotos(count, largest));
    expect(bytes.length).toBeGreaterThan(count * PHOTO_LIMIT_BYTES);
    expect(bytes.length).toBeLessThan(limit);
    expect(
      Buffer.from(bytes)
        .toString('latin1')
        .match(/\/DCTDecode/g),
    ).toHaveLength(count);
    expect((await readPdf(bytes)).text.match(/Stage \d · 6 Jan 2027/g)).toHaveLength(count);
  });
});

describe('a house style', async () => {
  const snapshot = await issue(passing('leak'));
  const on = (file: string, next = 0): Template => ({
    ...newHouseStyle(),
    firstPage: { file, page: 0 },
    nextPages: { file, page: next },
  });

  it.each([0, 90, 180, 270])(
    'stands upright on a letterhead stored at %i°, and is not labelled PDF/A',
    async (turned) => {
      const file = files.add('branding', await letterhead({ turned }), 'pdf');
      const { pages, archival, text } = await readPdf(await render(snapshot, on(file, 1)));
      expect(pages[0].runs[0]).toMatchObject({
        text: 'SAMPLE LETTERHEAD',
        level: true,
        x: expect.closeTo(50, 0),
        y: expect.closeTo(40, 0),
      });
      for (const page of pages.slice(1)) expect(page.text).toContain('SAMPLE FOLLOWING SHEET');
      expect(text).toContain('Issued by Sample Consultancy Ltd');
      expect(archival).toBe(false);
    },
  );

  it('is still PDF/A on a picture', async () => {
    for (const file of [
      files.add('branding', drawJpeg(70, 99), 'jpg'),
      files.add('branding', await paperOfPng(drawLogo(70, 99)), 'pdf'),
    ])
      expect((await readPdf(await render(snapshot, on(file)))).archival).toBe(true);
  });

  it('uses its own order, titles, columns, wording and form code', async () => {
    const { text, pages } = await readPdf(
      await render(snapshot, {
        ...newHouseStyle(),
        titles: { leak: 'Enclosure check' },
        sections: [{ id: 'results', title: 'Fibre counts' }],
        columns: [{ id: 'pump' }, { id: 'reported', title: 'Finding' }],
        ...{ opening: 'Opening words', closing: 'Closing words', formCode: 'AT-7', formIssue: '3' },
      }),
    );
    expect(text).toMatch(
      /Enclosure check.*Opening words Fibre counts Sample Pump Finding S1 P-01 <0.010.*Client and site.*Closing words/,
    );
    for (const page of pages) expect(page.text).toContain('Form AT-7, issue 3');
  });
});
