import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { DELHI, type Point } from '@water/core';
import { bundledPlaces, type NamedPlace, placeFinder, type PlaceFinder } from '@water/core/places';
import { topic } from '../../platform/bus';
import type { Db } from '../../platform/database/database';
import { paths } from '../../platform/paths';
import { type Boundary, parseBoundary } from './boundary-file';
import { importedGeography } from './tables';

export const geographyImported = topic<null>('geography_imported');

const bundledBoundary: Boundary = {
  ...parseBoundary(readFileSync(join(paths.data, 'delhi-boundary.geojson'), 'utf8')),
  credit: 'world-geojson (GPL-3.0-or-later)',
};

/** An imported place takes over from the bundled ones of its name, which are coarser. */
function withBundled(imported: NamedPlace[]): NamedPlace[] {
  const names = new Set(imported.map(({ name }) => name.toLowerCase()));
  return [...imported, ...bundledPlaces.filter(({ name }) => !names.has(name.toLowerCase()))];
}

let current = { boundary: bundledBoundary, places: placeFinder(bundledPlaces) };
let latestLoad = 0;

/** What this process knows of the map: the bundled data, with the operator's imports over it. */
export function geography(): { boundary: Boundary; places: PlaceFinder } {
  return current;
}

export async function loadGeography(db: Db): Promise<void> {
  const load = ++latestLoad;
  const [imported] = await db.select().from(importedGeography);
  // Two reads can be answered out of order; the later one holds the later import.
  if (load !== latestLoad) return;
  current = {
    boundary: imported?.boundary ?? bundledBoundary,
    places: placeFinder(withBundled(imported?.places ?? [])),
  };
}

/** The code of the city that holds the point, edge included, or null. It runs no query. */
export function cityAt({ lat, lon }: Point): string | null {
  const { coordinates } = current.boundary;
  return booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates }) ? DELHI : null;
}
