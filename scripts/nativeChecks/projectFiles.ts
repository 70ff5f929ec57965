import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => path.join(directory, relativePath));
}

/** Adds `filePath` to the error that `parse` throws. */
export function parseFile<Result>(
  filePath: string,
  parse: (text: string) => Result,
): Result {
  const text = readFileSync(filePath, 'utf8');
  try {
    return parse(text);
  } catch (error) {
    throw new Error(`${filePath} does not parse: ${error}`);
  }
}

export function readXmlElements(filePath: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parseFile(filePath, text => [
    ...parser.parseFromString(text, 'text/xml').getElementsByTagName('*'),
  ]);
}

/** Returns the first capture group of each match of `pattern` in a file. */
export function findMatches(filePath: string, pattern: RegExp): string[] {
  const matches = readFileSync(filePath, 'utf8').matchAll(pattern);
  return Array.from(matches, match => match[1]);
}

/** Returns a problem for each of the `names` in `filePath` that is missing. */
export function checkReferences(
  filePath: string,
  names: string[],
  isPresent: (name: string) => boolean,
): string[] {
  return names
    .filter(name => !isPresent(name))
    .map(name => `${filePath} names ${name}, which is missing`);
}

export function createExistenceCheck(
  directory: string,
): (name: string) => boolean {
  return name => existsSync(path.join(directory, name));
}
