import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** A write for each line costs a tenth of a search. `flush` sends a line that must not wait. */
function outputInBatches(): DestinationStream {
  // Were writes asynchronous, `flush` could call back after one that began before the line came.
  const output = pino.destination({ sync: true, minLength: 8192, periodicFlush: 250 });
  process.on('exit', () => output.flushSync());
  return output;
}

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
export function createLog(
  level: string,
  destination: DestinationStream = outputInBatches(),
): Logger {
  return pino(
    { level, base: { pid: process.pid }, serializers: { err: describeError } },
    destination,
  );
}
