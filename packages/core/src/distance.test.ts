import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, groupNearby } from './distance';

const metres = fc.integer({ min: 0, max: 3000 });
const point = fc
  .tuple(metres, metres)
  .map(([north, east]) => ({ lat: 28.6 + north / 111_200, lon: 77.2 + east / 97_600 }));

test('grouping loses no point, keeps each near its leader, and keeps leaders apart', () => {
  fc.assert(
    fc.property(fc.array(point, { maxLength: 30 }), metres, (points, reach) => {
      const km = reach / 1000;
      const groups = groupNearby(points, km);
      expect(
        groups
          .flat()
          .map((each) => points.indexOf(each))
          .sort((a, b) => a - b),
      ).toEqual([...points.keys()]);
      groups.forEach(([leader, ...rest], index) => {
        for (const each of rest) expect(distanceKm(leader, each)).toBeLessThan(km);
        for (const [earlier] of groups.slice(0, index)) {
          expect(distanceKm(earlier, leader)).toBeGreaterThanOrEqual(km);
        }
      });
    }),
  );
});
