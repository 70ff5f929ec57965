import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { copyFile, moveFile } from 'react-native-fs';
import type { Documents, ExternalDocument } from '../documents';
import { files, writeTemporaryFile } from './files';
import { getAbsolutePath, getFileName, parseFileUri } from './paths';
import { createUrlWatcher } from './urlWatcher';

/** `source` is an absolute path or a `content://` URI. */
function createDocument(
  source: string,
  name: string,
  sizeBytes: number | null,
): ExternalDocument {
  return {
    // Apple's file systems decompose Hangul and accented letters.
    name: name.normalize('NFC'),
    sizeBytes,
    copyToTemporaryFile: () =>
      writeTemporaryFile('', absolutePath => copyFile(source, absolutePath)),
  };
}

/**
 * iOS delivers a copy in the app's Inbox, which nothing else empties. Moving it
 * to TEMPORARY_DIRECTORY also disposes of a file that the app refuses.
 */
async function takeInboxDocument(uri: string): Promise<ExternalDocument> {
  const inboxPath = parseFileUri(uri);
  const name = getFileName(inboxPath);
  try {
    const path = await writeTemporaryFile('', absolutePath =>
      moveFile(inboxPath, absolutePath),
    );
    const sizeBytes = await files.getSizeBytes(path);
    return createDocument(getAbsolutePath(path), name, sizeBytes);
  } catch {
    // `copyToTemporaryFile` then reports the failure, where callers handle it.
    return createDocument(inboxPath, name, null);
  }
}

/**
 * A `content://` URI often ends in an opaque id. The manifest's intent filter
 * accepts job files only, so a name without an extension gets theirs.
 */
function getOpenedDocumentName(uri: string): string {
  const path = decodeURIComponent(uri.split(/[?#]/)[0]);
  const name = getFileName(path.replaceAll(':', '/'));
  return /\.[a-z-]+$/i.test(name) ? name : `${name}.route-job`;
}

async function pickDocument(): Promise<ExternalDocument | null> {
  try {
    // No type filter: providers disagree on the types of CSV and job files.
    const [{ uri, name, size }] = await pick({ mode: 'import' });
    return Platform.OS === 'ios'
      ? await takeInboxDocument(uri)
      : createDocument(uri, name ?? getFileName(uri), size);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createDocuments(): Documents {
  const isIos = Platform.OS === 'ios';
  const watchUris = createUrlWatcher(isIos ? /^file:\/\// : /^content:\/\//);
  return {
    pickDocument,
    watchOpenedDocuments: listener =>
      watchUris(async uri =>
        listener(
          isIos
            ? await takeInboxDocument(uri)
            : createDocument(uri, getOpenedDocumentName(uri), null),
        ),
      ),
  };
}
