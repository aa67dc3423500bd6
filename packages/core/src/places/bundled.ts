import delhiRows from '../../data/delhi-places.json';
import local from '../../data/local-names.json';
import pincodeRows from '../../data/nearby-pincodes.json';
import townRows from '../../data/nearby-towns.json';
import type { Place } from '../api/places';
import { distanceKm } from '../distance';
import type { NamedPlace } from './names';

type Row = [name: string, lat: number, lon: number, pincode?: string, rough?: 1];

/** Farther apart than this, two places of one name are namesakes and not the same place. */
const NAMESAKE_KM = 7;

const placesIn = (rows: unknown[], more?: Partial<NamedPlace>): NamedPlace[] =>
  (rows as Row[]).map(([name, lat, lon, pincode = null, rough]) => ({
    name,
    lat,
    lon,
    pincode,
    ...(rough && { guess: true }),
    ...more,
  }));

/** Delhi's localities, made by `npm run geography`. Credits are in data/README.md. */
export const bundledPlaces: Place[] = placesIn(delhiRows);

const sourced = [
  ...bundledPlaces,
  ...placesIn(townRows, { served: false }),
  ...placesIn(pincodeRows, { served: false, pincodeOnly: true }),
];

/** Places that no source positions borrow the position of one next to them, named or by PIN code. */
const neighbours = Object.entries(local.nextTo).flatMap(([anchor, names]) => {
  const beside = sourced.findLast(({ name, pincode, pincodeOnly }: NamedPlace) =>
    pincodeOnly ? pincode === anchor : name === anchor,
  );
  if (!beside) throw new Error(`local-names.json: no bundled place is called ${anchor}.`);
  const { lat, lon, served, pincode } = beside;
  // In Delhi it may have another PIN code; outside, any shows which side of the border it is on.
  const side = served === false ? { served, pincode } : { pincode: null };
  return names.map((name): Place => ({ name, lat, lon, near: beside.name, ...side }));
});

const isPlacedBetter = (place: Place): boolean =>
  neighbours.some((one) => one.name === place.name && distanceKm(one, place) < NAMESAKE_KM);
const aliases: Record<string, string[] | undefined> = local.aliases;

/** All that can be searched for: Delhi, the towns and PIN codes around it, and the names people use. */
export const knownPlaces: NamedPlace[] = [
  ...sourced.filter((place) => !isPlacedBetter(place)),
  ...neighbours,
].map((place) => ({
  ...place,
  aliases: aliases[place.name],
  ...(local.common.includes(place.name) && { guess: true }),
}));
