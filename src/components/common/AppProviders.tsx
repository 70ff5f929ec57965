import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { createFormatter } from '../../i18n/createFormatter';
import { createI18n, getSupportedLanguage } from '../../i18n/createI18n';
import { FormatterContext } from '../../i18n/FormatterContext';
import type { Services } from '../../services/createServices';
import {
  ServicesContext,
  usePlatform,
  useSetting,
} from '../../services/ServicesContext';
import { createPaperTheme } from '../../theme/libraryThemes';
import { ThemeContext } from '../../theme/ThemeContext';
import { ConfirmProvider, DoubleTapGuard, ToastHost } from '../ui';

interface ProviderProps {
  children: ReactNode;
}

function LocaleProvider({ children }: ProviderProps): ReactElement {
  const { languageTag, uses24HourClock, usesMetricSystem } =
    usePlatform().locale;
  const languageSetting = useSetting('language');
  const unitSetting = useSetting('distanceUnit');

  const language = getSupportedLanguage(
    languageSetting === 'system' ? languageTag : languageSetting,
  );
  const systemUnit = usesMetricSystem ? 'km' : 'mi';
  const distanceUnit = unitSetting === 'system' ? systemUnit : unitSetting;

  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(i18n, { uses24HourClock, distanceUnit }),
    [i18n, uses24HourClock, distanceUnit],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

function ThemeProvider({ children }: ProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeSetting = useSetting('theme');
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  return (
    <ThemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <DoubleTapGuard>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        <ToastHost />
      </DoubleTapGuard>
    </ThemeContext>
  );
}

/** Everything that a screen needs above it, except the safe area and navigation. */
export function AppProviders({
  services,
  children,
}: ProviderProps & { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <LocaleProvider>
            <ThemeProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </ThemeProvider>
          </LocaleProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
