import type { navigationApps as english } from '../en/navigationApps';
import type { KoreanStrings } from '../types';

export const navigationApps: KoreanStrings<typeof english> = {};
