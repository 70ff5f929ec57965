import type { places as english } from '../en/places';
import type { KoreanStrings } from '../types';

export const places: KoreanStrings<typeof english> = {};
