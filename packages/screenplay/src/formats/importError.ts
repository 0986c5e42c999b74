export type ImportErrorCode =
  /** The extension is not .fdx, .fountain or .lantern. */
  | 'unsupportedFormat'
  /** `limit` is in megabytes. */
  | 'fileTooLarge'
  /** The bytes are not UTF-8. */
  | 'invalidEncoding'
  | 'emptyFile'
  /** The XML is damaged or cut short at `line`. */
  | 'malformedXml'
  /** The XML is valid but is not a Final Draft script. */
  | 'notFinalDraft'
  | 'malformedLantern'
  /** A newer version of the app wrote the .lantern file. */
  | 'newerVersion'
  /** `limit` is a number of elements. */
  | 'tooManyElements'
  /** `limit` is a number of characters. */
  | 'elementTooLong';

export interface ImportErrorParameters {
  limit?: number;
  line?: number;
}

/** A file that cannot be imported. The app translates `code`; `message` is for logs and shells. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly parameters: ImportErrorParameters;

  constructor(code: ImportErrorCode, message: string, parameters: ImportErrorParameters = {}) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
    this.parameters = parameters;
  }
}
