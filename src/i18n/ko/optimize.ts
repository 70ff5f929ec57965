import type { optimize as english } from '../en/optimize';
import type { KoreanStrings } from '../types';

export const optimize: KoreanStrings<typeof english> = {};
