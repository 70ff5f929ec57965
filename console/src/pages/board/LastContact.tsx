import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import type { Member } from '../../api/members';

export function LastContact({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  return member.deviceCount > 0 && member.lastContactAt ? (
    <Text size="sm" c="dimmed">
      {t('board.lastContact', { time: formatInstant(member.lastContactAt) })}
    </Text>
  ) : (
    <Text size="sm" c="warning">
      {t('board.noPhone')}
    </Text>
  );
}
