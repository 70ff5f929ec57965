import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsUnlinking } from '../../../hooks/useUnlinkDevice';
import type { UnlinkedScreenProps } from '../../../navigation/types';
import { useAppStore } from '../../../services/ServicesContext';
import { describeLinkError } from '../describeLinkError';
import { useLinkDevice } from '../hooks/useLinkDevice';
import { useLinkForm } from '../hooks/useLinkForm';
import { LinkScreenView } from './LinkScreen.view';

export function LinkScreen({
  navigation,
  route: { params },
}: UnlinkedScreenProps<'Link'>): ReactElement {
  const { t } = useTranslation();
  const company = useAppStore(state => state.company);
  const member = useAppStore(state => state.member);
  const isUnlinking = useIsUnlinking();
  const { control, handleSubmit, setValue } = useLinkForm();
  const {
    error,
    isPending,
    mutate: linkDevice,
    reset: resetLink,
  } = useLinkDevice();

  useEffect(() => {
    if (params) {
      setValue('code', params.code, { shouldValidate: true });
      resetLink();
    }
  }, [params, resetLink, setValue]);

  const submitForm = handleSubmit(values => {
    if (!isPending) {
      linkDevice(values);
    }
  });

  function clearLinkError(): void {
    if (error) {
      resetLink();
    }
  }

  const savedAccount =
    company && member && !isUnlinking
      ? { companyName: company.name, memberName: member.name }
      : null;
  return (
    <LinkScreenView
      control={control}
      savedAccount={savedAccount}
      linkError={error ? describeLinkError(t, error) : undefined}
      isLinking={isPending}
      actions={{
        submitForm,
        clearLinkError,
        openGuide: () => navigation.popTo('Guide'),
        openTour: () => navigation.navigate('Tour'),
        openSavedJobs: () => navigation.navigate('SavedJobs'),
      }}
    />
  );
}
