import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { Group, Paper, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import type { Tone } from '../../../../src/theme/tokens';
import type { Company } from '../../api/company';
import { IconTile } from '../../components/IconTile';
import { ItemLabel } from '../../components/ItemLabel';
import { StatusBadge } from '../../components/StatusBadge';

const CONTRACT_TONES: Record<Company['contractState'], Tone> = {
  active: 'success',
  grace: 'warning',
  expired: 'error',
  suspended: 'error',
};

export function ContractCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { name, contractState, contractEndDate } = company;
  return (
    <Paper p={20}>
      <Stack h="100%" justify="space-between" gap="lg">
        <Group justify="space-between">
          <ItemLabel
            leading={<IconTile icon={faBuilding} size={44} />}
            title={name}
            caption={t('company.contract.lastDay', {
              date: formatDate(contractEndDate, 'PPP'),
            })}
          />
          <StatusBadge
            tone={CONTRACT_TONES[contractState]}
            label={t(`company.contract.states.${contractState}`)}
          />
        </Group>
        <Text size="sm" c="dimmed">
          {t('company.contract.hint')}
        </Text>
      </Stack>
    </Paper>
  );
}
