import { useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useRuntime } from '../hooks/useRuntime';
import { useSettings } from '../hooks/useSettings';
import { i18n, LANGUAGES } from '../i18n/i18n';
import { ThemeNameContext } from '../theme/useTheme';

/** Applies the theme and the language from Settings. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const settings = useSettings();
  const { systemSettings } = useRuntime().services;

  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = settings.theme === 'system' ? systemTheme : settings.theme;
  useLayoutEffect(
    () => systemSettings.setAppTheme(settings.theme),
    [systemSettings, settings.theme],
  );

  const [systemLanguage = 'en'] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const language = settings.language === 'system' ? systemLanguage : settings.language;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <ThemeNameContext value={themeName}>
      <ThemeProvider value={themeName === 'dark' ? DarkTheme : DefaultTheme}>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ThemeNameContext>
  );
}
