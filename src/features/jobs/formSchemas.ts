import { z } from 'zod';
import { parseDwellText } from '../../components/common/DwellField';
import { END_MODES } from '../../domain/job/types';
import {
  dwellMinSchema,
  isValidWindow,
  jobNameSchema,
  placeSchema,
  wallClockTimeSchema,
} from '../../domain/job/validation';

export const jobFormSchema = z.object({
  name: jobNameSchema,
  date: z.iso.date(),
  departureTime: wallClockTimeSchema,
  endpoints: z.object({
    start: placeSchema.nullable().pipe(placeSchema),
    endMode: z.enum(END_MODES),
    end: placeSchema.nullable(),
  }),
  defaultDwellMin: z.string().transform(parseDwellText).pipe(dwellMinSchema),
});

export type JobFormInput = z.input<typeof jobFormSchema>;
export type JobFormOutput = z.output<typeof jobFormSchema>;
export type Endpoints = JobFormInput['endpoints'];

export const copyFormSchema = jobFormSchema.pick({ name: true, date: true });
export type CopyFormValues = z.infer<typeof copyFormSchema>;

export const stopFormSchema = z.object({
  label: z.string().trim().min(1).pipe(placeSchema.shape.label),
  location: placeSchema.omit({ label: true }),
  window: z
    .object({
      windowStart: wallClockTimeSchema.nullable(),
      windowEnd: wallClockTimeSchema.nullable(),
    })
    .refine(({ windowStart, windowEnd }) =>
      isValidWindow(windowStart, windowEnd),
    ),
});

export type StopFormValues = z.infer<typeof stopFormSchema>;
