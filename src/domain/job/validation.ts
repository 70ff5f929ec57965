import { z } from 'zod';
import { sanitizeText } from '../text';
import type { WallClockTime } from '../time/types';
import {
  MAX_DWELL_MIN,
  MAX_JOB_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLACE_ADDRESS_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
} from './limits';

const textSchema = z.string().overwrite(sanitizeText);

export const jobNameSchema = textSchema.trim().min(1).max(MAX_JOB_NAME_LENGTH);
export const dwellMinSchema = z.int().min(0).max(MAX_DWELL_MIN);
export const noteSchema = textSchema.max(MAX_NOTE_LENGTH);
export const wallClockTimeSchema = z.iso.time({ precision: -1 });

export const placeSchema = z.object({
  label: textSchema.max(MAX_PLACE_LABEL_LENGTH),
  address: textSchema.max(MAX_PLACE_ADDRESS_LENGTH),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** A window may lack either side. With both, it must end after it starts. */
export function isValidWindow(
  windowStart: WallClockTime | null,
  windowEnd: WallClockTime | null,
): boolean {
  return windowStart === null || windowEnd === null || windowEnd > windowStart;
}
