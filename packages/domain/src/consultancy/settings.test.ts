import { expect, test } from 'vitest';
import { saveConsultancy, setProfileText, typedConsultancy } from './settings';

const consultancy = {
  id: 'c',
  name: 'Sample Ltd',
  method: 'hsg248',
  eightyPercentRule: false,
  templateId: 't',
  phone: '1',
} as const;
const save = (change) => saveConsultancy(consultancy, { ...typedConsultancy(consultancy), ...change }).data;

test('saving keeps the branding and drops what was cleared', () => {
  expect(save({ phone: ' ', method: 'fixedLimit' })).toStrictEqual({
    name: 'Sample Ltd',
    method: 'fixedLimit',
    eightyPercentRule: false,
    templateId: 't',
    accreditedTypes: [],
  });
});

test.each([
  ['reports.example.com', 'https://reports.example.com'],
  [' HTTPS://Reports.Example.com/ ', 'https://reports.example.com'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['', undefined],
])('the public address "%s" is stored as %s', (publicUrl, stored) => {
  expect(save({ publicUrl }).publicUrl).toBe(stored);
});

test.each([
  ['name', { name: '' }],
  ['email', { email: 'office' }],
  ['publicUrl', { publicUrl: 'https://example.com/sign-in' }],
  ['publicUrl', { publicUrl: 'javascript:alert(1)' }],
  ['accreditationNo', { accreditedTypes: ['leak'] }],
])('refuses a bad %s', (field, change) => {
  expect(() => save(change)).toThrow(expect.objectContaining({ field }));
});

test('a change to the profile keeps the signature on file', () => {
  expect(setProfileText('u', { signature: [[1, 2]] }, 'jobTitle', ' Analyst ').data).toEqual({
    signature: [[1, 2]],
    jobTitle: 'Analyst',
  });
});
