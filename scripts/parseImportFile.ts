import { openAsBlob } from 'node:fs';
import { access } from 'node:fs/promises';
import { createBlobSource } from '../src/domain/files/byteSource';
import { FileError } from '../src/domain/files/FileError';
import { getRowText } from '../src/domain/import/cellText';
import { parseStopList, summarizeRows } from '../src/domain/import/stopList';
import { createI18n } from '../src/i18n/createI18n';
import {
  describeFileError,
  describeRowProblem,
} from '../src/i18n/importMessages';

const { t } = createI18n('en');

/** Prints the rows as JSON, and the cause of each invalid row on stderr. */
async function printStopList(filePath: string | undefined): Promise<void> {
  if (!filePath) {
    throw new Error('usage: npm run -s import:parse -- FILE');
  }
  // `openAsBlob` does not name the cause of a failure.
  await access(filePath);
  const rows = await parseStopList(
    createBlobSource(await openAsBlob(filePath)),
  );
  for (const { rowNumber, cells, result } of rows) {
    if (result.kind === 'invalid') {
      const cause = describeRowProblem(t, result.problem);
      console.error(`Row ${rowNumber} (${getRowText(cells)}): ${cause}`);
    }
  }
  console.log(JSON.stringify(summarizeRows(rows), null, 2));
}

printStopList(process.argv[2]).catch((error: Error) => {
  console.error(
    error instanceof FileError ? describeFileError(t, error) : error.message,
  );
  process.exitCode = 1;
});
