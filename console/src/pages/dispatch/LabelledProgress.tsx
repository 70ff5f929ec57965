import { Group, Progress, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { transitionDurationMs } from '../../../../src/theme/tokens';

interface LabelledProgressProps {
  label: string;
  fraction: number;
}

export function LabelledProgress({
  label,
  fraction,
}: LabelledProgressProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Stack gap="sm">
      <Group justify="space-between">
        <Text fw={600}>{label}</Text>
        <Text c="dimmed">{percent}%</Text>
      </Group>
      <Progress
        aria-label={label}
        value={percent}
        transitionDuration={transitionDurationMs}
      />
    </Stack>
  );
}
