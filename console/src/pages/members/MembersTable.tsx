import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/members';
import type { Column } from '../../components/DataTable';
import { MemberLabel } from '../../components/MemberLabel';
import { SearchableTable } from '../../components/SearchableTable';
import { StatusBadge } from '../../components/StatusBadge';
import { Timestamp } from '../../components/Timestamp';
import { type MemberAction, MemberActions } from './MemberActions';

interface MembersTableProps {
  members: Member[];
  onAction: (action: MemberAction) => void;
}

export function MembersTable({
  members,
  onAction,
}: MembersTableProps): ReactElement {
  const { t } = useTranslation();
  const columns: Column<Member>[] = [
    {
      header: t('members.member'),
      renderCell: ({ name, email }) => (
        <MemberLabel name={name} caption={email} />
      ),
    },
    {
      header: t('members.role'),
      renderCell: ({ role, isInvitationPending }) => (
        <Group gap="xs">
          <StatusBadge
            tone={role === 'admin' ? 'primary' : 'neutral'}
            label={t(`members.roles.${role}`)}
          />
          {isInvitationPending && (
            <StatusBadge tone="warning" label={t('members.invited')} />
          )}
        </Group>
      ),
    },
    {
      header: t('devices.title'),
      visibleFrom: 'md',
      renderCell: member => member.deviceCount,
    },
    {
      header: t('devices.lastContact'),
      renderCell: ({ lastContactAt }) =>
        lastContactAt ? (
          <Timestamp instant={lastContactAt} />
        ) : (
          <Text inherit c="dimmed">
            {t('members.noContact')}
          </Text>
        ),
    },
    {
      header: t('shell.table.actions'),
      isAction: true,
      renderCell: member => (
        <MemberActions member={member} onAction={onAction} />
      ),
    },
  ];
  return (
    <SearchableTable
      label={t('members.title')}
      columns={columns}
      rows={members}
      searchLabel={t('members.search')}
      getSearchText={({ name, email }) => `${name} ${email ?? ''}`}
    />
  );
}
