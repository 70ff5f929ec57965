import { Badge } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Tone } from '../../../src/theme/tokens';

interface StatusBadgeProps {
  tone: Tone;
  label: string;
}

export function StatusBadge({ tone, label }: StatusBadgeProps): ReactElement {
  return (
    <Badge
      variant="light"
      color={tone}
      radius="sm"
      h={24}
      px="sm"
      miw="max-content"
      fz="xs"
      fw={600}
      tt="none"
      lts={0}
    >
      {label}
    </Badge>
  );
}
