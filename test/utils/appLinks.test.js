import { createWidgetLink, parseAppLink } from '../../src/utils/appLinks';

test.each([
  ['exam', 'tillsince://dday/exam'],
  [null, 'tillsince://widget/7'],
])('widget 7 with ddayId %j links to %s', (ddayId, expectedUri) => {
  expect(createWidgetLink('7', ddayId)).toBe(expectedUri);
});

test.each([
  ['tillsince://dday/V1St-GXR8_Z5', { screen: 'Detail', ddayId: 'V1St-GXR8_Z5' }],
  ['tillsince://widget/7', { screen: 'WidgetEditor', widgetId: '7' }],
  ['tillsince://widget', { screen: 'WidgetEditor' }],
])('parseAppLink(%s) returns %j', (linkUri, expectedLink) => {
  expect(parseAppLink(linkUri)).toStrictEqual(expectedLink);
});

test.each([
  '',
  'tillsince://',
  'tillsince://dday',
  'tillsince://dday/',
  'tillsince://widgets',
  'tillsince://expo-development-client/?url=x',
  'otherscheme://dday/exam',
])('parseAppLink(%j) returns null', (linkUri) => {
  expect(parseAppLink(linkUri)).toBeNull();
});
