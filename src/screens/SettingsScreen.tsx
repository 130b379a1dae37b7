import type { ReactElement } from 'react';

import { LinkRow } from '../components/common/LinkRow';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { SelectRow } from '../components/common/SelectRow';
import { ReminderTimeRow } from '../components/reminder/ReminderTimeRow';
import { CountingSection } from '../components/settings/CountingSection';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../constants/options';
import { useSettings } from '../hooks/useAppStore';
import { useTranslator } from '../hooks/useTranslator';
import { useWrite } from '../hooks/useWrite';
import { LANGUAGE_INFO } from '../i18n/languages';
import { updateSettings } from '../store/settingsThunks';
import type { ScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslator();
  const settings = useSettings();
  const runWrite = useWrite();

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <Section title={t('settings.appearance')}>
          <SelectRow
            label={t('settings.theme')}
            iconName="contrast-outline"
            options={THEME_PREFERENCES}
            value={settings.theme}
            formatOption={(theme) => t(`settings.themes.${theme}`)}
            onChange={(theme) => runWrite(updateSettings({ theme }))}
          />
          <SelectRow
            label={t('settings.language')}
            iconName="language-outline"
            options={LANGUAGE_PREFERENCES}
            value={settings.language}
            formatOption={(language) =>
              language === 'system'
                ? t('settings.systemLanguage')
                : LANGUAGE_INFO[language].nativeName
            }
            onChange={(language) => runWrite(updateSettings({ language }))}
          />
        </Section>
        <CountingSection
          title={t('settings.defaults')}
          footer={t('settings.defaultsFooter')}
          choices={{
            labelStyle: settings.defaultLabelStyle,
            countFromOne: settings.defaultCountFromOne,
          }}
          hasDefaultOption={false}
          onChange={({ labelStyle, countFromOne }) =>
            runWrite(
              updateSettings({
                defaultLabelStyle: labelStyle ?? settings.defaultLabelStyle,
                defaultCountFromOne: countFromOne ?? settings.defaultCountFromOne,
              }),
            )
          }
        />
        <Section title={t('settings.widgetsAndReminders')}>
          <LinkRow
            iconName="grid-outline"
            label={t('widget.listTitle')}
            onPress={() => navigation.navigate('Widgets')}
          />
          <ReminderTimeRow />
        </Section>
        <Section title={t('settings.data')}>
          <LinkRow
            iconName="archive-outline"
            label={t('backup.title')}
            onPress={() => navigation.navigate('Backup')}
          />
        </Section>
        <Section>
          <LinkRow
            iconName="information-circle-outline"
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
