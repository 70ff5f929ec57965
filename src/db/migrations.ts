import type { Database } from '../platform/database';

/**
 * Element N upgrades schema version N to N + 1. Never change a released
 * element. The SQL must run on SQLite 3.9, which Android 7 ships.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE metadata (
      key TEXT PRIMARY KEY NOT NULL,
      value TEXT NOT NULL
    )`,
    `CREATE TABLE jobs (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      date TEXT NOT NULL,
      departureTime TEXT NOT NULL,
      startJson TEXT NOT NULL,
      endMode TEXT NOT NULL,
      endJson TEXT NOT NULL,
      endLegJson TEXT NOT NULL,
      defaultDwellMin INTEGER NOT NULL,
      manualOrder INTEGER NOT NULL,
      state TEXT NOT NULL,
      stateBeforeArchive TEXT,
      pinnedStopId TEXT,
      shared INTEGER NOT NULL,
      sharedFrom TEXT,
      returnedAt TEXT,
      totalDistanceM INTEGER,
      totalDurationS INTEGER,
      updatedAt TEXT NOT NULL,
      revision INTEGER NOT NULL,
      syncState TEXT NOT NULL,
      needsFetch INTEGER NOT NULL DEFAULT 0,
      isArchived INTEGER NOT NULL,
      stopCount INTEGER NOT NULL,
      doneCount INTEGER NOT NULL,
      searchText TEXT NOT NULL
    )`,
    'CREATE INDEX jobsByDate ON jobs (isArchived, date, departureTime, id)',
    'CREATE INDEX jobsByNeedsFetch ON jobs (needsFetch)',
    `CREATE TABLE stops (
      id TEXT PRIMARY KEY NOT NULL,
      jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
      label TEXT NOT NULL,
      address TEXT NOT NULL,
      lat REAL NOT NULL,
      lng REAL NOT NULL,
      seq INTEGER NOT NULL,
      windowStart TEXT,
      windowEnd TEXT,
      status TEXT NOT NULL,
      statusAt TEXT,
      statusReason TEXT,
      arrivedAt TEXT,
      withdrawnAt TEXT,
      travelDurationS INTEGER,
      travelDistanceM INTEGER,
      legPolyline TEXT,
      searchText TEXT NOT NULL
    )`,
    'CREATE INDEX stopsByJob ON stops (jobId)',
    'CREATE INDEX stopsByPosition ON stops (lat, lng)',
    `CREATE TABLE entries (
      id TEXT PRIMARY KEY NOT NULL,
      stopId TEXT NOT NULL REFERENCES stops (id) ON DELETE CASCADE,
      dwellMin INTEGER NOT NULL,
      note TEXT NOT NULL,
      createdAt TEXT NOT NULL
    )`,
    'CREATE INDEX entriesByStop ON entries (stopId)',
    `CREATE TABLE media (
      id TEXT PRIMARY KEY NOT NULL,
      stopId TEXT NOT NULL REFERENCES stops (id) ON DELETE CASCADE,
      kind TEXT NOT NULL,
      durationS INTEGER,
      createdAt TEXT NOT NULL,
      localUri TEXT NOT NULL,
      remoteKey TEXT,
      uploadState TEXT NOT NULL,
      uploadErrorCode TEXT
    )`,
    'CREATE INDEX mediaByStop ON media (stopId)',
    'CREATE INDEX mediaByUploadState ON media (uploadState)',
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      jobId TEXT NOT NULL,
      op TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      attempts INTEGER NOT NULL,
      nextTryAt TEXT NOT NULL,
      errorCode TEXT,
      payloadBytes INTEGER NOT NULL,
      payload TEXT NOT NULL,
      baselineJson TEXT
    )`,
    'CREATE INDEX outboxByJob ON outbox (jobId)',
    `CREATE TABLE conflicts (
      jobId TEXT PRIMARY KEY NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
      snapshotJson TEXT NOT NULL
    )`,
    `CREATE TABLE conflictStops (
      jobId TEXT NOT NULL REFERENCES conflicts (jobId) ON DELETE CASCADE,
      seq INTEGER NOT NULL,
      stopJson TEXT NOT NULL,
      PRIMARY KEY (jobId, seq)
    )`,
    // stopId has no foreign key, so that Undo restores a stop with its draft.
    `CREATE TABLE drafts (
      stopId TEXT PRIMARY KEY NOT NULL,
      jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
      text TEXT NOT NULL
    )`,
    `CREATE TABLE orphanFiles (
      id TEXT PRIMARY KEY NOT NULL,
      localUri TEXT NOT NULL
    )`,
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.queryRows<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error(
      `schema version must be at most ${MIGRATIONS.length}, got ${version}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index++) {
    const statements = [
      ...MIGRATIONS[index],
      `PRAGMA user_version = ${index + 1}`,
    ];
    await database.executeBatch(statements.map(sql => ({ sql })));
  }
}
