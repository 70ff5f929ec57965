import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { createI18n, getSupportedLanguage } from '../../i18n/createI18n';
import type { Platform } from '../../platform/types';
import { ThemeContext } from '../../theme/ThemeContext';
import { Screen, ScreenContent } from '../ui';
import { ErrorState } from './ErrorState';

export function CrashScreenView({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <ErrorState
          title={t('common.errors.crashTitle')}
          message={t('common.errors.crashMessage')}
          onRetry={onRetry}
        />
      </ScreenContent>
    </Screen>
  );
}

/** Uses the system's language and theme, because the services may have failed. */
function CrashScreen({ languageTag }: { languageTag: string }): ReactElement {
  const { resetBoundary } = useErrorBoundary();
  const i18n = useMemo(
    () => createI18n(getSupportedLanguage(languageTag)),
    [languageTag],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
        <CrashScreenView onRetry={resetBoundary} />
      </ThemeContext>
    </I18nextProvider>
  );
}

export function CrashBoundary({
  platform,
  children,
}: {
  platform: Platform;
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary
      fallback={<CrashScreen languageTag={platform.locale.languageTag} />}
      onError={error => {
        if (error instanceof Error) {
          platform.crashReporter.recordCrash(error);
        }
      }}
    >
      {children}
    </ErrorBoundary>
  );
}
