import { type DestinationStream, type Logger, pino } from 'pino';
import { lossyOutput } from './log-output';

export type { Logger };

/** An error's message can quote a query's values, so only its kind, codes and stack frames are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, routine } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    code,
    constraint,
    routine,
    frames: error.stack
      ?.slice(error.stack.indexOf(error.message) + error.message.length)
      .match(/(?<=^ {4}at ).*/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Logs hold ids only. Give every line a fixed message: pino would otherwise use the error's. */
export function createLog(level: string, destination: DestinationStream = lossyOutput()): Logger {
  return pino(
    { level, base: { pid: process.pid }, serializers: { err: describeError } },
    destination,
  );
}
