import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { Button } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/members';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { LinkCodeDialog } from '../../components/linkCode/LinkCodeDialog';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import type { MemberAction } from './MemberActions';
import { MemberDialog } from './MemberDialog';
import { MembersTable } from './MembersTable';
import { RemoveMemberDialog } from './RemoveMemberDialog';

export function MembersPage(): ReactElement {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const [action, setAction] = useState<MemberAction | { type: 'add' } | null>(
    null,
  );
  const openAddDialog = () => setAction({ type: 'add' });
  const closeDialog = () => setAction(null);

  return (
    <Page
      title={t('members.title')}
      description={t('members.description')}
      actions={<AddButton label={t('members.add')} onClick={openAddDialog} />}
    >
      <QueryContent query={membersQuery}>
        {members => (
          <>
            <MembersTable members={members} onAction={setAction} />
            {members.length === 1 && (
              <EmptyState
                icon={faUserPlus}
                title={t('members.empty.title')}
                message={t('members.empty.message')}
                action={
                  <Button variant="light" onClick={openAddDialog}>
                    {t('members.empty.action')}
                  </Button>
                }
              />
            )}
          </>
        )}
      </QueryContent>
      {action?.type === 'add' && <MemberDialog onClose={closeDialog} />}
      {action?.type === 'edit' && (
        <MemberDialog member={action.member} onClose={closeDialog} />
      )}
      {action?.type === 'remove' && (
        <RemoveMemberDialog member={action.member} onClose={closeDialog} />
      )}
      {action?.type === 'createLinkCode' && (
        <LinkCodeDialog
          initialMemberId={action.member.id}
          onClose={closeDialog}
        />
      )}
    </Page>
  );
}
