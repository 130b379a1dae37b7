import { getTranslator } from '../../src/i18n/translator';

test.each(["Mom's birthday", '<Tom & "Ana"> 1/2', '$& $1 $$', '{{title}}', '$t(actions.save)'])(
  'inserts the name %s verbatim',
  (title) => {
    expect(getTranslator('en').t('list.reorder', { title })).toBe(`Reorder ${title}`);
  },
);

test.each([
  ['en', 0, '0 days'],
  ['es', 0, '0 días'],
  ['es', 1, '1 día'],
  ['es', 10_001, '10.001 días'],
  ['pt', 0, '0 dias'],
  ['pt', 1, '1 dia'],
  ['pt', 1000, '1.000 dias'],
  ['ko', 1, '1일 지남'],
  ['zh-Hant', 1, '已過1天'],
])('%s pluralizes a count of %d as %s', (language, count, expectedText) => {
  expect(getTranslator(language).t('count.daysElapsed', { count })).toBe(expectedText);
});

test('a translator keeps its language after another one is created', () => {
  const translators = [getTranslator('ja'), getTranslator('vi')];

  expect(translators.map(({ t }) => t('actions.save'))).toEqual(['保存', 'Lưu']);
});
