import * as z from 'zod';

// The messages between the map page and its host, sent as JSON strings.

const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const pinStatusSchema = z.enum([
  'pending',
  'current',
  'done',
  'failed',
  'skipped',
]);

const pinSchema = coordinatesSchema.extend({
  id: z.string(),
  number: z.int().positive(),
  name: z.string(),
  status: pinStatusSchema,
  isLate: z.boolean(),
  /** The formatted estimate. A pin without one has no chip. */
  eta: z.string().nullable(),
});

const legSchema = z.object({
  origin: coordinatesSchema,
  destination: coordinatesSchema,
  /** Encoded with precision 5. Null draws a dashed straight line. */
  polyline: z.string().nullable(),
  phase: z.enum(['planned', 'travelled', 'current', 'later']),
});

const routeSchema = z.object({
  id: z.string(),
  /** `#RRGGBB`. Null selects the theme's primary colour. */
  color: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable(),
  start: coordinatesSchema,
  /** Null unless the route ends at a separate place. */
  end: coordinatesSchema.nullable(),
  pins: z.array(pinSchema),
  legs: z.array(legSchema),
});

const sceneSchema = z.object({
  /** The first scene after `ready` fixes the mode. */
  mode: z.enum(['interactive', 'preview', 'picker']),
  scheme: z.enum(['light', 'dark']),
  /** The heights, in CSS pixels, that the host's own interface covers. */
  insets: z.object({ top: z.number(), bottom: z.number() }),
  /** Null starts on the routes, or else on the bundled region. */
  initialCenter: coordinatesSchema.nullable(),
  labels: z.object({
    estimate: z.string(),
    late: z.string(),
    start: z.string(),
    end: z.string(),
    position: z.string(),
    outsideRegion: z.string(),
    status: z.record(pinStatusSchema, z.string()),
  }),
  routes: z.array(routeSchema),
});

const commandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setScene'), scene: sceneSchema }),
  z.object({
    type: z.literal('setPosition'),
    position: coordinatesSchema.nullable(),
  }),
  z.object({ type: z.literal('fitRoutes') }),
  z.object({ type: z.literal('setCenter'), center: coordinatesSchema }),
]);

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('rendered') }),
  z.object({ type: z.literal('failed') }),
  z.object({
    type: z.literal('pinPress'),
    routeId: z.string(),
    pinId: z.string(),
  }),
  z.object({ type: z.literal('centerChange'), center: coordinatesSchema }),
]);

export type MapPin = z.infer<typeof pinSchema>;
export type MapLeg = z.infer<typeof legSchema>;
export type MapRoute = z.infer<typeof routeSchema>;
export type MapScene = z.infer<typeof sceneSchema>;
/** A message from the host to the page. */
export type MapCommand = z.infer<typeof commandSchema>;
/** A message from the page to the host. */
export type MapEvent = z.infer<typeof eventSchema>;

/** Returns null for anything else, because other scripts also post messages. */
function parseMessage<Message>(
  schema: z.ZodType<Message>,
  data: unknown,
): Message | null {
  try {
    return schema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

export function parseMapCommand(data: unknown): MapCommand | null {
  return parseMessage(commandSchema, data);
}

export function parseMapEvent(data: unknown): MapEvent | null {
  return parseMessage(eventSchema, data);
}
