import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../../src/theme/tokens';
import type { LinkCode } from '../../api/linkCodes';
import type { Column } from '../../components/DataTable';
import { MemberLabel } from '../../components/MemberLabel';
import { SearchableTable } from '../../components/SearchableTable';
import { StatusBadge } from '../../components/StatusBadge';
import { Timestamp } from '../../components/Timestamp';

const STATUS_TONES: Record<LinkCode['status'], Tone> = {
  active: 'primary',
  used: 'success',
  expired: 'neutral',
  revoked: 'error',
};

interface LinkCodesTableProps {
  linkCodes: LinkCode[];
  onRevoke: (linkCode: LinkCode) => void;
}

export function LinkCodesTable({
  linkCodes,
  onRevoke,
}: LinkCodesTableProps): ReactElement {
  const { t } = useTranslation();
  const columns: Column<LinkCode>[] = [
    {
      header: t('members.member'),
      renderCell: ({ member }) => (
        <MemberLabel
          name={member.name}
          caption={t(`members.roles.${member.role}`)}
        />
      ),
    },
    {
      header: t('linkCodes.status'),
      renderCell: ({ status }) => (
        <StatusBadge
          tone={STATUS_TONES[status]}
          label={t(`linkCodes.statuses.${status}`)}
        />
      ),
    },
    {
      header: t('linkCodes.created'),
      renderCell: ({ createdAt }) => <Timestamp instant={createdAt} />,
    },
    {
      header: t('linkCodes.expires'),
      renderCell: ({ expiresAt }) => <Timestamp instant={expiresAt} />,
    },
    {
      header: t('shell.table.actions'),
      isAction: true,
      renderCell: linkCode =>
        linkCode.status === 'active' && (
          <Button
            variant="subtle"
            color="error"
            size="sm"
            px="md"
            aria-label={t('linkCodes.revoke.actionFor', {
              name: linkCode.member.name,
            })}
            onClick={() => onRevoke(linkCode)}
          >
            {t('linkCodes.revoke.action')}
          </Button>
        ),
    },
  ];
  return (
    <SearchableTable
      label={t('linkCodes.title')}
      columns={columns}
      rows={linkCodes}
      searchLabel={t('linkCodes.search')}
      getSearchText={({ member }) => member.name}
    />
  );
}
