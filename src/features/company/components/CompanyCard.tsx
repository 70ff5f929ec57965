import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  IconTile,
  ProgressBar,
  Text,
} from '../../../components/ui';
import type {
  Company,
  ContractState,
  Role,
} from '../../../domain/company/types';
import { spacing, type Tone } from '../../../theme/tokens';

const TONE_BY_CONTRACT_STATE: Record<ContractState, Tone> = {
  active: 'success',
  grace: 'warning',
  expired: 'error',
  suspended: 'error',
};

interface CompanyCardProps {
  company: Company;
  memberRole: Role;
}

export function CompanyCard({
  company: { name, contractState, seatsUsed, seatsAllowed },
  memberRole,
}: CompanyCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={faBuilding} size={48} />
        <View style={[styles.row, styles.identity]}>
          <View style={styles.names}>
            <Text variant="title">{name}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t(`company.roles.${memberRole}`)}
            </Text>
          </View>
          <Badge
            tone={TONE_BY_CONTRACT_STATE[contractState]}
            label={t(`company.contract.${contractState}`)}
          />
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="onSurfaceVariant">
          {t('company.seats')}
        </Text>
        <Text variant="bodyStrong" tabular>
          {t('company.seatCount', { seatsUsed, seatsAllowed })}
        </Text>
      </View>
      <ProgressBar
        label={t('company.seats')}
        fraction={seatsUsed / seatsAllowed}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  identity: { flex: 1 },
  names: { maxWidth: '100%' },
});
