import { createEmptyDraft, getFramedPhoto, hasDifferentFields } from '../../src/utils/ddayDraft';
import { buildDDay, buildPhoto } from '../support/builders';

test.each([
  [{}, false],
  [{ note: '', title: '' }, false],
  [{ reminderOffsets: [] }, false],
  [{ reminderOffsets: [0] }, true],
  [{ countFromOne: false }, true],
])('hasDifferentFields of an empty draft and %j returns %s', (fields, expectedResult) => {
  expect(hasDifferentFields(createEmptyDraft('2027-01-07'), fields)).toBe(expectedResult);
});

test('getFramedPhoto returns only the photo fields of a D-day', () => {
  const photo = buildPhoto({ frameScale: 2, frameOffsetX: 0.1, frameOffsetY: -0.2 });

  expect(getFramedPhoto(buildDDay(photo))).toEqual(photo);
});

test('getFramedPhoto returns null for a D-day without a photo', () => {
  expect(getFramedPhoto(buildDDay())).toBeNull();
});
