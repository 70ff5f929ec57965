import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobFallbackScreen } from '../../../components/common/JobFallbackScreen';
import { showToast } from '../../../components/ui';
import type { ConflictChoice } from '../../../domain/sync/types';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import { useJobConflict } from '../../../hooks/useUnsentChanges';
import type { MainScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { ConflictScreenView } from './ConflictScreen.view';

export function ConflictScreen({
  navigation,
  route,
}: MainScreenProps<'Conflict'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const { unsentChanges } = useServices();
  const { canEdit } = usePermissions();
  const query = useJobConflict(jobId);
  const showSaveError = useSaveErrorToast();
  const resolution = useMutation({
    mutationFn: (choice: ConflictChoice) =>
      unsentChanges.resolveConflict(jobId, choice),
    onSuccess: (_result, choice) =>
      showToast({ message: t(`conflict.kept.${choice}`) }),
    onError: showSaveError,
  });

  if (!query.isSuccess) {
    return <JobFallbackScreen query={query} onBack={navigation.goBack} />;
  }
  return (
    <ConflictScreenView
      conflict={query.data}
      canEdit={canEdit}
      pendingChoice={resolution.isPending ? resolution.variables : null}
      onKeepCopy={choice =>
        resolution.mutate(choice, { onSuccess: () => navigation.goBack() })
      }
      onBack={navigation.goBack}
    />
  );
}
