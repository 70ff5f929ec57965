import type { settings as english } from '../en/settings';
import type { KoreanStrings } from '../types';

export const settings: KoreanStrings<typeof english> = {};
