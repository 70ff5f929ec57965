import type { Unsubscribe } from './subscription';

/** A file outside the app, whose size can be checked before it is copied. */
export interface ExternalDocument {
  name: string;
  /** Null when the document's provider does not report a size. */
  sizeBytes: number | null;
  /** Copies the file into TEMPORARY_DIRECTORY and returns its path. */
  copyToTemporaryFile(): Promise<string>;
}

export interface Documents {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<ExternalDocument | null>;
  /** Reports files that other apps open in this one, including at launch. */
  watchOpenedDocuments(
    listener: (openedDocument: ExternalDocument) => void,
  ): Unsubscribe;
}

export interface ShareSheet {
  /** The receiving app sees the last segment of `path` as the file name. */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'>;
}
