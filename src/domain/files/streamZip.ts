import type JSZip from 'jszip';
import { CHUNK_BYTES, concatenateBytes } from './byteSource';

/** Generates `zip` piece by piece, pausing while `writeBytes` is running. */
export async function streamZip(
  zip: JSZip,
  writeBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  // Media is already compressed, and DEFLATE is very slow on Hermes.
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'STORE',
  });
  const chunks: Uint8Array[] = [];
  let bufferedBytes = 0;
  let isFinished = false;
  let pendingRead: { resolve(): void; reject(error: Error): void };

  stream.on('data', chunk => {
    chunks.push(chunk);
    bufferedBytes += chunk.length;
    if (bufferedBytes >= CHUNK_BYTES) {
      stream.pause();
      pendingRead.resolve();
    }
  });
  stream.on('error', error => pendingRead.reject(error));
  stream.on('end', () => {
    isFinished = true;
    pendingRead.resolve();
  });

  while (!isFinished || chunks.length > 0) {
    if (!isFinished) {
      await new Promise<void>((resolve, reject) => {
        pendingRead = { resolve, reject };
        stream.resume();
      });
    }
    bufferedBytes = 0;
    await writeBytes(concatenateBytes(chunks.splice(0)));
  }
}
