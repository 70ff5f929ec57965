import { FileError } from './FileError';

export const BYTES_PER_MB = 1024 * 1024;

/** The size of one read or write, which bounds the work between two frames. */
export const CHUNK_BYTES = 512 * 1024;

/** A file with random access, such as a `Blob` or a file on the phone. */
export interface ByteSource {
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ProgressOptions {
  /** `fraction` is in 0..1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('operation aborted by its signal');
  }
}

export function assertSizeLimit(sizeBytes: number, limitMb: number): void {
  if (sizeBytes > limitMb * BYTES_PER_MB) {
    throw new FileError({ code: 'too_large', limitMb });
  }
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) =>
      bytes.subarray(offset, offset + length),
  };
}

/** Adapts a `Blob` or a `File`, in a browser or in Node. */
export function createBlobSource(blob: {
  size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}): ByteSource {
  return {
    sizeBytes: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

export function sliceSource(
  source: ByteSource,
  start: number,
  sizeBytes: number,
): ByteSource {
  return {
    sizeBytes,
    readBytes: (offset, length) => source.readBytes(start + offset, length),
  };
}

export async function readAllBytes(
  source: ByteSource,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.sizeBytes);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    throwIfAborted(signal);
    const length = Math.min(CHUNK_BYTES, bytes.length - offset);
    bytes.set(await source.readBytes(offset, length), offset);
  }
  return bytes;
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
