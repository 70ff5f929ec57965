import { LinearTransition } from 'react-native-reanimated';
import { transitionDurationMs } from './tokens';

/** Moves a row to its new position. Reanimated skips it under reduced motion. */
export const rowTransition = LinearTransition.duration(transitionDurationMs);
