import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import type { ApiClient } from '../../src/api/client';
import { createFormatter } from '../../src/i18n/createFormatter';
import { FormatterContext } from '../../src/i18n/FormatterContext';
import { AdminClientContext } from './api/client';
import { resolveCssVariables } from './theme/cssVariables';
import { theme } from './theme/theme';

interface ProvidersProps {
  i18n: I18n;
  queryClient: QueryClient;
  client: ApiClient;
  children: ReactNode;
}

export function Providers({
  i18n,
  queryClient,
  client,
  children,
}: ProvidersProps): ReactElement {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <I18nextProvider i18n={i18n}>
        <FormatterProvider>
          <QueryClientProvider client={queryClient}>
            <AdminClientContext value={client}>{children}</AdminClientContext>
          </QueryClientProvider>
        </FormatterProvider>
      </I18nextProvider>
      <Notifications position="bottom-center" containerWidth={380} />
    </MantineProvider>
  );
}

function FormatterProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // useTranslation returns a new i18n object when the language changes.
  const { i18n } = useTranslation();
  const formatter = useMemo(
    () => createFormatter(i18n, { uses24HourClock: true, distanceUnit: 'km' }),
    [i18n],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
