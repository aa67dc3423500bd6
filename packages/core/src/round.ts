import { distanceKm, driveMinutes, type Point } from './distance';
import { shortPath } from './shortest-path';
import { MINUTE } from './time';

/** Parking, the stairs, the code and the money. */
export const MINUTES_AT_A_DOOR = 4;

export interface Stop extends Point {
  /** When the customer booked it for. */
  window?: { opensAt: Date; closesAt: Date } | null;
}

/** Along the points, in their order. */
export function pathKm(points: Point[]): number {
  return points.reduce((km, point, at) => km + distanceKm(points[at - 1] ?? point, point), 0);
}

/** In milliseconds past their windows, in all. A driver who comes early waits. */
function lateness(from: Point, stops: Stop[], now: number): number {
  let [time, late] = [now, 0];
  stops.forEach((stop, at) => {
    time += driveMinutes(distanceKm(stops[at - 1] ?? from, stop)) * MINUTE;
    if (stop.window) {
      time = Math.max(time, stop.window.opensAt.getTime());
      late += Math.max(0, time - stop.window.closesAt.getTime());
    }
    time += MINUTES_AT_A_DOOR * MINUTE;
  });
  return late;
}

/** A stop's turn. Stops that share one are visited by the shortest way. */
type Turn = (window: Stop['window'], now: number) => number;

/** From the least driving to the most punctual. */
const turns: Turn[] = [
  (window, now) => Math.max(window?.opensAt.getTime() ?? now, now),
  (window, now) => {
    if (!window) return now;
    const [opens, closes] = [window.opensAt.getTime(), window.closesAt.getTime()];
    // Open windows go before all else, by the time that they have left.
    return opens > now ? opens : closes - now;
  },
  (window) => window?.closesAt.getTime() ?? Number.MAX_SAFE_INTEGER,
];

/** The visiting order: short by straight lines, unless a booked window would be missed that way. */
export function orderStops<Each extends Stop>(from: Point, stops: Each[], at: Date): Each[] {
  const now = at.getTime();
  let best = { order: stops, late: Infinity };
  for (const turnOf of turns) {
    const order: Each[] = [];
    const times = new Set(stops.map(({ window }) => turnOf(window, now)));
    for (const time of [...times].sort((one, other) => one - other)) {
      const group = stops.filter(({ window }) => turnOf(window, now) === time);
      order.push(...shortPath(order.at(-1) ?? from, group));
    }
    const late = lateness(from, order, now);
    if (late < best.late) best = { order, late };
    if (late === 0) break;
  }
  return best.order;
}
