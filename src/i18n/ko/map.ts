import type { map as english } from '../en/map';
import type { KoreanStrings } from '../types';

export const map: KoreanStrings<typeof english> = {};
