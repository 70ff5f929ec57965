import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateLinkCode } from '../../api/linkCodes';
import { useMembers } from '../../api/members';
import { Dialog } from '../Dialog';
import { QueryContent } from '../QueryContent';
import { IssuedCode } from './IssuedCode';
import { LinkCodeForm } from './LinkCodeForm';

interface LinkCodeDialogProps {
  initialMemberId?: string;
  onClose: () => void;
}

export function LinkCodeDialog({
  initialMemberId,
  onClose,
}: LinkCodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const creation = useCreateLinkCode();

  if (creation.isSuccess) {
    const { memberId, sendMail } = creation.variables;
    const member = membersQuery.data?.find(({ id }) => id === memberId);
    return (
      <Dialog
        title={t('linkCodes.issued.title', { name: member?.name })}
        onClose={onClose}
      >
        <IssuedCode
          linkCode={creation.data}
          recipient={sendMail ? member?.email : null}
          onClose={onClose}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('linkCodes.create')} onClose={onClose}>
      <QueryContent query={membersQuery}>
        {members => (
          <LinkCodeForm
            members={members}
            initialMemberId={initialMemberId}
            creation={creation}
            onCancel={onClose}
          />
        )}
      </QueryContent>
    </Dialog>
  );
}
