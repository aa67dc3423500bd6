import { EARTH_RADIUS_KM, type Point } from '@water/core';

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/**
 * Makes a test of whether a point is within `km` of any ring. Every search runs it, so the rings are
 * laid flat once, which across one city is out by a few metres.
 */
export function nearEdgeTest(rings: number[][][], km: number): (point: Point) => boolean {
  const narrowing = Math.cos(((rings[0]?.[0]?.[1] ?? 0) * Math.PI) / 180);
  const flat = ([lon = 0, lat = 0]: number[]): { x: number; y: number } => ({
    x: lon * KM_PER_DEGREE * narrowing,
    y: lat * KM_PER_DEGREE,
  });
  const sides = rings.flatMap((ring) =>
    ring.map(flat).map(({ x, y }, at, corners) => {
      const end = corners[at + 1] ?? { x, y };
      return { x, y, dx: end.x - x, dy: end.y - y };
    }),
  );
  return ({ lat, lon }) => {
    const point = flat([lon, lat]);
    return sides.some(({ x, y, dx, dy }) => {
      const east = point.x - x;
      const north = point.y - y;
      const along = Math.min(1, Math.max(0, (east * dx + north * dy) / (dx * dx + dy * dy) || 0));
      return (east - along * dx) ** 2 + (north - along * dy) ** 2 <= km * km;
    });
  };
}
