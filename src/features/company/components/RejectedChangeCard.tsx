import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import {
  Button,
  ButtonRow,
  Card,
  IconTile,
  ListRow,
  Text,
} from '../../../components/ui';
import type { RejectedChange } from '../../../domain/sync/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';

const OPERATION_LABELS = {
  'job.put': { key: 'edit', icon: faPen },
  'job.patch': { key: 'edit', icon: faPen },
  'job.share': { key: 'share', icon: faUserGroup },
  'job.return': { key: 'return', icon: faRotateLeft },
  'job.delete': { key: 'delete', icon: faTrash },
} as const;

const REASON_CODES = [
  'share_not_allowed',
  'recipient_not_found',
  'job_not_found',
  'job_not_shared',
  'stop_limit',
  'entry_limit',
  'invalid_change',
] as const;

interface RejectedChangeCardProps {
  change: RejectedChange;
  canEdit: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

export function RejectedChangeCard({
  change,
  canEdit,
  onRetry,
  onDiscard,
}: RejectedChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { key, icon } = OPERATION_LABELS[change.op];
  const reasonCode = REASON_CODES.find(code => code === change.errorCode);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={icon} tone="error" />}
        title={change.jobName ?? t('sync.rejected.hiddenJob')}
        subtitle={joinDetails([
          t(`sync.rejected.operations.${key}`),
          formatInstant(change.createdAt),
        ])}
        style={styles.header}
      />
      <Text>{t(`sync.rejected.reasons.${reasonCode ?? 'unknown'}`)}</Text>
      <ButtonRow isEven>
        <Button
          variant="tonal"
          size="compact"
          tone="neutral"
          label={t('sync.rejected.discard')}
          disabled={!canEdit}
          onPress={onDiscard}
        />
        <Button
          variant="tonal"
          size="compact"
          label={t('common.retry')}
          disabled={!canEdit}
          onPress={onRetry}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { paddingVertical: 0 },
});
