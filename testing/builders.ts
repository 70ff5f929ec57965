import type { Company, Session } from '../src/domain/company/types';
import type { Place } from '../src/domain/geo/types';
import {
  createEntry,
  createJob,
  createMedia,
  createStop,
} from '../src/domain/job/factories';
import type { Job, Media, Stop, StopEntry } from '../src/domain/job/types';

const CREATED_AT = new Date('2027-01-08T06:00:00.000Z');

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    label: 'Kaivokatu 1',
    address: 'Kaivokatu 1, Helsinki',
    lat: 60.171,
    lng: 24.941,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<StopEntry> = {}): StopEntry {
  const fields = { stopId: '', dwellMin: 10, note: '' };
  return { ...createEntry(fields, CREATED_AT), ...overrides };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const kind = overrides.kind ?? 'photo';
  const fields = { stopId: '', kind, durationS: kind === 'voice' ? 24 : null };
  return { ...createMedia(fields, CREATED_AT), ...overrides };
}

/** Sets the `stopId` of the given entries and media. */
export function buildStop(overrides: Partial<Stop> = {}): Stop {
  const stop = { ...createStop('', buildPlace()), ...overrides };
  const defaultDistanceM = stop.travelDurationS === null ? null : 1000;
  return {
    ...stop,
    travelDistanceM: stop.travelDistanceM ?? defaultDistanceM,
    entries: stop.entries.map(entry => ({ ...entry, stopId: stop.id })),
    media: stop.media.map(item => ({ ...item, stopId: stop.id })),
  };
}

/** Returns stops labelled "Stop 1", "Stop 2", ... on a grid in Helsinki. */
function buildNumberedStops(stopCount: number): Stop[] {
  return Array.from({ length: stopCount }, (_, index) =>
    buildStop({
      place: {
        label: `Stop ${index + 1}`,
        address: `Testikatu ${index + 1}, Helsinki`,
        lat: 60.165 + Math.floor(index / 15) * 0.0008,
        lng: 24.937 + (index % 15) * 0.001,
      },
    }),
  );
}

/** Sets the `jobId` and `seq` of the given stops. */
export function buildJob({
  stopCount = 0,
  stops = buildNumberedStops(stopCount),
  ...overrides
}: Partial<Job> & { stopCount?: number } = {}): Job {
  const defaults = {
    name: 'Test job',
    date: '2027-01-08',
    start: buildPlace(),
  };
  const job = createJob({ ...defaults, ...overrides }, CREATED_AT);
  return {
    ...job,
    stops: stops.map((stop, seq) => ({ ...stop, jobId: job.id, seq })),
  };
}

export function buildCompany({
  scope,
  ...overrides
}: Partial<Omit<Company, 'scope'>> & {
  scope?: Partial<Company['scope']>;
} = {}): Company {
  return {
    id: 'company-1',
    name: 'Nordic Facilities',
    contractState: 'active',
    seatsUsed: 8,
    seatsAllowed: 12,
    lastSyncAt: null,
    ...overrides,
    scope: {
      import: true,
      export: true,
      share: true,
      media: true,
      maxStopsPerJob: 200,
      ...scope,
    },
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    companyId: 'company-1',
    memberId: 'member-1',
    role: 'member',
    accessToken: 'test-access-token',
    expiresAt: '2099-01-01T00:00:00.000Z',
    ...overrides,
  };
}
