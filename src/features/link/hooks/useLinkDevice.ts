import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeUnsentWork } from '../../../components/common/describeUnsentWork';
import { joinDetails } from '../../../components/common/joinDetails';
import { useConfirm } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import type { LinkFormValues } from '../linkForm';

/** Links the phone, and asks before it wipes another member's data. */
export function useLinkDevice(): UseMutationResult<
  void,
  Error,
  LinkFormValues
> {
  const { t } = useTranslation();
  const { account, store, unsentChanges } = useServices();
  const requestConfirmation = useConfirm();

  async function confirmWipe(): Promise<boolean> {
    const unsentText = describeUnsentWork(
      t,
      await unsentChanges.getUnsentWork(),
    );
    return requestConfirmation({
      title: t('link.otherMember.title', {
        name: store.getState().member?.name,
      }),
      message: joinDetails([t('link.otherMember.message'), unsentText], '\n\n'),
      confirmLabel: t('link.otherMember.confirm'),
      isDestructive: true,
    });
  }

  return useMutation({
    async mutationFn(values) {
      const result = await account.linkDevice(values);
      if (result === 'other_member' && (await confirmWipe())) {
        await account.linkDevice({ ...values, wipeOtherMember: true });
      }
    },
  });
}
