import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';
import { HapticsEnabledContext } from '../components/haptics';
import { useAppStores } from '../hooks/storeContexts';
import { createLocale, LANGUAGES, type Language } from '../locales/createLocale';
import { LocaleContext } from '../locales/LocaleContext';
import { darkTheme, lightTheme } from '../theme/palette';
import { ThemeContext } from '../theme/ThemeContext';
import { SystemAppearance } from './SystemAppearance';

function useDeviceLanguage(): Language {
  const supportedLanguages = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Applies the appearance, language and haptics preferences. */
export function PreferenceProviders({ children }: { children: ReactNode }): ReactElement {
  const preferences = useStore(useAppStores().preferenceStore);
  const deviceScheme = useColorScheme();
  const deviceLanguage = useDeviceLanguage();
  const scheme = preferences.appearance === 'automatic' ? deviceScheme : preferences.appearance;
  const language = preferences.language === 'automatic' ? deviceLanguage : preferences.language;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const locale = useMemo(() => createLocale(language), [language]);
  return (
    <ThemeContext value={theme}>
      <LocaleContext value={locale}>
        <HapticsEnabledContext value={preferences.isHapticsEnabled}>
          <SystemAppearance appearance={preferences.appearance} />
          <View style={{ flex: 1, overflow: 'hidden', backgroundColor: theme.background }}>
            {children}
          </View>
        </HapticsEnabledContext>
      </LocaleContext>
    </ThemeContext>
  );
}
