import type { RefusalBody } from '@water/core';
import { HttpError } from 'react-admin';
import { inWords } from '../parts/format';

export const UNREACHABLE = 'The server cannot be reached';

/** react-admin shows `errors` beside the inputs that they name. */
type Details = Pick<Partial<RefusalBody>, 'code' | 'conflicts'> & {
  errors?: Record<string, string>;
};
export type Refused = Omit<HttpError, 'body'> & { body?: Details | null };

const fieldNames: Partial<Record<string, string>> = {
  q: 'The search',
  receipt: 'The search',
  to: '“To”',
  lat: 'Latitude',
  lon: 'Longitude',
};

/** The server's messages name fields as the API does. */
function reword({ code, message = UNREACHABLE, field, missing }: Partial<RefusalBody>): string {
  if (missing) return `The owner must first give: ${missing.map(inWords).join(', ')}`;
  if (code !== 'invalid_input' || !field) return message;
  return message.replace(field, fieldNames[field] ?? inWords(field));
}

export async function refusalOf(response: Response): Promise<HttpError> {
  // A proxy answers for a server that is down with a page of its own.
  const body = (await response.json().catch(() => ({}))) as Partial<RefusalBody>;
  if (body.field === 'id') return new HttpError('This link is incomplete', 404);
  const message = reword(body);
  const errors = body.field ? { [body.field]: message } : undefined;
  return new HttpError(message, response.status, {
    errors,
    code: body.code,
    conflicts: body.conflicts,
  });
}
