import { z } from 'zod';
import { END_MODES } from '../../src/domain/job/types';
import { wallClockTimeSchema } from '../../src/domain/job/validation';
import { SAMPLE_PHOTO_NAMES } from './samplePhotos';

const linkCodeSeedSchema = z.object({
  code: z.string(),
  /** The terminal and the panel list only the codes that have a purpose. */
  purpose: z.string().optional(),
  isExpired: z.boolean().default(false),
});

const memberSeedSchema = z.object({
  name: z.string(),
  role: z.enum(['member', 'admin']),
  email: z.string(),
  password: z.string().optional(),
  linkCode: linkCodeSeedSchema.optional(),
});

export const companySeedSchema = z.object({
  id: z.guid(),
  name: z.string(),
  seatsAllowed: z.int(),
  contractState: z.enum(['active', 'grace', 'expired', 'suspended']),
  members: z.array(memberSeedSchema),
});

const stopSeedSchema = z.strictObject({
  /** A key of `places`. */
  place: z.string(),
  /** Whether the stop's planned arrival is inside its window or after it. */
  window: z.enum(['onTime', 'late']).optional(),
  dwellMin: z.int().optional(),
  planNote: z.string().optional(),
  // The remaining fields apply once the visit has ended.
  status: z.enum(['done', 'failed']).default('done'),
  visitNote: z.string().optional(),
  media: z.array(z.enum([...SAMPLE_PHOTO_NAMES, 'voiceNote'])).default([]),
});

const jobSeedSchema = z.strictObject({
  name: z.string(),
  /** Both offsets are relative to the time of seeding. */
  departure: z.union([
    z.strictObject({ dayOffset: z.int(), time: wallClockTimeSchema }),
    z.strictObject({ minuteOffset: z.int() }),
  ]),
  /** A started or archived job holds the visits that are scheduled before now. */
  stage: z.enum(['draft', 'planned', 'started', 'archived']),
  sharedFrom: z.string().nullable().default(null),
  endMode: z.enum(END_MODES).exclude(['place']).default('start'),
  stops: z.array(stopSeedSchema),
});

const deviceSeedSchema = z.strictObject({
  linkCode: z.string(),
  deviceName: z.string(),
  jobs: z.array(jobSeedSchema),
});

export const demoSchema = z.strictObject({
  company: companySeedSchema,
  linkErrorCompanies: z.array(companySeedSchema),
  /** The street address, latitude and longitude by label. */
  places: z.record(z.string(), z.tuple([z.string(), z.number(), z.number()])),
  week: z.array(deviceSeedSchema),
});

export type CompanySeed = z.infer<typeof companySeedSchema>;
export type MemberSeed = z.infer<typeof memberSeedSchema>;
export type DeviceSeed = z.infer<typeof deviceSeedSchema>;
export type JobSeed = z.infer<typeof jobSeedSchema>;
export type StopSeed = z.infer<typeof stopSeedSchema>;
export type SampleName = StopSeed['media'][number];
