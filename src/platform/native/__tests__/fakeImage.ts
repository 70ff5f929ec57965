import { seedFile } from './fakeFileSystem';

/** A nitro-image whose saved file holds its format and size as text. */
export function createFakeImage(width: number, height: number) {
  return {
    width,
    height,
    dispose: jest.fn(),
    resizeAsync: async (newWidth: number, newHeight: number) => ({
      dispose: jest.fn(),
      saveToFileAsync: async (path: string, format: string) =>
        seedFile(path, `${format} ${newWidth}x${newHeight}`),
    }),
  };
}
