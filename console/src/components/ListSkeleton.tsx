import { Group, Paper, Skeleton, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const ROW_WIDTHS = ['34%', '26%', '42%', '30%'];

export function ListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Paper p="xl" role="status" aria-label={t('common.loading')}>
      <Stack gap="xl">
        {ROW_WIDTHS.map(width => (
          <Group key={width}>
            <Skeleton circle height={36} />
            <Stack gap="sm" flex={1}>
              <Skeleton height={12} width={width} />
              <Skeleton height={10} width="18%" />
            </Stack>
            <Skeleton height={24} width={72} />
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}
