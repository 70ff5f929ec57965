import { type ReactElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './components/common/AppProviders';
import { CrashBoundary } from './components/common/CrashBoundary';
import { useAppStateListener } from './hooks/useAppStateListener';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/types';
import { createServices, type Services } from './services/createServices';

interface AppProps {
  platform: Platform;
  apiUrl: string;
}

function AppContent({ platform, apiUrl }: AppProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    createServices(platform, apiUrl).then(setServices, showBoundary);
  }, [platform, apiUrl, showBoundary]);

  useEffect(() => {
    services?.sync.start();
    return () => services?.sync.stop();
  }, [services]);
  useAppStateListener('active', () => services?.sync.handleForeground());

  return (
    services && (
      <AppProviders services={services}>
        <RootNavigator />
      </AppProviders>
    )
  );
}

export function App(props: AppProps): ReactElement {
  return (
    <SafeAreaProvider>
      <CrashBoundary platform={props.platform}>
        <AppContent {...props} />
      </CrashBoundary>
    </SafeAreaProvider>
  );
}
