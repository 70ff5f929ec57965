import type { conflict as english } from '../en/conflict';
import type { KoreanStrings } from '../types';

export const conflict: KoreanStrings<typeof english> = {};
