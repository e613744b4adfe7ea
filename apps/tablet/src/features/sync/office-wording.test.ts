import { changedValues } from '@airtest/domain/audit';
import { newHouseStyle } from '@airtest/domain/templates';
import { expect, test } from 'vitest';
import { describeOffice, draftDifferences } from './office-wording';

const differences = (type: string, data: object, change: object) => {
  const describe = (data: object) => describeOffice({ type, id: 'id', data }, (id) => ({ ours: 'Our letterhead' })[id]);
  return changedValues(describe(data), describe({ ...data, ...change })).map((each) => Object.values(each).join(' | '));
};

test('two versions of an office record differ in the words of its screen', () => {
  const firm = { name: 'Sample Ltd', method: 'hsg248', eightyPercentRule: false, accreditedTypes: ['leak'] };
  expect(
    differences('consultancy', firm, { eightyPercentRule: true, accreditedTypes: [], templateId: 'ours' }),
  ).toEqual(['accredited for | Leak test | ', '80% rule | No | Yes', 'default template |  | Our letterhead']);
  const pump = { kind: 'pump', ref: 'P-1', calibratedUntil: '2027-04-03' };
  expect(differences('equipment', pump, { calibratedUntil: '2028-04-03', retired: true })).toEqual([
    'calibrated until | 3 Apr 2027 | 3 Apr 2028',
    'retired | No | Yes',
  ]);
  const house = newHouseStyle();
  expect(differences('template', house, { marginsMm: { ...house.marginsMm, left: 30 } })).toEqual([
    `margin, left | ${house.marginsMm.left} mm | 30 mm`,
  ]);
});

test('two drafts of a question set differ question by question', () => {
  const [sealed, signed] = ['Sealed?', 'Signed?'].map((text) => ({ id: text, text, kind: 'yesNo', required: true }));
  const draft = (...questions) => ({ testType: 'leak', questions, photoPresets: [] });
  expect(draftDifferences(draft(sealed), draft({ ...sealed, required: false }, signed))).toEqual([
    { field: 'Sealed? (required)', before: 'Yes', after: 'No' },
    { field: 'Signed?', before: 'Left out', after: 'Included' },
  ]);
});
