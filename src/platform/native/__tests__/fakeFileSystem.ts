import { Buffer } from 'buffer';

// A replacement for react-native-fs with the stricter behaviour of its iOS side.

export const DocumentDirectoryPath = '/documents';
export const MainBundlePath = '/Siteround.app';
export const contentByPath = new Map<string, Buffer>();
const directories = new Set<string>();

function getContent(path: string) {
  const content = contentByPath.get(path);
  if (!content) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

function setContent(path: string, content: Buffer) {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: parent of ${path}`);
  }
  contentByPath.set(path, content);
}

export const getFSInfo = jest.fn(async () => ({ freeSpace: 1e9 }));
export const downloadFile = jest.fn();
export const exists = async (path: string) => contentByPath.has(path);
export const mkdir = async (path: string) => directories.add(path);
export const stat = async (path: string) => ({ size: getContent(path).length });

export const appendFile = jest.fn(async (path: string, base64: string) => {
  const existing = contentByPath.get(path) ?? Buffer.alloc(0);
  setContent(path, Buffer.concat([existing, Buffer.from(base64, 'base64')]));
});

export async function read(path: string, length: number, offset: number) {
  return getContent(path).toString(
    'base64',
    offset,
    length ? offset + length : undefined,
  );
}

export async function unlink(path: string) {
  getContent(path);
  contentByPath.delete(path);
}

export async function copyFile(source: string, destination: string) {
  if (contentByPath.has(destination)) {
    throw new Error(`EEXIST: ${destination}`);
  }
  setContent(destination, getContent(source));
}

export async function moveFile(source: string, destination: string) {
  await copyFile(source, destination);
  await unlink(source);
}

export function seedFile(absolutePath: string, text: string) {
  contentByPath.set(absolutePath, Buffer.from(text, 'latin1'));
}

export function readStoredText(fileStorePath: string) {
  return getContent(`/documents/data/${fileStorePath}`).toString('latin1');
}

beforeEach(() => {
  contentByPath.clear();
  directories.clear();
});
