import { getFramedPhoto } from '../../src/utils/ddayDraft';
import { buildDDay, buildPhoto } from '../support/builders';

test('getFramedPhoto returns only the photo fields of a D-day', () => {
  const photo = buildPhoto({ frameScale: 2, frameOffsetX: 0.1, frameOffsetY: -0.2 });

  expect(getFramedPhoto(buildDDay(photo))).toEqual(photo);
});

test('getFramedPhoto returns null for a D-day without a photo', () => {
  expect(getFramedPhoto(buildDDay())).toBeNull();
});
