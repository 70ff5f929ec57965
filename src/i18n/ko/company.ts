import type { company as english } from '../en/company';
import type { KoreanStrings } from '../types';

export const company: KoreanStrings<typeof english> = {};
