import { createEmptyDraft } from '../../src/utils/ddayDraft';
import { hasDifferentFields } from '../../src/utils/objects';

test.each([
  [{}, false],
  [{ note: '', title: '' }, false],
  [{ reminderOffsets: [] }, false],
  [{ reminderOffsets: [0] }, true],
  [{ countFromOne: false }, true],
])('hasDifferentFields of an empty draft and %j returns %s', (fields, expectedResult) => {
  expect(hasDifferentFields(createEmptyDraft('2027-01-07'), fields)).toBe(expectedResult);
});
