import type { z } from 'zod';

/** Stored text as a value; undefined if it is absent, damaged or of an older shape. */
export function parseStored<T>(text: string | null, schema: z.ZodType<T>): T | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
