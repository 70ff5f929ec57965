import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { usePageTitle } from '../hooks/usePageTitle';

interface PageProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  actions,
  children,
}: PageProps): ReactElement {
  usePageTitle(title);
  return (
    <Stack gap="xl">
      <Group justify="space-between" gap="lg">
        <Stack gap="xs" flex="1 1 18rem" miw={0}>
          <Title>{title}</Title>
          {description && (
            <Text component="div" c="dimmed">
              {description}
            </Text>
          )}
        </Stack>
        {actions && <Group gap="sm">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
