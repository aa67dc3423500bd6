import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, type Point } from './distance';
import { orderStops, pathKm } from './round';
import { after, MINUTE } from './time';

const now = new Date('2027-01-10T04:00:00Z');
const at = (north: number, east = 0) => ({
  lat: 28.6 + north / 111_200,
  lon: 77.2 + east / 97_600,
});
const metres = fc.noBias(fc.integer({ min: -4000, max: 4000 }));
const point = fc.tuple(metres, metres).map(([north, east]) => at(north, east));

/** Held and Karp's exact method. */
function shortestKm(from: Point, stops: Point[]): number {
  const gaps = stops.map((one) => stops.map((other) => distanceKm(one, other)));
  const best = Array.from({ length: 2 ** stops.length }, () => stops.map(() => Infinity));
  stops.forEach((stop, first) => (best[1 << first][first] = distanceKm(from, stop)));
  best.forEach((ends, seen) =>
    ends.forEach((km, last) => {
      for (let next = 0; next < stops.length && km < Infinity; next++) {
        const more = seen | (1 << next);
        if (more !== seen) best[more][next] = Math.min(best[more][next], km + gaps[last][next]);
      }
    }),
  );
  return Math.min(...best.at(-1)!);
}

test('rounds of up to 12 stops are within 10% of the shortest on average, and 25% at worst', () => {
  const rounds = fc.tuple(point, fc.array(point, { minLength: 2, maxLength: 12, size: 'max' }));
  const ratios = fc.sample(rounds, 200).map(([from, stops]) => {
    const order = orderStops(from, stops, now);
    expect([order.length, new Set(order)]).toEqual([stops.length, new Set(stops)]);
    return pathKm([from, ...order]) / shortestKm(from, stops);
  });
  expect(ratios.reduce((sum, ratio) => sum + ratio) / ratios.length).toBeLessThan(1.1);
  expect(Math.max(...ratios)).toBeLessThan(1.25);
});

test('no stops, and several at one door, are rounds too', () => {
  expect(orderStops(at(0), [], now)).toEqual([]);
  expect(orderStops(at(0), [at(9), at(5), at(9)], now)).toEqual([at(5), at(9), at(9)]);
});

test('a window moves a stop only when the short way would be early or late for it', () => {
  const booked = (north: number, opens: number, closes: number) => ({
    ...at(north),
    window: { opensAt: after(now, opens * MINUTE), closesAt: after(now, closes * MINUTE) },
  });
  const others = [at(500), at(1000), at(1500)];
  const placeOf = (stop: Point) => orderStops(at(0), [...others, stop], now).indexOf(stop);
  expect(placeOf(booked(2000, -10, 120))).toBe(3);
  expect(placeOf(booked(2000, -10, 12))).toBe(0);
  expect(placeOf(booked(2000, 5, 12))).toBe(0);
  expect(placeOf(booked(100, 60, 120))).toBe(3);
});
