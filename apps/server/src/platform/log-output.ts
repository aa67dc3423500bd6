import type { DestinationStream } from 'pino';

/** A write for each line costs a tenth of a search. */
const BATCH_LENGTH = 8192;
const BATCH_EVERY_MS = 250;
const MOST_UNWRITTEN = 1024 * 1024;

let dropped = 0;

/** Lines that this process has lost to a full disk, or to a reader that stalled or went away. */
export function droppedLogLines(): number {
  return dropped;
}

/** Standard output, which loses lines sooner than hold up or end the process. */
export function lossyOutput(): DestinationStream & {
  flush(done?: (error?: Error | null) => void): void;
} {
  const { stdout } = process;
  let [batch, lines] = ['', 0];

  function flush(done?: (error?: Error | null) => void): void {
    const [text, count] = [batch, lines];
    [batch, lines] = ['', 0];
    const settle = (error?: Error | null): void => {
      if (error) dropped += count;
      done?.(error);
    };
    if (stdout.writableLength > MOST_UNWRITTEN) settle(new Error('The log is not being read'));
    else stdout.write(text, settle);
  }

  const flushAny = (): void => void (lines > 0 && flush());
  // Each write hears of its own failure. Unheard, this event would end the process.
  stdout.on('error', () => undefined);
  setInterval(flushAny, BATCH_EVERY_MS).unref();
  process.on('exit', flushAny);
  return {
    flush,
    write(line) {
      batch += line;
      lines++;
      if (batch.length >= BATCH_LENGTH) flush();
    },
  };
}
