import { formatWithMask } from 'react-native-mask-input';
import { z } from 'zod';

export const MAX_DEVICE_NAME_LENGTH = 60;

const CODE_GROUP_MASK = Array<RegExp>(4).fill(/[A-Z2-9]/i);
export const CODE_MASK = [...CODE_GROUP_MASK, '-', ...CODE_GROUP_MASK];

export const linkFormSchema = z.object({
  code: z.string().length(8),
  deviceName: z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH),
});

export type LinkFormValues = z.infer<typeof linkFormSchema>;

/** Returns the first eight code characters of `text`, in upper case. */
export function normalizeLinkCode(text: string): string {
  return formatWithMask({ text, mask: CODE_MASK }).unmasked.toUpperCase();
}
