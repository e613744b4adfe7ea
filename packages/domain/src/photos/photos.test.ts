import { describe, expect, it } from 'vitest';
import { itemRemoval, restored } from '../actions/items';
import { defaultQuestionSet } from '../default-questions';
import { applyRecords, assembleTest } from '../records/content';
import type { PhotoPreset, QuestionSet, Test } from '../records/types';
import { Scenario } from '../samples';
import { addPhoto, describePhoto, exifInstant, missingPhotos, photoTime } from '.';

const skip: PhotoPreset = { id: 'skip', description: 'Skip and waste route', stage: 1, expected: true };
const airlock: PhotoPreset = { id: 'airlock', description: 'Airlock', stage: 2, expected: true };
const debris: PhotoPreset = { id: 'debris', description: 'Debris', stage: 2, expected: false };
const empty = assembleTest(
  'test',
  {} as Test,
  { ...defaultQuestionSet('leak'), photoPresets: [skip, airlock, debris] } as QuestionSet,
  [],
);
const actor = { userId: 'analyst', now: () => new Date('2027-01-06T10:00:00Z'), newId: () => 'photo' };
const picture = { file: 'test/a.jpg', width: 400, height: 300 };

const withPhoto = (takenAt?: string) =>
  applyRecords(
    empty,
    addPhoto(empty, actor, { picture, takenAt }, { preset: skip, description: '', stage: 1, area: 'Yard' }),
  );

describe('a photo', () => {
  it('check 8: starts with the preset description, which can be edited without losing its place in the list', () => {
    const content = withPhoto();
    const photo = content.photos[0]!;
    expect(photo).toMatchObject({ description: 'Skip and waste route', stage: 1, area: 'Yard' });
    const edited = applyRecords(
      content,
      describePhoto(content, photo.id, { preset: skip, description: ' Locked skip ', area: '' }),
    );
    expect(edited.photos).toEqual([{ ...photo, description: 'Locked skip', area: undefined }]);
    expect(missingPhotos(edited)).toEqual([airlock]);
    expect(() => describePhoto(content, photo.id, { description: ' ' })).toThrow('Say what the photo shows.');
  });

  it('is missing again once deleted, and back whole after undo', () => {
    const content = withPhoto();
    const removal = [itemRemoval(content, 'photo', 'photo')];
    const deleted = applyRecords(content, removal);
    expect(missingPhotos(deleted, 1)).toEqual([skip]);
    expect(applyRecords(deleted, restored(removal)).photos).toEqual(content.photos);
  });

  it('is not expected of an air test that was omitted', () => {
    const test = new Scenario('fourStage').answerRest(1).signStage(1).answerRest(2).signStage(2);
    expect(missingPhotos(test.content, 3)).not.toEqual([]);
    expect(missingPhotos(test.answer({ airTestOmitted: 'yes' }).content, 3)).toEqual([]);
  });

  it('says so when all that is known is when it was added', () => {
    expect(photoTime(withPhoto().photos[0]!)).toBe('Added 6 Jan 2027, 10:00 GMT');
    expect(photoTime(withPhoto('2026-07-01T08:15:00Z').photos[0]!)).toBe('1 Jul 2026, 09:15 BST');
  });
});

it.each([
  ['2026:07:01 09:15:30', undefined, '2026-07-01T08:15:30.000Z'],
  ['2027:01:06 09:15:30', '   :  ', '2027-01-06T09:15:30.000Z'],
  ['2027:01:06 09:15:30', '+02:00', '2027-01-06T07:15:30.000Z'],
  ['0000:00:00 00:00:00', undefined, undefined],
  [undefined, undefined, undefined],
])('reads the EXIF time %s %s', (dateTime, offset, instant) => {
  expect(exifInstant(dateTime, offset)).toBe(instant);
});
