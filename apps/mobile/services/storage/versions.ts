import { parseStored } from '@/utils/stored-json';
import { z } from 'zod';

/** Parsed values by name. A name that was never stored is absent, as all are on a new phone. */
export type Stored = Record<string, unknown>;
/** Returns what is stored from now on: a name that it leaves out is removed. */
export type Migration = (stored: Stored) => Stored;

/** A place whose values share one version. */
export interface Shelf {
  names(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  write(texts: [name: string, text: string][]): Promise<void>;
  remove(names: string[]): Promise<void>;
}

export const VERSION = 'version';

async function readAll(shelf: Shelf): Promise<Stored> {
  const names = (await shelf.names()).filter((name) => name !== VERSION);
  const values = await Promise.all(
    names.map(async (name) => [name, parseStored(await shelf.read(name), z.unknown())] as const),
  );
  // Damaged text is left where it is, for its reader to report.
  return Object.fromEntries(values.filter(([, value]) => value !== undefined));
}

/** Runs the migrations that the shelf has not had. Its version is how many it has had. */
export async function bringUpToDate(shelf: Shelf, migrations: Migration[]): Promise<void> {
  const version = Number(await shelf.read(VERSION));
  if (version >= migrations.length) return;
  const before = await readAll(shelf);
  const after = migrations.slice(version).reduce((stored, migrate) => migrate(stored), before);
  const kept = Object.entries({ ...after, [VERSION]: migrations.length }).filter(
    ([, value]) => value !== undefined,
  );
  // Written before anything is removed, so that a phone that dies in between loses nothing.
  await shelf.write(kept.map(([name, value]) => [name, JSON.stringify(value)]));
  await shelf.remove(Object.keys(before).filter((name) => after[name] === undefined));
}
