import type { Company, Member } from '../domain/company/types';
import { createId } from '../domain/createId';
import type { IsoInstant } from '../domain/time/types';
import type { Database, SqlStatement } from '../platform/database';

interface Metadata {
  /** Names this phone as a writer. Unlike its token, it survives relinking. */
  installationId: string;
  linkIdempotencyKey: string;
  member: Member;
  company: Company;
  colleagues: Member[];
  tokenExpiresAt: IsoInstant;
  /** The server epoch to which the stored revisions belong. */
  epoch: number;
  /** Set between the wipe of the rows and the wipe of the files. */
  isFileWipePending: true;
}

export async function selectMetadata<Key extends keyof Metadata>(
  database: Database,
  key: Key,
): Promise<Metadata[Key] | null> {
  const [row] = await database.queryRows<{ value: string }>(
    'SELECT value FROM metadata WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

/** A null `value` deletes the key. */
export function buildMetadataWrite<Key extends keyof Metadata>(
  key: Key,
  value: Metadata[Key] | null,
): SqlStatement {
  return value === null
    ? { sql: 'DELETE FROM metadata WHERE key = ?', params: [key] }
    : {
        sql: 'INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)',
        params: [key, JSON.stringify(value)],
      };
}

export async function getOrCreateId(
  database: Database,
  key: 'installationId' | 'linkIdempotencyKey',
): Promise<string> {
  const storedId = await selectMetadata(database, key);
  if (storedId) {
    return storedId;
  }
  const id = createId();
  await database.executeBatch([buildMetadataWrite(key, id)]);
  return id;
}
