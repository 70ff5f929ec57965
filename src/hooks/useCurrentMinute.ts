import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useMemo, useState } from 'react';
import { useAppStateListener } from './useAppStateListener';

const POLL_INTERVAL_MS = 5000;

function getMinuteTimestamp(): number {
  return startOfMinute(Date.now()).getTime();
}

/** Returns the current time, and renders again when the minute changes. */
export function useCurrentMinute(): Date {
  const [timestamp, setTimestamp] = useState(getMinuteTimestamp);

  useAppStateListener('active', () => setTimestamp(getMinuteTimestamp()));
  useEffect(() => {
    const timer = setInterval(
      () => setTimestamp(getMinuteTimestamp()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return useMemo(() => new Date(timestamp), [timestamp]);
}
