import { z } from 'zod';
import { MAX_ZIP_ENTRY_COUNT } from '../files/openZip';
import { DEFAULT_DEPARTURE_TIME } from '../job/factories';
import {
  MAX_CLIP_DURATION_S,
  MAX_ENTRIES_PER_STOP,
  MAX_STOPS_PER_JOB,
} from '../job/limits';
import {
  ACTIVE_JOB_STATES,
  END_MODES,
  MEDIA_KINDS,
  STATUS_REASONS,
  STOP_STATUSES,
} from '../job/types';
import {
  dwellMinSchema,
  isValidWindow,
  jobNameSchema,
  noteSchema,
  placeSchema,
  wallClockTimeSchema,
} from '../job/validation';

const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString());
const optionalInstantSchema = instantSchema.nullable().default(null);
const optionalTimeSchema = wallClockTimeSchema.nullable().default(null);
const legAmountSchema = z.int32().min(0);
const polylineSchema = z
  .string()
  .regex(/^[?-~]*$/)
  .nullable()
  .default(null);

const jobSchema = z
  .object({
    name: jobNameSchema,
    date: z.iso.date(),
    departureTime: wallClockTimeSchema.default(DEFAULT_DEPARTURE_TIME),
    start: placeSchema,
    endMode: z.enum(END_MODES).optional(),
    end: placeSchema.nullable().default(null),
    endLeg: z
      .object({
        travelDurationS: legAmountSchema,
        travelDistanceM: legAmountSchema,
        legPolyline: polylineSchema,
      })
      .nullable()
      .default(null),
    defaultDwellMin: dwellMinSchema,
    manualOrder: z.boolean().default(false),
    state: z.enum([...ACTIVE_JOB_STATES, 'archived']).default('draft'),
    stateBeforeArchive: z.enum(ACTIVE_JOB_STATES).nullable().default(null),
  })
  .refine(
    ({ endMode, end }) => !endMode || (endMode === 'place') === (end !== null),
    { path: ['end'] },
  );

const stopSchema = z
  .object({
    id: z.string(),
    place: placeSchema,
    seq: z.int(),
    windowStart: optionalTimeSchema,
    windowEnd: optionalTimeSchema,
    status: z.enum(STOP_STATUSES).default('pending'),
    statusAt: optionalInstantSchema,
    statusReason: z.enum(STATUS_REASONS).nullable().default(null),
    arrivedAt: instantSchema.nullish(),
    withdrawnAt: optionalInstantSchema,
    travelDurationS: legAmountSchema.nullable().default(null),
    travelDistanceM: legAmountSchema.nullable().default(null),
    legPolyline: polylineSchema,
  })
  .refine(stop => isValidWindow(stop.windowStart, stop.windowEnd), {
    path: ['windowEnd'],
  });

const entrySchema = z.object({
  stopId: z.string(),
  dwellMin: dwellMinSchema,
  note: noteSchema,
  createdAt: instantSchema.optional(),
});

const mediaSchema = z.object({
  stopId: z.string(),
  kind: z.enum(MEDIA_KINDS),
  localUri: z.string(),
  durationS: z.int().min(0).max(MAX_CLIP_DURATION_S).nullable().default(null),
  createdAt: instantSchema.optional(),
});

export const versionSchema = z.object({ schemaVersion: z.int() });

/** The part of job.json that an import reads. Other fields are ignored. */
export const manifestSchema = z.object({
  job: jobSchema,
  stops: z.array(stopSchema).max(MAX_STOPS_PER_JOB),
  entries: z
    .array(entrySchema)
    .max(MAX_STOPS_PER_JOB * MAX_ENTRIES_PER_STOP)
    .default([]),
  media: z.array(mediaSchema).max(MAX_ZIP_ENTRY_COUNT).default([]),
});

export type Manifest = z.output<typeof manifestSchema>;
