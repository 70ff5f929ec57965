import type { archive as english } from '../en/archive';
import type { KoreanStrings } from '../types';

export const archive: KoreanStrings<typeof english> = {};
