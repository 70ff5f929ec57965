import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppBarFrame,
  Button,
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenContent,
} from '../ui';
import { ErrorState } from './ErrorState';

interface JobFallbackScreenProps {
  /** The result of `useJob`. */
  query: { status: 'pending' | 'error' | 'success'; refetch: () => unknown };
  onBack: () => void;
}

/** Replaces a screen whose job is loading, unreadable or deleted. */
export function JobFallbackScreen({
  query,
  onBack,
}: JobFallbackScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBarFrame onBack={onBack} />
      <ScreenContent>
        {query.status === 'pending' && <ListSkeleton rowCount={6} />}
        {query.status === 'error' && <ErrorState onRetry={query.refetch} />}
        {query.status === 'success' && (
          <EmptyState
            icon={faFolderOpen}
            title={t('common.errors.jobMissingTitle')}
            message={t('common.errors.jobMissingMessage')}
          >
            <Button label={t('common.back')} onPress={onBack} />
          </EmptyState>
        )}
      </ScreenContent>
    </Screen>
  );
}
