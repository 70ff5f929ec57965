import type { stopImport as english } from '../en/stopImport';
import type { KoreanStrings } from '../types';

export const stopImport: KoreanStrings<typeof english> = {};
