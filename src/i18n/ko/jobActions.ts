import type { jobActions as english } from '../en/jobActions';
import type { KoreanStrings } from '../types';

export const jobActions: KoreanStrings<typeof english> = {};
