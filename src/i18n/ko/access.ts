import type { access as english } from '../en/access';
import type { KoreanStrings } from '../types';

export const access: KoreanStrings<typeof english> = {};
