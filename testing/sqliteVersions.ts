import { createAndroid7Database } from './android7Database';
import { createFakePlatform, type FakePlatform } from './createFakePlatform';

export async function createAndroid7Platform(): Promise<FakePlatform> {
  const platform = await createFakePlatform();
  return { ...platform, database: createAndroid7Database() };
}

/** A `describe.each` table that runs a suite on both ends of the supported range. */
export const SQLITE_VERSIONS = [
  ['current SQLite', createFakePlatform],
  ['the SQLite of Android 7', createAndroid7Platform],
] as const;
