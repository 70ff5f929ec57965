import { Stack, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/members';
import { ItemLabel } from '../../components/ItemLabel';
import { RouteAvatar } from '../../components/job/RouteAvatar';
import { LastContact } from './LastContact';

export function IdleMembers({
  members,
}: {
  members: Member[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (members.length === 0) {
    return null;
  }
  return (
    <Stack px={20} py="lg">
      <Title order={2} fz="sm" fw={500} c="dimmed">
        {t('board.idleMembers')}
      </Title>
      {members.map(member => (
        <ItemLabel
          key={member.id}
          leading={<RouteAvatar name={member.name} color="neutral" />}
          title={member.name}
          caption={<LastContact member={member} />}
        />
      ))}
    </Stack>
  );
}
