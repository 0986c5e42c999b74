type EditLimit = 'elementCount' | 'elementLength';

/** Thrown by an edit that would grow the script past a limit. The document is left unchanged. */
export class EditLimitError extends Error {
  override readonly name = 'EditLimitError';
  readonly limit: EditLimit;
  readonly maximum: number;

  constructor(limit: EditLimit, maximum: number) {
    super(`${limit} would exceed the maximum of ${maximum}`);
    this.limit = limit;
    this.maximum = maximum;
  }
}
