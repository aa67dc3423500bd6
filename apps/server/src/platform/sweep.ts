import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SQL } from 'drizzle-orm';
import type { Services } from './services';

/** A longer rest would not spare requests more, and would slow a backlog of slow rows threefold. */
const LONGEST_REST_MS = 15;

/** Make one with `eachDueRow`, `eachDueRowUnlocked` or `expireRows`. */
export interface Job {
  name: string;
  /** The pause between looks when nothing is due, in milliseconds. */
  every: number;
  /** Does one small step of what is due, and returns how many rows it took. Called until that is 0. */
  run(services: Services): Promise<number>;
  /** Two SQL values: since when the oldest due row has waited, and how many due rows are failing. */
  backlog(now: SQL): SQL;
}

/** Runs timed work. Each job has its own loop, so a slow gateway delays no deadline. */
export class Sweep {
  private readonly stopping = new AbortController();
  private readonly turns = new Map<Job, Promise<unknown>>();
  private loops: Promise<void>[] = [];

  constructor(private readonly services: Services) {}

  start(): void {
    const { jobs } = this.services;
    setMaxListeners(jobs.length + 1, this.stopping.signal);
    this.loops = jobs.map((job) => this.repeat(job));
  }

  /** Returns once nothing is due, including work that other work made due. */
  async runDue(): Promise<void> {
    let handled;
    do {
      handled = 0;
      for (const job of this.services.jobs) handled += await this.takeTurn(job, false);
    } while (handled > 0);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  private async repeat(job: Job): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await this.takeTurn(job, true).catch((err: unknown) =>
        this.services.log.error({ err, job: job.name }, 'timed work failed'),
      );
      await sleep(job.every, undefined, { signal }).catch(() => undefined);
    }
  }

  /** Waits for a run already under way, whose locked rows a second run would skip and call done. */
  private takeTurn(job: Job, gently: boolean): Promise<number> {
    const turn = (this.turns.get(job) ?? Promise.resolve()).then(() => this.drain(job, gently));
    this.turns.set(
      job,
      turn.catch(() => undefined),
    );
    return turn;
  }

  private async drain(job: Job, gently: boolean): Promise<number> {
    let total = 0;
    while (!this.stopping.signal.aborted) {
      const began = performance.now();
      const handled = await job.run(this.services);
      if (handled === 0) break;
      total += handled;
      // Resting twice as long as it worked leaves a backlog about a third of the process.
      if (gently) await sleep(Math.min(2 * (performance.now() - began), LONGEST_REST_MS));
    }
    return total;
  }
}
