import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessBanner } from '../../../components/common/AccessBanner';
import { ErrorState } from '../../../components/common/ErrorState';
import {
  AppBar,
  Button,
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenContent,
  Text,
} from '../../../components/ui';
import type { RejectedChange } from '../../../domain/sync/types';
import { RejectedChangeCard } from '../components/RejectedChangeCard';

interface RejectedChangesScreenViewProps {
  status: 'pending' | 'error' | 'success';
  changes: RejectedChange[];
  canEdit: boolean;
  actions: {
    retryChange: (changeId: string) => void;
    discardChange: (changeId: string) => void;
    refetchChanges: () => void;
    goBack: () => void;
  };
}

function ChangeList({
  changes,
  canEdit,
  actions,
}: RejectedChangesScreenViewProps): ReactElement {
  const { t } = useTranslation();
  if (changes.length === 0) {
    return (
      <EmptyState
        tone="success"
        icon={faCheck}
        title={t('sync.rejected.emptyTitle')}
        message={t('sync.rejected.emptyMessage')}
      >
        <Button label={t('common.close')} onPress={actions.goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <AccessBanner />
      <Text color="onSurfaceVariant">{t('sync.rejected.explanation')}</Text>
      {changes.map(change => (
        <RejectedChangeCard
          key={change.id}
          change={change}
          canEdit={canEdit}
          onRetry={() => actions.retryChange(change.id)}
          onDiscard={() => actions.discardChange(change.id)}
        />
      ))}
    </>
  );
}

export function RejectedChangesScreenView(
  props: RejectedChangesScreenViewProps,
): ReactElement {
  const { t } = useTranslation();
  const { status, actions } = props;
  return (
    <Screen>
      <AppBar title={t('sync.rejected.title')} onBack={actions.goBack} />
      <ScreenContent>
        {status === 'pending' && <ListSkeleton />}
        {status === 'error' && <ErrorState onRetry={actions.refetchChanges} />}
        {status === 'success' && <ChangeList {...props} />}
      </ScreenContent>
    </Screen>
  );
}
