import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Member, useRemoveMember } from '../../api/members';
import { ConfirmDialog } from '../../components/ConfirmDialog';

interface RemoveMemberDialogProps {
  member: Member;
  onClose: () => void;
}

export function RemoveMemberDialog({
  member: { id, name },
  onClose,
}: RemoveMemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveMember(id);
  return (
    <ConfirmDialog
      title={t('members.remove.title', { name })}
      message={t('members.remove.message')}
      confirmLabel={t('members.remove.action')}
      successMessage={t('members.remove.success', { name })}
      mutation={removal}
      onClose={onClose}
    />
  );
}
