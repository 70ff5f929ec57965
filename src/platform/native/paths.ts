import { DocumentDirectoryPath, mkdir } from 'react-native-fs';
import { createId } from '../../domain/createId';
import { TEMPORARY_DIRECTORY } from '../files';

/** Android's res/xml/shared_file_paths.xml names the same directory. */
const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;
const FILE_URI_PREFIX = 'file://';

export function getAbsolutePath(path: string): string {
  if (path.split('/').includes('..')) {
    throw new Error('path must not contain a ".." segment');
  }
  return `${DATA_DIRECTORY}/${path}`;
}

export function formatFileUri(absolutePath: string): string {
  const segments = absolutePath.split('/').map(encodeURIComponent);
  return FILE_URI_PREFIX + segments.join('/');
}

/** Returns the absolute path that a `file://` URI names. */
export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function createTemporaryPath(suffix = ''): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}${suffix}`;
}

export function createParentDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}
