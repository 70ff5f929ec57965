import type { TFunction } from 'i18next';
import { FileError } from '../domain/files/FileError';
import { getRowText } from '../domain/import/cellText';
import type { ClassifiedRow } from '../domain/import/preview/types';
import type { RowProblem, RowResult, StopField } from '../domain/import/types';
import { encodeCsv } from '../domain/import/writeCsv';

/** Returns why a stop list or a job file could not be read. */
export function describeFileError(t: TFunction, error: unknown): string {
  return error instanceof FileError
    ? t(`stopImport.fileErrors.${error.problem.code}`, error.problem)
    : t('stopImport.unreadableFile');
}

export function describeRowProblem(t: TFunction, problem: RowProblem): string {
  return t(`stopImport.rowProblems.${problem.code}`, {
    ...problem,
    field: t(`stopImport.fields.${problem.field}`),
  });
}

/** Returns the error to show beside `field` in a row editor. */
export function describeDraftError(
  t: TFunction,
  result: RowResult,
  field: StopField,
): string | undefined {
  if (result.kind === 'invalid' && result.problem.field === field) {
    return describeRowProblem(t, result.problem);
  }
  return result.kind === 'skipped' && field === 'address'
    ? t('stopImport.editor.addressRequired')
    : undefined;
}

/** Returns the address of an `ok` row, or else the cause and the row's text. */
export function describeRow(t: TFunction, classified: ClassifiedRow): string {
  const { draft, cells } = classified.row;
  switch (classified.status) {
    case 'ok':
      return classified.place.address;
    case 'ambiguous':
    case 'failed': {
      const { reason } = classified.lookup;
      const code = reason?.code ?? 'not_found';
      const address =
        code === 'far_from_start'
          ? `${draft.lat}, ${draft.lng}`
          : draft.address;
      return t(`stopImport.lookupReasons.${code}`, { ...reason, address });
    }
    case 'invalid':
      return `${describeRowProblem(t, classified.problem)} · ${getRowText(cells)}`;
    default: {
      const key =
        classified.status === 'skipped' ? classified.reason : classified.status;
      const text = draft.address || getRowText(cells);
      return `${t(`stopImport.rowStatuses.${key}`)} · ${text}`;
    }
  }
}

/** Returns a CSV file with the standard columns and one example row. */
export function createTemplateCsv(t: TFunction): Uint8Array {
  const columns = [
    ['address', t('stopImport.template.address')],
    ['name', t('stopImport.template.name')],
    ['dwell', '15'],
    ['windowStart', '09:00'],
    ['windowEnd', '11:30'],
    ['note', t('stopImport.template.note')],
  ] as const;
  return encodeCsv([
    columns.map(([field]) => t(`stopImport.fields.${field}`)),
    columns.map(([, example]) => example),
  ]);
}
