import { TEST_TYPES, type FormTemplate } from '@airtest/domain';
import { newForm } from '@airtest/domain/templates';
import { describe, expect, it } from 'vitest';
import { compose } from '../content/compose';
import { inspectPaper } from '../pdf/paper';
import {
  blankForm,
  eventfulLeakTest,
  files,
  FORM_BOXES,
  FORM_ROWS,
  issue,
  passing,
  readPdf,
  render,
  textIn,
} from '../testing';
import { formItems } from './catalogue';
import { fieldsOf } from './fields';

const blank = await blankForm();
const { client, site, number, pass, fail, sample, location, volume, reported, plan, signature } = FORM_BOXES;
const FORM: FormTemplate = {
  ...newForm('AT-7', 'leak', { file: files.add('branding', blank, 'pdf'), pages: await inspectPaper(blank) }),
  rows: FORM_ROWS,
  placements: [
    ...Object.entries({ client, site, number, plan, 'signature:analyst': signature }).map(([item, box]) => ({
      item,
      ...box,
    })),
    ...Object.entries({ sample, location, volume, reported }).map(([id, box]) => ({ item: `column:${id}`, ...box })),
    { item: 'outcome', tickWhen: 'pass', ...pass },
    { item: 'outcome', tickWhen: 'fail', ...fail },
  ].map((box) => ({ ...box, page: 0 })),
};

describe("a consultancy's own form", () => {
  it('is filled in where its boxes are, and what it shows is not repeated', async () => {
    const snapshot = await issue(passing('leak'));
    const { pages, archival } = await readPdf(await render(snapshot, FORM));
    const [first, ...others] = pages;
    expect(textIn(first, client)).toBe('Sample Borough Council');
    expect(textIn(first, number)).toBe(snapshot.issue!.number);
    expect([0, 1, 2].map((row) => textIn(first, sample, row * FORM_ROWS.pitchPt))).toEqual(['S1', 'S2', 'B1']);
    expect(textIn(first, reported)).toBe('<0.010');
    expect(textIn(first, plan)).toContain('Transit route');
    expect(textIn(first, signature)).toMatch(/^Sample Analyst, 6 Jan 2027, \d\d:\d\d GMT$/);
    expect(first.text).toContain(`Page 1 of ${pages.length}`);
    const rest = others.map(({ text }) => text).join(' ');
    expect(rest).not.toMatch(/Sample Borough Council|Site plan|authorising/);
    expect(rest).toMatch(/\(continuation\).*S1 3.5 200 0.002 0.010 Pass.*End of certificate/);
    expect(archival).toBe(false);
  });

  it('carries over the samples and the text that it has no room for', async () => {
    const snapshot = await issue(eventfulLeakTest());
    const job = { ...snapshot.job, client: 'A VERY LONG NAME. '.repeat(27).trim() };
    const { pages, text } = await readPdf(await render({ ...snapshot, job }, FORM));
    expect(textIn(pages[0], client)).toBe('See the continuation page');
    expect(text).toContain(job.client);
    expect(pages[0].text).not.toContain('0.024');
    expect(pages[0].text).toContain('5 more samples are on the continuation pages');
    expect(text).toContain('S7 By the doorway 480 48.5 200 0.024 0.010 0.024 Fail');
  });

  it('puts the number, the outcome and DRAFT on a page that has no box for them', async () => {
    const bare = { ...FORM, placements: [] };
    const issued = await issue(eventfulLeakTest());
    expect((await readPdf(await render(issued, bare))).pages[0].text).toContain(
      `${issued.issue!.number} · Outcome: Fail · Page 1 of`,
    );
    const { pages } = await readPdf(await render(passing('leak').snapshot(), bare));
    for (const page of pages) expect(page.runs.some(({ text, level }) => text === 'DRAFT' && !level)).toBe(true);
  });

  it.each(TEST_TYPES)('is offered every fact of a %s certificate, once', (testType) => {
    const snapshot = passing(testType).snapshot();
    const offered = formItems(snapshot).map(({ id }) => id);
    const listed = /^(finding|deviation|change):|^replaces$/;
    expect(offered).toEqual(
      expect.arrayContaining([...fieldsOf(compose(snapshot)).keys()].filter((id) => !listed.test(id))),
    );
    expect(new Set(offered).size).toBe(offered.length);
  });
});
