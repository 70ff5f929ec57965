import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { Paper, Progress, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '../../api/company';
import { IconTile } from '../../components/IconTile';
import { ItemLabel } from '../../components/ItemLabel';

export function SeatsCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { seatsUsed, seatsAllowed } = company;
  const isFull = seatsUsed >= seatsAllowed;
  const tone = isFull ? 'warning' : 'primary';
  const usage = t('company.seats.usage', { seatsUsed, seatsAllowed });
  return (
    <Paper p={20}>
      <Stack h="100%" justify="space-between" gap="lg">
        <ItemLabel
          leading={<IconTile icon={faUserGroup} tone={tone} size={44} />}
          title={usage}
          caption={t('company.seats.hint')}
        />
        <Progress
          mb="xs"
          color={tone}
          aria-label={usage}
          value={isFull ? 100 : (100 * seatsUsed) / seatsAllowed}
        />
      </Stack>
    </Paper>
  );
}
