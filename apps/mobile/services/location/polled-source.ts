import { durations } from '@water/core';
import type { PositionSource, Watcher } from './source';

/** A source that is asked at once, and then at the pace of pings. */
export function polledSource(poll: (watcher: Watcher) => void): PositionSource {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    async start(watcher) {
      timer = setInterval(() => poll(watcher), durations.ping);
      poll(watcher);
      return undefined;
    },
    stop: async () => clearInterval(timer),
  };
}
