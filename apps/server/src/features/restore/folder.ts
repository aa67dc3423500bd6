import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { SetupError } from '../../platform/setup-error';
import { factSchema } from '../journal/facts';
import type { JournalEntry } from '../journal/tables';

const at = z.coerce.date();
const entrySchema = z.object({
  id: z.guid(),
  subject: z.string().nullable(),
  fact: factSchema,
  at,
});
const pulseSchema = z.object({ runId: z.guid(), count: z.int(), lastOrderNumber: z.int(), at });
export type Pulse = z.output<typeof pulseSchema>;

const shelves = ['entries', 'pulses'] as const;
type Shelf = (typeof shelves)[number];

/** One small file for each thing, put in place whole, so that any number of processes can share it. */
export class JournalFolder {
  private constructor(readonly path: string) {}

  static async open(path: string): Promise<JournalFolder> {
    try {
      for (const shelf of shelves) await mkdir(join(path, shelf), { recursive: true, mode: 0o700 });
    } catch (error) {
      throw new SetupError(
        `Cannot keep the journal in ${path} (${(error as NodeJS.ErrnoException).code}). Set JOURNAL_FOLDER to a folder that lasts and that this user can write to.`,
      );
    }
    return new JournalFolder(path);
  }

  entryIds(): Promise<string[]> {
    return this.list('entries');
  }

  readEntries(ids: string[]): Promise<JournalEntry[]> {
    return this.read('entries', ids, entrySchema);
  }

  saveEntry(entry: JournalEntry): Promise<void> {
    return this.save('entries', entry.id, entry);
  }

  async readPulses(): Promise<Pulse[]> {
    return this.read('pulses', await this.list('pulses'), pulseSchema);
  }

  savePulse(pulse: Pulse): Promise<void> {
    return this.save('pulses', pulse.runId, pulse);
  }

  async dropPulses(pulses: Pulse[]): Promise<void> {
    for (const { runId } of pulses) await rm(this.fileOf('pulses', runId), { force: true });
  }

  private fileOf(shelf: Shelf, id: string): string {
    return join(this.path, shelf, `${id}.json`);
  }

  private async list(shelf: Shelf): Promise<string[]> {
    const names = await readdir(join(this.path, shelf));
    return names.flatMap((name) => /^([\da-f-]{36})\.json$/.exec(name)?.[1] ?? []);
  }

  private async read<Item>(shelf: Shelf, ids: string[], schema: z.ZodType<Item>): Promise<Item[]> {
    const items: Item[] = [];
    for (const file of ids.map((id) => this.fileOf(shelf, id))) {
      try {
        items.push(schema.parse(JSON.parse(await readFile(file, 'utf8'))));
      } catch (error) {
        // A process that is starting beside this one may have dropped an old pulse.
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') continue;
        throw new SetupError(
          `Cannot read ${file}. Copy it from another machine's journal, or delete it to go on without it.`,
        );
      }
    }
    return items;
  }

  private async save(shelf: Shelf, id: string, item: object): Promise<void> {
    const unfinished = join(this.path, shelf, `${randomUUID()}.unfinished`);
    try {
      await writeFile(unfinished, JSON.stringify(item), { flush: true });
      await rename(unfinished, this.fileOf(shelf, id));
    } catch (error) {
      await rm(unfinished, { force: true });
      throw error;
    }
  }
}
