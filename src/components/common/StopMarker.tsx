import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faShare } from '@fortawesome/free-solid-svg-icons/faShare';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDisplayStatus } from '../../domain/job/stopQueries';
import type { Stop } from '../../domain/job/types';
import { useColors } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { Icon, Text } from '../ui';

export const STOP_MARKER_SIZE = 26;
/** A larger number would stretch the circle. */
const MAX_NUMBER_SCALE = 1.5;

const SYMBOL_BY_STATUS = {
  pending: null,
  arrived: null,
  done: { icon: faCheck, color: 'success' },
  failed: { icon: faXmark, color: 'error' },
  skipped: { icon: faForward, color: 'onSurfaceVariant' },
  withdrawn: { icon: faShare, color: 'onSurfaceVariant' },
} as const;

interface StopMarkerProps {
  stop: Stop;
  isLate?: boolean;
}

/** The stop's number, or the symbol of its final status. */
export function StopMarker({ stop, isLate }: StopMarkerProps): ReactElement {
  const symbol = SYMBOL_BY_STATUS[getDisplayStatus(stop)];
  const numberColor = isLate ? 'error' : 'primary';
  const backgroundColor = useColors()[symbol?.color ?? numberColor];
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor }]}>
      {symbol ? (
        <Icon icon={symbol.icon} size={12} color="onPrimary" />
      ) : (
        <Text
          variant="labelStrong"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_NUMBER_SCALE}
        >
          {stop.seq + 1}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: STOP_MARKER_SIZE,
    minHeight: STOP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.full,
  },
});
