import { distanceKm, type Point } from '@water/core';

/** The straight line, at a fixed speed: the server knows no roads. */
export function routeBetween(
  from: Point,
  to: Point,
  minutesFor: (km: number) => number,
): { route: Point[]; etaMinutes: number } {
  return {
    route: [from, to].map(({ lat, lon }) => ({ lat, lon })),
    etaMinutes: minutesFor(distanceKm(from, to)),
  };
}
