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
export function lossyOutput(): DestinationStream {
  const { stdout } = process;
  let [batch, lines] = ['', 0];

  function flush(): void {
    const [text, count] = [batch, lines];
    if (count === 0) return;
    [batch, lines] = ['', 0];
    if (stdout.writableLength > MOST_UNWRITTEN) dropped += count;
    else stdout.write(text, (error) => (dropped += error ? count : 0));
  }

  // Each write hears of its own failure. Unheard, this event would end the process.
  stdout.on('error', () => undefined);
  setInterval(flush, BATCH_EVERY_MS).unref();
  process.on('exit', flush);
  return {
    write(line) {
      batch += line;
      lines++;
      if (batch.length >= BATCH_LENGTH) flush();
    },
  };
}
