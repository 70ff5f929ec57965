import { Button, Group, Paper, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface StepFooterProps {
  summary: string;
  backLabel?: string;
  onBack: () => void;
  /** The step's actions, the primary one last. */
  children: ReactNode;
}

export function StepFooter({
  summary,
  backLabel,
  onBack,
  children,
}: StepFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Paper p="md" pos="sticky" bottom={0} shadow="md" style={{ zIndex: 3 }}>
      <Group>
        <Button variant="default" onClick={onBack}>
          {backLabel ?? t('common.back')}
        </Button>
        <Text c="dimmed" flex="1 1 10rem" aria-live="polite">
          {summary}
        </Text>
        {children}
      </Group>
    </Paper>
  );
}
