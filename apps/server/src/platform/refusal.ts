import {
  type RefusalBody,
  type RefusalCode,
  type RefusalDetails,
  refusalStatuses,
} from '@water/core';

/** Thrown to answer `{code, message, …}`. Inside a transaction it also undoes the work so far. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.status = refusalStatuses[code];
    this.body = { code, message, ...details };
  }
}

export function invalidInput(
  field: string,
  problem: string,
  details: RefusalDetails = {},
): Refusal {
  return new Refusal('invalid_input', `${field} ${problem}`, { field, ...details });
}

/** The value, or a 404 that names `what` was looked for. */
export function found<T>(value: T | null | undefined, what: string): T {
  if (value === null || value === undefined) throw new Refusal('not_found', `No such ${what}`);
  return value;
}

/** For a row inserted under a client's `draftId`: none means that the id is somebody else's. */
export function drafted<Row>([row]: Row[]): Row {
  if (!row) throw invalidInput('draftId', 'is already in use');
  return row;
}
