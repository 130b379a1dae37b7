import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useSystemState } from '../../contexts/SystemStateContext';
import { ThemeContext, type Theme } from '../../contexts/ThemeContext';
import { applyLanguagePreference } from '../../i18n/resolveLanguage';
import { getI18n } from '../../i18n/translator';
import { PALETTES } from '../../theme/colors';
import { getTypeface } from '../../theme/typography';
import type { LanguagePreference, ThemePreference } from '../../types/settings';

interface AppearanceProviderProps {
  themePreference: ThemePreference;
  languagePreference: LanguagePreference;
  children: ReactNode;
}

export function AppearanceProvider({
  themePreference,
  languagePreference,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themePreference === 'system' ? systemScheme : themePreference;
  const language = applyLanguagePreference(languagePreference, useSystemState().systemLanguage);
  const theme = useMemo(
    (): Theme => ({ colorScheme, colors: PALETTES[colorScheme], typeface: getTypeface(language) }),
    [colorScheme, language],
  );
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <ThemeContext value={theme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
