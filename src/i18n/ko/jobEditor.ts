import type { jobEditor as english } from '../en/jobEditor';
import type { KoreanStrings } from '../types';

export const jobEditor: KoreanStrings<typeof english> = {};
