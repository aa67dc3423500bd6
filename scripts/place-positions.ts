// Each source has gross errors, so a position stands only where the others do not contradict it.
import { distanceKm, type Place, type Point, soundKey } from '@water/core';

export interface PostOffice {
  name: string;
  pincode: string;
  /** GeoNames' position for it, and whether GeoNames calls that exact. */
  own: Point;
  exact: boolean;
  /** The centre of its PIN code, from another source. */
  centre?: Point;
}

/** Two positions this close agree. */
const AGREE_KM = 3;
/** A rural PIN code reaches this far from its centre. */
const PIN_REACH_KM = 10;

/** Where the second-nearest other centre is farther than this, a PIN code spans several villages. */
const CROWDED_KM = 3.6;

export type Positioned = Place & { rough?: boolean };

type Named = Pick<Place, 'name'>;
const soundAlike = (one: Named, other: Named): boolean =>
  soundKey(one.name.replaceAll(' ', '')) === soundKey(other.name.replaceAll(' ', ''));
const inReach = (one: Point, other: Point): boolean => distanceKm(one, other) <= PIN_REACH_KM;

/** A centre that is far from all of two or more towns named in its PIN code gives way to one of them. */
function checkedCentre(samePin: PostOffice[], towns: Place[]): Point | undefined {
  const centre = samePin[0]?.centre;
  const named = towns.filter((town) => samePin.some((office) => soundAlike(office, town)));
  const contradicted = centre && named.length > 1 && !named.some((town) => inReach(town, centre));
  return contradicted ? named[0] : centre;
}

function isWide(pincode: string, centre: Point, offices: PostOffice[]): boolean {
  const others = offices.filter((office) => office.pincode !== pincode);
  const gaps = new Set(
    others.flatMap((other) => (other.centre ? distanceKm(other.centre, centre) : [])),
  );
  return ([...gaps].sort((a, b) => a - b)[1] ?? Infinity) > CROWDED_KM;
}

function positionOffice(office: PostOffice, offices: PostOffice[], towns: Place[]): Positioned[] {
  const { name, pincode, own, exact } = office;
  const centre = checkedCentre(
    offices.filter((other) => other.pincode === pincode),
    towns,
  );
  const town = towns.find((one) => soundAlike(one, office) && inReach(one, centre ?? own));
  // A position that several offices share is an average, which may take in another's error.
  const shared = offices.some((other) => other !== office && distanceKm(other.own, own) === 0);
  const trusted =
    exact && (!centre || distanceKm(own, centre) <= (shared ? AGREE_KM : PIN_REACH_KM));
  const point = town ?? (trusted ? own : centre);
  if (!point) return [];
  const rough = point === centre && isWide(pincode, point, offices);
  return [{ name, lat: point.lat, lon: point.lon, pincode, rough }];
}

/** A town with a post office of its name is that office's row, or is misplaced if far from it. */
export function positionPlaces(towns: Place[], offices: PostOffice[]): Positioned[] {
  const posted = offices.flatMap((office) => positionOffice(office, offices, towns));
  const unposted = towns.filter((town) => !posted.some((office) => soundAlike(office, town)));
  return [...posted, ...unposted].filter(
    (place, index, all) =>
      !all
        .slice(0, index)
        .some((other) => distanceKm(other, place) <= AGREE_KM && other.name === place.name),
  );
}
