import type { stop as english } from '../en/stop';
import type { KoreanStrings } from '../types';

export const stop: KoreanStrings<typeof english> = {};
