import type { route as english } from '../en/route';
import type { KoreanStrings } from '../types';

export const route: KoreanStrings<typeof english> = {};
