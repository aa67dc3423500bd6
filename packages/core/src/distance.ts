export interface Point {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
/** A loaded three-wheeler in city traffic, measured along the straight line. */
const DELIVERY_SPEED_KMH = 15;
const LOADING_MINUTES = 10;
const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Each point joins the first group whose leader is nearer than `km`, or leads a new one. */
export function groupNearby<T extends Point>(points: T[], km: number): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  for (const point of points) {
    const group = groups.find(([leader]) => distanceKm(leader, point) < km);
    if (group) group.push(point);
    else groups.push([point]);
  }
  return groups;
}

/** The point, moved straight away from `centre` until it is `km` from it; north, if it is on it. */
export function clearOf(centre: Point, point: Point, km: number): Point {
  const apart = distanceKm(centre, point);
  if (apart >= km) return point;
  if (apart === 0) return { lat: centre.lat + km / EARTH_RADIUS_KM / RADIANS, lon: centre.lon };
  const stretch = (axis: keyof Point): number =>
    centre[axis] + ((point[axis] - centre[axis]) * km) / apart;
  return { lat: stretch('lat'), lon: stretch('lon') };
}

/** Time on the road, for a driver who has set out. */
export function driveMinutes(km: number): number {
  return Math.max(1, Math.ceil((km / DELIVERY_SPEED_KMH) * 60));
}

/**
 * Time to the door, for an order still at the supplier's: what its orders typically take, if it has
 * a record, but never less than loading and the drive to this door.
 */
export function deliveryMinutes(km: number, typicalMinutes?: number | null): number {
  return Math.max(typicalMinutes ?? 0, LOADING_MINUTES + driveMinutes(km));
}
