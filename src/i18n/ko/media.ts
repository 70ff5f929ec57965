import type { media as english } from '../en/media';
import type { KoreanStrings } from '../types';

export const media: KoreanStrings<typeof english> = {};
