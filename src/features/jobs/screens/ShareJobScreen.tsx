import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { JobLoader } from '../../../hooks/JobLoader';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import type { MainScreenProps } from '../../../navigation/types';
import { useAppStore, useServices } from '../../../services/ServicesContext';
import { type Recipient, ShareJobScreenView } from './ShareJobScreen.view';

export function ShareJobScreen({
  route,
  navigation,
}: MainScreenProps<'ShareJob'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { jobs } = useServices();
  const colleagues = useAppStore(state => state.colleagues);
  const isOnline = useAppStore(state => state.isOnline);
  const [recipient, setRecipient] = useState<Recipient | null>(null);
  const share = useMutation({
    mutationFn: ({ id }: Recipient) => jobs.shareJob(jobId, id),
    onError: useSaveErrorToast(),
    onSuccess: (_result, { name }) => {
      showToast({
        message: t(`jobActions.share.${isOnline ? 'sent' : 'queued'}`, {
          name,
        }),
      });
      navigation.goBack();
    },
  });

  return (
    <JobLoader
      jobId={jobId}
      renderJob={job => (
        <ShareJobScreenView
          jobName={job.name}
          colleagues={colleagues}
          recipient={recipient}
          isSending={share.isPending}
          actions={{
            setRecipient,
            submitForm: () => recipient && share.mutate(recipient),
            goBack: navigation.goBack,
          }}
        />
      )}
    />
  );
}
