import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppBar,
  BottomBar,
  Button,
  EmptyState,
  Screen,
  ScreenContent,
  useAnnouncement,
} from '../../../components/ui';
import type { LockStatus } from '../hooks/useArchiveLock';

const TONES_BY_STATUS = {
  locked: 'primary',
  failed: 'error',
  unavailable: 'warning',
} as const;

interface LockedArchiveProps {
  status: Exclude<LockStatus, 'unlocked'>;
  isPrompting: boolean;
  onUnlock: () => void;
  onBack: () => void;
}

export function LockedArchive({
  status,
  isPrompting,
  onUnlock,
  onBack,
}: LockedArchiveProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`archive.lockMessages.${status}`);
  useAnnouncement(status === 'locked' ? undefined : message);
  return (
    <Screen>
      <AppBar title={t('archive.title')} onBack={onBack} />
      <ScreenContent>
        <EmptyState
          icon={faLock}
          tone={TONES_BY_STATUS[status]}
          title={t('archive.lockedTitle')}
          message={message}
        />
      </ScreenContent>
      <BottomBar>
        <Button
          icon={faFingerprint}
          label={t('archive.unlock')}
          isLoading={isPrompting}
          onPress={onUnlock}
        />
      </BottomBar>
    </Screen>
  );
}
