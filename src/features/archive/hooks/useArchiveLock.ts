import { useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import type { AuthenticationResult } from '../../../platform/biometrics';
import { usePlatform } from '../../../services/ServicesContext';

export type LockStatus = 'unlocked' | 'locked' | 'failed' | 'unavailable';

const STATUS_BY_RESULT: Record<AuthenticationResult, LockStatus> = {
  success: 'unlocked',
  cancelled: 'locked',
  failed: 'failed',
  unavailable: 'unavailable',
};

/** Exporting an archived job does not count as leaving the Archive. */
const ARCHIVE_ROUTE_NAMES = ['Archive', 'Export'];

interface ArchiveLock {
  status: LockStatus;
  isPrompting: boolean;
  unlockArchive(): Promise<void>;
  lockArchive(): void;
}

export function useArchiveLock(): ArchiveLock {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  const [status, setStatus] = useState<LockStatus>('locked');
  const [isPrompting, setIsPrompting] = useState(false);
  const lockArchive = (): void => setStatus('locked');

  async function unlockArchive(): Promise<void> {
    setIsPrompting(true);
    const result = await biometrics
      .authenticateUser({
        message: t('archive.prompt'),
        cancelLabel: t('common.cancel'),
      })
      .catch(() => 'failed' as const);
    setStatus(STATUS_BY_RESULT[result]);
    setIsPrompting(false);
  }

  // Android's passcode prompt sends the app to the background, so a prompt on
  // each return to the foreground would loop. Only opening the screen prompts.
  const promptOnOpen = useEffectEvent(unlockArchive);
  useEffect(() => {
    void promptOnOpen();
  }, []);

  useAppStateListener('background', lockArchive);
  const isInArchive = useNavigationState(({ routes, index }) =>
    ARCHIVE_ROUTE_NAMES.includes(routes[index].name),
  );
  if (!isInArchive && status === 'unlocked') {
    lockArchive();
  }

  return { status, isPrompting, unlockArchive, lockArchive };
}
