import { LANGUAGES } from '../../src/constants/options';
import { getTranslator } from '../../src/i18n/translator';
import { createNotifications } from '../../src/services/reminders/notifications';
import { buildDDay } from '../support/builders';
import { readMessages } from '../support/translations';

// A D-day may mark a death. Korean 주년 and Japanese 周年 suggest a celebration; Chinese 周年 does not.
const CELEBRATORY_WORD_PATTERNS = {
  en: /congrat|celebrat|happy|hooray|cheers|enjoy|party|birthday|achiev|big day|well done/i,
  ko: /축하|경축|축제|행복|즐거|기쁜|달성|생일|주년/,
  ja: /おめでと|祝|ハッピー|楽し|嬉し|達成|誕生日|周年/,
  'zh-Hans': /恭喜|祝|贺|庆|快乐|达成|生日/,
  'zh-Hant': /恭喜|祝|賀|慶|快樂|達成|生日/,
  es: /felici|feliz|enhorabuena|celebr|festej|fiesta|disfrut|logro|cumpleaños|gran día/i,
  pt: /parabéns|felici|feliz|celebr|comemor|fest[ae]|aproveit|conquist|grande dia/i,
  vi: /chúc|mừng|vui(?! lòng)|hạnh phúc|tiệc|sinh nhật/i,
  id: /selamat|rayakan|perayaan|bahagia|hore|pesta|pencapaian|ulang tahun/i,
};
const CELEBRATORY_SYMBOL_PATTERN = /[!¡！\p{Extended_Pictographic}]/u;

describe.each(LANGUAGES)('%s', (language) => {
  function isCelebratory(text) {
    return CELEBRATORY_WORD_PATTERNS[language].test(text) || CELEBRATORY_SYMBOL_PATTERN.test(text);
  }

  test('no message has a celebratory word, an exclamation mark or an emoji', () => {
    expect(readMessages(language).filter(({ text }) => isCelebratory(text))).toEqual([]);
  });

  test('no reminder of a memorial, or of its milestones, celebrates', () => {
    const memorial = buildDDay({
      title: 'Grandmother',
      date: '2026-03-01',
      repeatRule: 'yearly',
      reminderOffsets: [0, 7],
      remindOnMilestones: true,
    });
    const input = {
      ddays: [memorial],
      settings: { defaultLabelStyle: 'days', defaultCountFromOne: false, reminderTime: '09:00' },
      epochMs: Date.parse('2027-01-07T12:00Z'),
      timeZone: 'UTC',
      deliveredIdentifiers: new Set(),
    };

    const texts = createNotifications(input, getTranslator(language)).map(
      ({ title, body }) => `${title} ${body}`,
    );

    expect(texts).toHaveLength(61);
    expect(texts.filter(isCelebratory)).toEqual([]);
  });
});
