import type { onboarding as english } from '../en/onboarding';
import type { KoreanStrings } from '../types';

export const onboarding: KoreanStrings<typeof english> = {};
