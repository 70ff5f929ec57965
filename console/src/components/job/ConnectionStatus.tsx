import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../../../src/theme/tokens';
import type { ConnectionState } from '../../api/events';

const COLOR_BY_STATE: Record<ConnectionState, ColorName> = {
  connecting: 'onSurfaceVariant',
  live: 'success',
  reconnecting: 'warning',
};

export function ConnectionStatus({
  state,
}: {
  state: ConnectionState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Group component="span" display="inline-flex" gap={6} aria-live="polite">
      <FontAwesomeIcon
        icon={faCircle}
        size="2xs"
        color={`var(--color-${COLOR_BY_STATE[state]})`}
      />
      {t(`board.connection.${state}`)}
    </Group>
  );
}
