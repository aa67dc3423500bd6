import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { DELHI, isDelhiPincode, type Point } from '@water/core';
import { knownPlaces, type NamedPlace, placeFinder, type PlaceFinder } from '@water/core/places';
import { topic } from '../../platform/bus';
import type { Db } from '../../platform/database/database';
import { paths } from '../../platform/paths';
import { type Boundary, parseBoundary } from './boundary-file';
import { nearEdgeTest } from './edge';
import { importedGeography } from './tables';

export const geographyImported = topic<null>('geography_imported');

const bundledBoundary: Boundary = {
  ...parseBoundary(readFileSync(join(paths.data, 'delhi-boundary.geojson'), 'utf8')),
  credit: 'world-geojson (GPL-3.0-or-later)',
};

/** The bundled outline is up to 1.17 km from OpenStreetMap's. */
const OUTLINE_ERROR_KM = 1.25;
const isNearBundledEdge = nearEdgeTest(bundledBoundary.coordinates.flat(), OUTLINE_ERROR_KM);

/** An imported place takes over from the bundled ones of its name, which are coarser, and inherits their aliases. */
function withBundled(imported: NamedPlace[]): NamedPlace[] {
  const nameOf = ({ name }: NamedPlace): string => name.toLowerCase();
  const names = new Set(imported.map(nameOf));
  const inherited = new Map(knownPlaces.map((place) => [nameOf(place), place.aliases ?? []]));
  return [
    ...imported.map((place) => ({
      ...place,
      aliases: [...(place.aliases ?? []), ...(inherited.get(nameOf(place)) ?? [])],
    })),
    ...knownPlaces.filter((place) => place.pincodeOnly || !names.has(nameOf(place))),
  ];
}

let current = { boundary: bundledBoundary, places: placeFinder(knownPlaces) };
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

/** A point, with the PIN code of its door where that is known. */
export type Spot = Point & { pincode?: string | null };

/** Whether the outline is too coarse to say which side the point is on. An imported one never is. */
export function isNearBorder(point: Point): boolean {
  return current.boundary === bundledBoundary && isNearBundledEdge(point);
}

/** The code of the city that holds the spot, edge included, or null. It runs no query. */
export function cityAt(spot: Spot): string | null {
  const { coordinates } = current.boundary;
  const inside =
    spot.pincode && isNearBorder(spot)
      ? isDelhiPincode(spot.pincode)
      : booleanPointInPolygon([spot.lon, spot.lat], { type: 'MultiPolygon', coordinates });
  return inside ? DELHI : null;
}
