/** Why a stop list or a job file is refused, with the message's parameters. */
type FileProblem =
  | { code: 'too_large' | 'too_large_uncompressed'; limitMb: number }
  | {
      code: 'too_many_entries' | 'too_many_rows' | 'too_many_columns';
      limit: number;
    }
  | { code: 'entry_too_large'; name: string; limitMb: number }
  | { code: 'unsafe_entry_name' | 'missing_entry'; name: string }
  | { code: 'unclosed_quote'; rowNumber: number; text: string }
  | { code: 'unsupported_version'; version: number }
  | { code: 'invalid_job'; path: string }
  | {
      code:
        | 'damaged'
        | 'password_protected'
        | 'unsupported_workbook'
        | 'unsupported_encoding'
        | 'no_rows'
        | 'no_address_column'
        | 'invalid_json';
    };

export class FileError extends Error {
  name = 'FileError';

  // The message omits the parameters, which can hold an address.
  constructor(readonly problem: FileProblem) {
    super(`file refused with code ${problem.code}`);
  }
}
