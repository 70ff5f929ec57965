import { faFileCircleXmark } from '@fortawesome/free-solid-svg-icons/faFileCircleXmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedScreen } from '../../../components/common/LockedScreen';
import {
  AppBar,
  Button,
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenContent,
  useAnnouncement,
} from '../../../components/ui';
import { usePermissions } from '../../../hooks/usePermissions';
import { describeFileError } from '../../../i18n/importMessages';

interface ImportFallbackProps {
  sourceName: string;
  /** Null while the source is being read. */
  error: Error | null;
  onBack: () => void;
}

export function RefusedFile({
  error,
  onBack,
}: Pick<ImportFallbackProps, 'error' | 'onBack'>): ReactElement {
  const { t } = useTranslation();
  const message = describeFileError(t, error);
  useAnnouncement(message);
  return (
    <EmptyState
      tone="error"
      icon={faFileCircleXmark}
      title={t('stopImport.refusedTitle')}
      message={message}
    >
      <Button label={t('common.close')} onPress={onBack} />
    </EmptyState>
  );
}

/** Replaces the preview while its list is loading, or after it is refused. */
export function ImportFallback({
  sourceName,
  error,
  onBack,
}: ImportFallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar
        title={t('stopImport.title')}
        subtitle={sourceName}
        onBack={onBack}
      />
      <ScreenContent>
        {error ? (
          <RefusedFile error={error} onBack={onBack} />
        ) : (
          <ListSkeleton rowCount={6} />
        )}
      </ScreenContent>
    </Screen>
  );
}

/** Replaces an import screen when the scope or the contract changes. */
export function ImportLocked({
  onBack,
}: Pick<ImportFallbackProps, 'onBack'>): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = usePermissions();
  return (
    <LockedScreen
      title={t('stopImport.locked.title')}
      message={t(`stopImport.locked.${canEdit ? 'scope' : 'readOnly'}`)}
      onBack={onBack}
    />
  );
}
