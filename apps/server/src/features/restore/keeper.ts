import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { after, MINUTE, SECOND } from '@water/core';
import { and, eq, gte, sql } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import type { Services, Transact } from '../../platform/services';
import { SetupError } from '../../platform/setup-error';
import { entryAdded } from '../journal/record';
import { journalEntries, journalIdentity, journalPulses } from '../journal/tables';
import { lastOrderNumber } from '../orders/number-series';
import { JournalFolder } from './folder';
import { findLostPulses, recover } from './recover';

const PULSE_EVERY = SECOND;
/** An entry is dated when its transaction begins, by any machine's clock, so it may appear this late. */
const LATEST_ARRIVAL = 10 * MINUTE;

/**
 * Keeps this machine's copy of the journal. The pulse, saved after each commit of it, lets a start
 * see that the database has gone back in time, even when no entry is missing.
 */
export class JournalKeeper {
  private readonly closing = new AbortController();
  private pulsing?: Promise<void>;
  private run = { runId: randomUUID(), count: 0 };
  private copiedUpTo = new Date(0);
  private copied = new Set<string>();

  private constructor(
    private readonly services: Services,
    private readonly folder: JournalFolder,
  ) {}

  /** Returns once a restored database has been put right. */
  static async open(services: Services): Promise<JournalKeeper | undefined> {
    const root = services.config.journalFolder;
    if (!root) return undefined;
    const { id } = only(await services.db.select().from(journalIdentity));
    const keeper = new JournalKeeper(services, await JournalFolder.open(join(root, id)));
    await keeper.refuseIfOriginalRuns();
    await keeper.begin();
    services.bus.subscribe(entryAdded, () => keeper.copy());
    keeper.pulsing = keeper.pulseUntilClosed();
    return keeper;
  }

  /** Holds a reply until its entries are on disk. The change stands even if they cannot be, yet. */
  copyingAfter(transact: Transact): Transact {
    return async (work) => {
      let added = false;
      const result = await transact((tx) =>
        work({
          ...tx,
          publish(topic, data) {
            added ||= topic.name === entryAdded.name;
            tx.publish(topic, data);
          },
        }),
      );
      if (added) await this.copy().catch(this.report);
      return result;
    };
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.pulsing;
  }

  /** Closing brings the last pulse, by which a backup taken a moment ago is seen to be behind. */
  private async pulseUntilClosed(): Promise<void> {
    const { signal } = this.closing;
    for (let isLast = false; !isLast;) {
      await sleep(PULSE_EVERY, undefined, { signal, ref: false }).catch(() => undefined);
      isLast = signal.aborted;
      await this.keep().catch(this.report);
    }
  }

  private readonly report = (err: unknown): void =>
    this.services.log.error({ err }, 'the journal could not be written');

  /** A copy that shared the journal would have its erasures redone in the original. */
  private async refuseIfOriginalRuns(): Promise<void> {
    const lost = await findLostPulses(this.services.db, await this.folder.readPulses());
    if (lost.length === 0) return;
    await sleep(2 * PULSE_EVERY);
    const later = await findLostPulses(this.services.db, await this.folder.readPulses());
    if (
      later.some((now) => lost.some((then) => then.runId === now.runId && then.count < now.count))
    )
      throw new SetupError(
        'This database is a copy of one that is still being served. Stop those servers to restore it, or give a trial copy its own JOURNAL_FOLDER.',
      );
  }

  private async begin(): Promise<void> {
    const { db, log } = this.services;
    const [pulses, entryIds] = [await this.folder.readPulses(), await this.folder.entryIds()];
    const recovery = await this.services.transact((tx) =>
      recover(tx, this.folder, pulses, entryIds),
    );
    if (recovery) log.warn(recovery, 'the database was restored, and has been put right');
    const run = { runId: randomUUID(), count: 0 };
    await db.insert(journalPulses).values(run);
    [this.run, this.copied, this.copiedUpTo] = [run, new Set(entryIds), new Date(0)];
    await this.keep();
    // Any backup that lacks those pulses lacks this run's too.
    await this.folder.dropPulses(pulses);
  }

  private async keep(): Promise<void> {
    const { db, clock } = this.services;
    const { runId, count } = this.run;
    const [pulse] = await db
      .update(journalPulses)
      .set({ count: sql`${journalPulses.count} + 1` })
      .where(and(eq(journalPulses.runId, runId), gte(journalPulses.count, count)))
      .returning({ count: journalPulses.count, lastOrderNumber });
    // The database went back while this process ran, as when a lagging replica takes over.
    if (!pulse) return this.begin();
    this.run.count = pulse.count;
    await this.folder.savePulse({ runId, ...pulse, at: clock.now() });
    await this.copy();
  }

  private async copy(): Promise<void> {
    const { db, clock } = this.services;
    const upTo = after(clock.now(), -LATEST_ARRIVAL);
    const entries = await db
      .select()
      .from(journalEntries)
      .where(gte(journalEntries.at, this.copiedUpTo));
    for (const entry of entries) {
      if (this.copied.has(entry.id)) continue;
      await this.folder.saveEntry(entry);
      this.copied.add(entry.id);
    }
    this.copiedUpTo = upTo;
  }
}
