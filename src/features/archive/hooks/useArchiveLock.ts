import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import type { MainNavigation } from '../../../navigation/types';
import type { AuthenticationResult } from '../../../platform/biometrics';
import { usePlatform } from '../../../services/ServicesContext';

export type LockStatus = 'unlocked' | 'locked' | 'failed' | 'unavailable';

const STATUS_BY_RESULT: Record<AuthenticationResult, LockStatus> = {
  success: 'unlocked',
  cancelled: 'locked',
  failed: 'failed',
  unavailable: 'unavailable',
};

export interface ArchiveLock {
  status: LockStatus;
  isPrompting: boolean;
  unlockArchive(): Promise<void>;
  lockArchive(): void;
  openJobScreen(routeName: 'JobEditor' | 'Export', jobId: string): void;
}

export function useArchiveLock(): ArchiveLock {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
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

  // The screens of a job that was opened from the Archive are part of it.
  const [openedJobId, setOpenedJobId] = useState<string | null>(null);
  const isInArchive = useNavigationState(({ routes, index }) => {
    const { name, params = {} } = routes[index];
    return (
      name === 'Archive' || ('jobId' in params && params.jobId === openedJobId)
    );
  });
  if (!isInArchive && status === 'unlocked') {
    lockArchive();
  }

  useAppStateListener('background', () => {
    if (status === 'unlocked') {
      lockArchive();
      navigation.popTo('Archive');
    }
  });

  return {
    status,
    isPrompting,
    unlockArchive,
    lockArchive,
    openJobScreen(routeName, jobId) {
      setOpenedJobId(jobId);
      navigation.navigate(routeName, { jobId });
    },
  };
}
