import { extname } from 'node:path';
import type { Transact } from '../../platform/services';
import { parseBoundary } from './boundary-file';
import { geographyImported } from './geography';
import { readImportFile } from './import-file';
import { csvRows, jsonRows } from './place-rows';
import { checkPlaces } from './places-file';
import { importedGeography } from './tables';

function save(transact: Transact, part: typeof importedGeography.$inferInsert): Promise<void> {
  return transact(async ({ db, publish }) => {
    await db
      .insert(importedGeography)
      .values(part)
      .onConflictDoUpdate({ target: importedGeography.id, set: part });
    publish(geographyImported, null);
  });
}

/** Replaces the boundary in every running server. Returns the number of corners. */
export async function importBoundary(transact: Transact, file: string): Promise<number> {
  const boundary = parseBoundary(await readImportFile(file));
  await save(transact, { boundary });
  return boundary.coordinates.flat().reduce((corners, ring) => corners + ring.length - 1, 0);
}

/** Replaces the places imported before, in every running server. Returns their number. */
export async function importPlaces(transact: Transact, file: string): Promise<number> {
  const readRows = /^\.(geo)?json$/i.test(extname(file)) ? jsonRows : csvRows;
  const places = checkPlaces(readRows(await readImportFile(file)));
  await save(transact, { places });
  return places.length;
}
