import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useJobInProgress } from '../../../hooks/useJobLookups';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainNavigation } from '../../../navigation/types';

/** Opens the route of the job that was in progress when the app launched. */
export function useResumeJobInProgress(): void {
  const navigation = useNavigation<MainNavigation>();
  const { canEdit } = usePermissions();
  const { data: job, isPending } = useJobInProgress();
  const hasCheckedRef = useRef(false);

  useEffect(() => {
    if (isPending || hasCheckedRef.current) {
      return;
    }
    hasCheckedRef.current = true;
    if (job && canEdit && navigation.isFocused()) {
      navigation.navigate('Route', { jobId: job.id });
    }
  }, [canEdit, isPending, job, navigation]);
}
