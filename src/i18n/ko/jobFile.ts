import type { jobFile as english } from '../en/jobFile';
import type { KoreanStrings } from '../types';

export const jobFile: KoreanStrings<typeof english> = {};
