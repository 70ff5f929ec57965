import { createId } from '../../src/domain/createId';
import { type FileStore, TEMPORARY_DIRECTORY } from '../../src/platform/files';

/** Returns the path of a new file in TEMPORARY_DIRECTORY. */
export async function writeTemporaryFile(
  files: FileStore,
  content: Blob,
): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await files.appendBytes(path, new Uint8Array(await content.arrayBuffer()));
  return path;
}
