import type { FileStore } from '../src/platform/files';

export interface MemoryFileStore extends FileStore {
  bytesByPath: Map<string, Uint8Array>;
}

export function createMemoryFileStore(): MemoryFileStore {
  const bytesByPath = new Map<string, Uint8Array>();

  function getBytes(path: string): Uint8Array {
    const bytes = bytesByPath.get(path);
    if (!bytes) {
      throw new Error(`file ${path} does not exist`);
    }
    return bytes;
  }

  return {
    bytesByPath,
    getUri: path => `file:///data/${path}`,
    hasFile: async path => bytesByPath.has(path),
    getSizeBytes: async path => getBytes(path).length,
    readBytes: async (path, offset, length) =>
      getBytes(path).slice(offset, offset + length),

    async appendBytes(path, bytes) {
      const existing = bytesByPath.get(path) ?? new Uint8Array();
      const combined = new Uint8Array(existing.length + bytes.length);
      combined.set(existing);
      combined.set(bytes, existing.length);
      bytesByPath.set(path, combined);
    },

    async moveFile(sourcePath, destinationPath) {
      bytesByPath.set(destinationPath, getBytes(sourcePath));
      bytesByPath.delete(sourcePath);
    },

    async deletePath(path) {
      for (const storedPath of bytesByPath.keys()) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) {
          bytesByPath.delete(storedPath);
        }
      }
    },
  };
}
