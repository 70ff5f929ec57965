import { z } from 'zod';
import {
  dwellMinSchema,
  jobNameSchema,
  placeSchema,
  wallClockTimeSchema,
} from '../../../../../src/domain/job/validation';

export const MAX_DISPATCH_ROW_COUNT = 2000;
export const MAX_DISPATCH_MEMBER_COUNT = 200;

export const dispatchSettingsSchema = z
  .object({
    name: jobNameSchema,
    date: z.iso.date(),
    memberIds: z.array(z.string()).min(1).max(MAX_DISPATCH_MEMBER_COUNT),
    start: placeSchema.nullable().pipe(placeSchema),
    returnsToStart: z.boolean(),
    departureTime: wallClockTimeSchema,
    latestFinishTime: wallClockTimeSchema,
    defaultDwellMin: dwellMinSchema,
  })
  .refine(settings => settings.latestFinishTime > settings.departureTime, {
    path: ['latestFinishTime'],
  });

export type DispatchSettingsInput = z.input<typeof dispatchSettingsSchema>;
export type DispatchSettings = z.output<typeof dispatchSettingsSchema>;
