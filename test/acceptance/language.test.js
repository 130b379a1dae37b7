import { screen } from '@testing-library/react-native';

import { buildDDay, buildEvent, buildPhoto, buildWidgetConfig } from '../support/builders';
import { renderApp, restartApp, returnToForeground } from '../support/renderApp';
import { pressButton, selectOption } from '../support/userActions';

const LATIN_WORD_PATTERN = /[a-z]{2}/i;
const UNTRANSLATED_TERM_PATTERN = /Tillsince|D-Day/g;

// The user's data is Korean, so any Latin word on a screen comes from the app.
const DEVICE_OPTIONS = {
  ddays: [
    buildDDay({ title: '시험', labelStyle: 'days', calendarSystem: 'korean', ...buildPhoto() }),
  ],
  widgets: [buildWidgetConfig()],
  calendars: [{ id: 'personal', title: '개인', accountName: null }],
  events: [buildEvent({ title: '공연' })],
};

async function selectKorean() {
  await pressButton('Settings');
  await selectOption('Language', '한국어');
  await pressButton('뒤로');
}

/** Returns the visible texts, accessibility labels and placeholders that contain a Latin word. */
function listLatinTexts() {
  return [
    ...screen.queryAllByText(LATIN_WORD_PATTERN).map(({ children }) => children.join('')),
    ...screen.queryAllByLabelText(LATIN_WORD_PATTERN).map(({ props }) => props.accessibilityLabel),
    ...screen.queryAllByPlaceholderText(LATIN_WORD_PATTERN).map(({ props }) => props.placeholder),
  ].filter((text) => LATIN_WORD_PATTERN.test(text.replace(UNTRANSLATED_TERM_PATTERN, '')));
}

describe('language: after Korean is set in Settings', () => {
  test.each([
    ['List', '5일 남음', []],
    ['Calendar', '2027년 1월', ['캘린더']],
    ['Detail', '주요 날짜', [/^시험,/]],
    ['Editor', '표시 형식', ['디데이 추가', '추가 옵션']],
    ['date picker', '완료', [/^시험,/, '편집', /^날짜,/]],
    ['Photo Framer', '초기화', [/^시험,/, '편집', '조정']],
    ['Widget Editor', '배경 불투명도', [/^시험,/, '위젯 추가']],
    ['Import', '다가오는 일정', ['캘린더에서 가져오기']],
    ['Settings', '테마', ['설정']],
    ['Widgets', '위젯 추가', ['설정', '위젯']],
    ['Backup', '파일에서 복원', ['설정', '백업 및 복원']],
    ['About', '버전 1.2.3', ['설정', '앱 정보']],
  ])('%s shows %s and no English', async (_screenName, expectedText, buttonNames) => {
    await renderApp(DEVICE_OPTIONS);
    await selectKorean();

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(listLatinTexts()).toEqual([]);
  });

  test('the home-screen widget is redrawn in Korean', async () => {
    const { widgetHost } = await renderApp(DEVICE_OPTIONS);

    await selectKorean();

    expect(widgetHost.drawings.get('1').content.count.label).toBe('5일 남음');
  });

  test('the app restarts in Korean on an English system', async () => {
    const device = await renderApp(DEVICE_OPTIONS);
    await selectKorean();

    await restartApp(device);

    expect(screen.getByText('5일 남음')).toBeVisible();
  });

  test('choosing System on a French system falls back to English', async () => {
    await renderApp({ languageTags: ['fr-FR'] });
    await selectKorean();

    await pressButton('설정');
    await selectOption('언어', '시스템 설정');

    expect(screen.getByRole('button', { name: 'Language, System' })).toBeVisible();
  });
});

describe('language: while set to System', () => {
  test.each([
    ['zh-TW', '還有5天'],
    ['in-ID', '5 hari lagi'],
    ['pt-BR', 'Faltam 5 dias'],
    ['fr-FR', '5 days left'],
  ])('system locale %s shows %s', async (languageTag, expectedLabel) => {
    await renderApp({ ...DEVICE_OPTIONS, languageTags: [languageTag] });

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  test('a change of the system locale to ja-JP applies on return to the foreground', async () => {
    const device = await renderApp(DEVICE_OPTIONS);

    device.localeSource.getLanguageTags.mockReturnValue(['ja-JP']);
    await returnToForeground(device);

    expect(screen.getByText('あと5日')).toBeVisible();
  });

  test('Settings offers the nine languages, each in its own script', async () => {
    await renderApp();

    await pressButton('Settings');
    await pressButton('Language, System');

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'System',
      'English',
      '한국어',
      '日本語',
      '简体中文',
      '繁體中文',
      'Español',
      'Português',
      'Tiếng Việt',
      'Bahasa Indonesia',
    ]);
  });
});
