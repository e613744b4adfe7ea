import { DEFAULT_TEMPLATE, LAYOUTS, TEST_TYPES, TYPEFACES } from '@airtest/domain';
import { completeTest, Scenario } from '@airtest/domain/samples';
import { newHouseStyle } from '@airtest/domain/templates';
import { describe, expect, it } from 'vitest';
import { readFont } from './node';
import { missingGlyphs, renderCertificate } from './render';
import {
  amended,
  eventfulLeakTest,
  failedAtStageTwo,
  files,
  issue,
  LOGO,
  passing,
  readPdf,
  render,
  setting,
} from './testing';

const read = async (...args: Parameters<typeof render>) => readPdf(await render(...args));

const leaves = (value: unknown): string[] =>
  typeof value === 'object' ? Object.values(value!).flatMap(leaves) : [String(value)];
const squeezed = (text: string) => text.replace(/\s/g, '');

describe('what every certificate carries', () => {
  it.each(TEST_TYPES)('%s', async (testType) => {
    const snapshot = await issue(passing(testType));
    const { number, verifyUrl } = snapshot.issue!;
    const { pages, text, archival, results } = await read(snapshot);

    expect(pages[0].text).toContain(testType === 'background' ? 'For information' : 'Pass');
    expect(pages[0].text).toContain(verifyUrl);
    expect(pages[0].links).toContain(verifyUrl);
    for (const [i, page] of pages.entries()) {
      expect(page.text).toContain(number);
      expect(page.text).toContain(`Page ${i + 1} of ${pages.length}`);
    }
    expect(pages.at(-1)!.text).toContain('End of certificate');
    for (const words of [
      ...['Sample Consultancy Ltd', '1 Sample Street', 'Accreditation no. 0000', 'Sample Borough Council'],
      ...['Sample Primary School', '12 Sample Road', 'HSG248', 'Rule for the verdict', 'Date of issue 6 Jan 2027'],
      ...['Authorised by Sample Analyst', 'Deviations', 'apply only to', 'does not tell asbestos from other fibres'],
      testType === 'cleanliness' ? 'No air test forms part' : 'no correction is made',
    ])
      expect(text).toContain(words);
    expect(text).toMatch(/Sample Client Client representative Signed 6 Jan 2027, \d\d:\d\d GMT/);
    expect(text.includes('not a certificate for reoccupation')).toBe(testType !== 'fourStage');
    expect(text).not.toContain('DRAFT');
    expect(archival).toBe(true);
    expect(results).toMatchObject({ number });
    for (const value of leaves(results)) expect(squeezed(text)).toContain(squeezed(value));
  });

  it('gives the figures from which each sum can be redone', async () => {
    const test = new Scenario('reassurance', setting('reassurance')).setUp().answerRest();
    test.sample({ fibres: '10', fields: '100' }, { flowLpm: '2.0' });
    const { text, results } = await read(await issue(test));
    expect(text).toContain('S1 Centre of the room 120 10 100 0.040 0.080 <0.080 Fail');
    expect(text).toContain('S1 P-01 09:00 10:00 60 2.0 2.0 6 Jan 2027 10:00, Sample Analyst');
    expect(text).toMatch(/Graticule diameter 100 µm.*Effective filter diameter 22.0 mm.*Pump P-01 3 Oct 2027/);
    expect(results.samples).toMatchObject([{ sample: 'S1', calculated: '0.040', reported: '<0.080', verdict: 'Fail' }]);
  });

  it('names the fixed limit when that is the method', async () => {
    const { text } = await read(completeTest('leak', setting('leak', { method: 'fixedLimit' })).snapshot());
    expect(text).toContain('Fixed limit of 0.010 f/ml');
    expect(text).not.toContain('its own limit');
  });

  it('keeps pooled, dirty, void and drifting samples, each with its reason', async () => {
    const { text, pages } = await read(await issue(eventfulLeakTest()));
    expect(pages[0].text).toContain('Sample S7 is calculated at 0.024 f/ml');
    for (const words of [
      'Pooled: S1, S2 are one measurement of 480 l.',
      'uncountable Replaced Too dirty to count. Replaced by S4.',
      'void Inconclusive Void: The battery failed.',
      'The filter loaded with dust',
      'B1 Field blank',
    ])
      expect(text).toContain(words);
  });

  it('ends a clearance at the stage that failed', async () => {
    const snapshot = await issue(failedAtStageTwo());
    const later = { ...snapshot.content.answers, enclosureAreaM2: '4321' };
    const { text, pages, results } = await read({ ...snapshot, content: { ...snapshot.content, answers: later } });
    expect(pages[0].text).toMatch(
      /Fail The clearance failed. The area must not be reoccupied.*3. Air test Not reached/,
    );
    expect(text).toContain('25 minutes (fails)');
    expect(text).not.toContain('Stage 3:');
    expect(text + JSON.stringify(results)).not.toContain('4321');
  });

  it("prints a wearer's averages and what unsampled time was", async () => {
    const { text } = await read(passing('personal').snapshot());
    expect(text).toMatch(
      /Exposure of Sample Operative 1 Pass 4-hour average [\d.]+ to [\d.]+ f\/ml \(limit 0.1 f\/ml\)/,
    );
    expect(text).toContain('Unsampled time taken as No exposure');
  });

  it('names the certificate that an amendment replaces, what changed and why', async () => {
    const { first, snapshot } = await amended();
    const { pages } = await read(snapshot);
    expect(pages[0].text).toContain(`revision 2`);
    expect(pages[0].text).toContain(`replaces ${first.number}`);
    expect(pages[0].text).toMatch(/The temperature was mistyped.*Temperature.*18.*8/);
  });

  it('F9: dates the times, and names their zones, when a run crosses midnight or the change of the clocks', async () => {
    const test = new Scenario('leak', setting('leak')).setUp();
    test.sample({}, { startAt: '2027-03-27T23:30:00.000Z' });
    test.sample({}, { startAt: '2027-03-28T00:30:00.000Z' });
    expect((await read(test.snapshot())).text).toContain('28 Mar 2027 00:30 GMT 28 Mar 2027 02:30 BST 60');
  });

  it('marks each page of a draft, with no number and no code', async () => {
    const { pages, text } = await read(passing('dcu').snapshot());
    for (const page of pages) expect(page.runs.filter(({ text, level }) => text === 'DRAFT' && !level)).toHaveLength(1);
    expect(text).not.toMatch(/\d{6}-\w{4}-\w{4}|verify/);
  });

  it('prints no code until the public address is set', async () => {
    const { pages } = await read(await issue(completeTest('leak', setting('leak', { publicUrl: undefined }))));
    expect(pages[0].links).toEqual([]);
    expect(pages[0].text).not.toContain('genuine');
  });

  it('leaves off a signature on earlier content', async () => {
    const test = passing('leak');
    test.sample({ fibres: '60' });
    const { text } = await read(test.sign().snapshot());
    expect(text).not.toContain('Sample Client');
  });

  it('carries the accreditation mark only on the types that are accredited', async () => {
    const template = { ...DEFAULT_TEMPLATE, accreditationMark: LOGO };
    const marks = async (testType) => {
      const { pages } = await readPdf(
        await render(completeTest(testType, setting(testType, { logo: undefined })).snapshot(), template),
        { pictures: true },
      );
      return [pages[0].images.length, pages[0].text.includes('not claimed for this test')];
    };
    expect(await marks('leak')).toEqual([1, false]);
    expect(await marks('cleanliness')).toEqual([0, true]);
  });
});

describe('text', () => {
  it.each(LAYOUTS)('F6: stays exactly as typed in the %s layout', async (layout) => {
    const job = { client: 'A&B <North> Ltd', siteName: '=1+1', siteAddress: ') Tj ET \\ (%' };
    const test = new Scenario('leak', setting('leak', { name: 'R&D <Labs>' }, job)).setUp();
    test.sample({ comment: 'debris <LOQ near riser & duct' });
    const { text } = await read(test.snapshot(), { ...DEFAULT_TEMPLATE, layout });
    for (const words of ['<0.010', 'debris <LOQ near riser & duct', 'R&D <Labs>', ...Object.values(job)])
      expect(text).toContain(words);
  });

  it.each(TYPEFACES)('F7: prints Polish, Romanian, Welsh, Cyrillic, Greek and units in %s', async (typeface) => {
    const job = { client: 'Łukasz żółw ș ŵ', siteName: 'Олена Щукіна Γιώργος', siteAddress: 'µm μm °C m³ Zoe\u0308' };
    const snapshot = {
      ...completeTest('fourStage', setting('fourStage', {}, job)).snapshot(),
      template: { ...newHouseStyle(), typeface },
    };
    const { text } = await read(snapshot);
    for (const words of Object.values(job)) expect(text).toContain(words.normalize('NFC'));
    expect(await missingGlyphs(snapshot, readFont)).toEqual([]);
  });

  it('F7: points out a character that the font lacks, and prints a question mark for it', async () => {
    const snapshot = completeTest('leak', setting('leak', {}, { client: '王 Ltd 👍\ufe0f\u200b' })).snapshot();
    expect(await missingGlyphs(snapshot, readFont)).toEqual(['王', '👍']);
    expect((await read(snapshot)).text).toContain('? Ltd ?');
  });
});

describe('making the file', () => {
  it('gives the same bytes every time, whatever was made in between', async () => {
    const snapshot = await issue(passing('dcu'));
    const first = await render(snapshot);
    await render(passing('personal').snapshot());
    expect(Buffer.from(await render(snapshot)).equals(first)).toBe(true);
  });

  it('reports progress that rises to 1', async () => {
    const seen: number[] = [];
    await renderCertificate(passing('dcu').snapshot(), {
      readFile: files.read,
      readFont,
      onProgress: (done) => seen.push(done),
    });
    expect(seen.length).toBeGreaterThan(3);
    expect(seen).toEqual(seen.toSorted((a, b) => a - b));
    expect(seen.at(-1)).toBe(1);
  });

  it('F1: names a photo that is missing or damaged', async () => {
    const snapshot = passing('dcu').snapshot();
    const { file, description } = snapshot.content.photos[0];
    const failing = (instead: () => Promise<Uint8Array>) =>
      renderCertificate(snapshot, {
        readFont,
        readFile: (wanted) => (wanted === file ? instead() : files.read(wanted)),
      });
    await expect(failing(() => Promise.reject(new Error()))).rejects.toThrow(`${description} is missing`);
    await expect(failing(async () => new Uint8Array(9))).rejects.toThrow(`${description} is damaged`);
  });
});
