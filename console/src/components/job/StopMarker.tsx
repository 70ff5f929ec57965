import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faShare } from '@fortawesome/free-solid-svg-icons/faShare';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { getDisplayStatus } from '../../../../src/domain/job/stopQueries';
import type { Stop } from '../../../../src/domain/job/types';

const SYMBOL_BY_STATUS = {
  pending: null,
  arrived: null,
  done: { icon: faCheck, tone: 'success' },
  failed: { icon: faXmark, tone: 'error' },
  skipped: { icon: faForward, tone: 'neutral' },
  withdrawn: { icon: faShare, tone: 'neutral' },
};

interface StopMarkerProps {
  stop: Stop;
  /** The colour of a stop that shows its number. */
  color: string;
}

export function StopMarker({ stop, color }: StopMarkerProps): ReactElement {
  const symbol = SYMBOL_BY_STATUS[getDisplayStatus(stop)];
  return (
    <Center
      aria-hidden
      flex="none"
      h={26}
      miw={26}
      px="xs"
      bdrs={13}
      fz="xs"
      fw={600}
      c="var(--color-onPrimary)"
      bg={symbol?.tone ?? color}
    >
      {symbol ? <FontAwesomeIcon icon={symbol.icon} /> : stop.seq + 1}
    </Center>
  );
}
