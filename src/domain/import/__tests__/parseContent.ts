import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createMemorySource } from '../../files/byteSource';
import { parseStopList, summarizeRows } from '../stopList';

export function readFixture(name) {
  return readFileSync(path.join(__dirname, 'fixtures', name));
}

/** `content` is text or bytes. */
export async function parseContent(content) {
  return summarizeRows(
    await parseStopList(createMemorySource(Buffer.from(content))),
  );
}

export async function parseFirstStop(content) {
  return (await parseContent(content)).rows[0];
}

export async function getRefusal(content) {
  return (await parseContent(content).catch(error => error)).problem;
}
