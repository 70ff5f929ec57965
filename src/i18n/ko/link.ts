import type { link as english } from '../en/link';
import type { KoreanStrings } from '../types';

export const link: KoreanStrings<typeof english> = {};
