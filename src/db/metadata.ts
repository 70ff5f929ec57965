import type { Company, Member } from '../domain/company/types';
import { createId } from '../domain/createId';
import type { IsoInstant } from '../domain/time/types';
import type { Database, SqlStatement } from '../platform/database';
import { buildValueWrite, selectValue } from './keyValueRows';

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
  return JSON.parse((await selectValue(database, 'metadata', key)) ?? 'null');
}

export function buildMetadataWrite<Key extends keyof Metadata>(
  key: Key,
  value: Metadata[Key] | null,
): SqlStatement {
  const json = value === null ? null : JSON.stringify(value);
  return buildValueWrite('metadata', key, json);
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
