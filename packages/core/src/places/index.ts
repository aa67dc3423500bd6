import rows from '../../data/delhi-places.json';
import type { Place } from '../api/places';

export { placeFinder, type NamedPlace, type PlaceFinder } from './finder';

type Row = [name: string, lat: number, lon: number, pincode?: string];

/** Delhi's localities, made by `npm run geography`. Credits are in data/README.md. */
export const bundledPlaces: Place[] = (rows as Row[]).map(([name, lat, lon, pincode = null]) => ({
  name,
  lat,
  lon,
  pincode,
}));
export { LABEL_ROOM, layOutLabels } from './labels';
