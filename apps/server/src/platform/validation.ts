import type { z } from 'zod';
import { invalidInput } from './refusal';

/** Parses what a caller sent, or refuses it naming the first field at fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  part: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issue = result.error.issues[0] as z.core.$ZodIssue;
  const problem =
    issue.message.startsWith('must') || issue.message.startsWith('is ')
      ? issue.message
      : `is not valid (${issue.message})`;
  const limit: unknown =
    issue.code === 'custom'
      ? issue.params?.limit
      : issue.code === 'too_big'
        ? issue.maximum
        : undefined;
  throw invalidInput(
    issue.path.join('.') || part,
    problem,
    typeof limit === 'number' ? { limit } : {},
  );
}
