import {
  COLUMN_IDS,
  LAYOUTS,
  OUTCOME_NAMES,
  SECTION_IDS,
  TEMPLATE_LIMITS,
  TYPEFACES,
  type Snapshot,
  type Template,
} from '@airtest/domain';
import { newForm, newHouseStyle } from '@airtest/domain/templates';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formItems } from './form/catalogue';
import { placed } from './layout/items';
import { readFont } from './node';
import { typeset } from './render';
import { amended, eventfulLeakTest, failedAtStageTwo, issue, passing } from './testing';

const snapshots = [
  ...(await Promise.all([eventfulLeakTest(), failedAtStageTwo(), passing('personal')].map(issue))),
  (await amended()).snapshot,
];

/** Read from the snapshot, so that it does not share the renderer's idea of what is required. */
function required({ consultancy, job, content, results, equipment, deviations, amendment }: Snapshot): string[] {
  const samples = results.samplesPrinted ? results.slides : [];
  return [
    ...[consultancy.name, consultancy.address, consultancy.accreditationNo, job.client, job.siteName, job.siteAddress],
    ...['HSG248', 'apply only to the places', 'does not tell asbestos from other fibres', 'End of certificate'],
    content.test.testType === 'fourStage' ? 'must not be reoccupied' : 'not a certificate for reoccupation',
    content.signatures.analyst!.name,
    ...content.slides.map(({ label, fibres }) => [label, fibres]),
    ...content.pumps.map(({ location, equipmentRef, flowEndLpm }) => [location, equipmentRef, flowEndLpm]),
    ...samples.map(({ volumeL, reported, note, measurement }) => [
      volumeL,
      reported,
      note,
      measurement?.calculated,
      measurement?.limit,
    ]),
    ...content.wearers.map(({ name, employer }) => [name, employer]),
    ...equipment.map(({ ref }) => ref),
    ...results.findings.map(({ text }) => text),
    ...deviations,
    amendment && [amendment.reason, amendment.replaces[0].number, ...amendment.changes],
  ]
    .flat()
    .filter(Boolean) as string[];
}

const mm = (max: number) => fc.integer({ min: 5, max });
const titled = <Id>(ids: Id[], maxLength: number) =>
  fc.array(fc.record({ id: fc.constantFrom(...ids), title: fc.string() }), { maxLength });

const houseStyles = fc
  .record({
    layout: fc.constantFrom(...LAYOUTS),
    typeface: fc.constantFrom(...TYPEFACES),
    firstPage: fc.constantFrom(undefined, { file: 'branding/letterhead.pdf', page: 0 }),
    marginsMm: fc.record({ firstTop: mm(100), top: mm(80), bottom: mm(60), left: mm(40), right: mm(40) }),
    sections: titled(SECTION_IDS, SECTION_IDS.length),
    columns: titled(COLUMN_IDS, TEMPLATE_LIMITS.columns),
    photosAcross: fc.constantFrom(1, 2, 3),
    footer: fc.string({ maxLength: TEMPLATE_LIMITS.footerLength, size: 'max', unit: fc.constantFrom('a', ' ', '\n') }),
  })
  .map((house): Template => ({ ...newHouseStyle(), ...house }));

function forms(snapshot: Snapshot) {
  const items = formItems(snapshot)
    .map(({ id }) => id)
    .filter((id) => !id.startsWith('answer:'));
  const box = fc.record({
    item: fc.oneof(
      fc.constantFrom(...items),
      fc.constantFrom('column:sample', 'column:reported', 'client', 'number', 'page', 'outcome'),
    ),
    page: fc.nat(2),
    x: fc.nat(620),
    y: fc.nat(860),
    w: fc.integer({ min: 1, max: 300 }),
    h: fc.integer({ min: 1, max: 60 }),
    tickWhen: fc.option(fc.constantFrom('pass', snapshot.job.client), { nil: undefined, freq: 2 }),
  });
  const rows = fc.record({ count: fc.integer({ min: 1, max: 12 }), pitchPt: fc.integer({ min: 1, max: 70 }) });
  const paper = { file: 'branding/form.pdf', pages: Array(2).fill({ w: 595, h: 842 }) };
  return fc
    .record({ placements: fc.array(box, { maxLength: 60, size: 'max' }), rows })
    .map((form): Template => ({ ...newForm('Any', 'leak', paper), ...form }));
}

const squeezed = (text: string) => text.replace(/\s/g, '');

it.each(snapshots)('no template can drop a required item of certificate %#', async (snapshot) => {
  const property = fc.asyncProperty(fc.oneof(houseStyles, forms(snapshot)), async (template) => {
    const { pages } = await typeset({ ...snapshot, template }, readFont);
    const texts = pages.map(({ items, w, h }) =>
      squeezed(
        placed(items, 'text')
          .filter(({ x, y }) => x >= 0 && x < w && y > 0 && y < h)
          .map(({ text }) => text)
          .join(''),
      ),
    );
    expect(required(snapshot).filter((words) => !texts.join('').includes(squeezed(words)))).toEqual([]);
    expect(texts[0]).toContain(squeezed(OUTCOME_NAMES[snapshot.results.outcome]));
    for (const [i, text] of texts.entries()) {
      expect(text).toContain(snapshot.issue!.number);
      expect(text).toContain(`Page${i + 1}of${pages.length}`);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 60 });
});
