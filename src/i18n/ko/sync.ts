import type { sync as english } from '../en/sync';
import type { KoreanStrings } from '../types';

export const sync: KoreanStrings<typeof english> = {};
