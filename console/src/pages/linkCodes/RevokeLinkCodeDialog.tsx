import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LinkCode, useRevokeLinkCode } from '../../api/linkCodes';
import { ConfirmDialog } from '../../components/ConfirmDialog';

interface RevokeLinkCodeDialogProps {
  linkCode: LinkCode;
  onClose: () => void;
}

export function RevokeLinkCodeDialog({
  linkCode,
  onClose,
}: RevokeLinkCodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const revocation = useRevokeLinkCode(linkCode.id);
  return (
    <ConfirmDialog
      title={t('linkCodes.revoke.title')}
      message={t('linkCodes.revoke.message', { name: linkCode.member.name })}
      confirmLabel={t('linkCodes.revoke.action')}
      successMessage={t('linkCodes.revoke.success')}
      mutation={revocation}
      onClose={onClose}
    />
  );
}
