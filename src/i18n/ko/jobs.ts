import type { jobs as english } from '../en/jobs';
import type { KoreanStrings } from '../types';

export const jobs: KoreanStrings<typeof english> = {};
