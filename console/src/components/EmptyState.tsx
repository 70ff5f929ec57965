import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../../src/theme/tokens';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Paper px="xxl" py={72}>
      <Stack align="center" gap="lg" maw={400} mx="auto" ta="center">
        <IconTile icon={icon} tone={tone} size={64} />
        <Stack gap="xs">
          <Title order={2}>{title}</Title>
          <Text c="dimmed" style={{ textWrap: 'balance' }}>
            {message}
          </Text>
        </Stack>
        {action}
      </Stack>
    </Paper>
  );
}
