import { distanceKm, type Point } from './distance';

/** Kilometres between two points by their indexes; nothing beyond either end of a path. */
type Gap = (from: number | undefined, to: number | undefined) => number;

/** Smaller gains are rounding, and would never end. */
const LEAST_GAIN_KM = 1e-9;
const LONGEST_MOVED_RUN = 3;
/** Shared among the stops: a short round tries each as its first, a long one only the nearest. */
const TRIES = 150;

function greedyPath(first: number, count: number, gap: Gap): number[] {
  const path = [0, first];
  const left = new Set(Array.from({ length: count }, (_, index) => index + 1));
  left.delete(first);
  while (left.size > 0) {
    const here = path.at(-1);
    const next = [...left].reduce((best, stop) =>
      gap(here, stop) < gap(here, best) ? stop : best,
    );
    left.delete(next);
    path.push(next);
  }
  return path;
}

/** 2-opt: reverses each stretch that is shorter driven the other way. */
function uncross(path: number[], gap: Gap): boolean {
  let improved = false;
  for (let start = 1; start < path.length; start++)
    for (let end = start + 1; end < path.length; end++) {
      const now = gap(path[start - 1], path[start]) + gap(path[end], path[end + 1]);
      const reversed = gap(path[start - 1], path[end]) + gap(path[start], path[end + 1]);
      if (now - reversed < LEAST_GAIN_KM) continue;
      path.splice(start, end - start + 1, ...path.slice(start, end + 1).reverse());
      improved = true;
    }
  return improved;
}

/** Or-opt: moves each run of `length` stops to where it costs least. */
function relocate(path: number[], length: number, gap: Gap): boolean {
  let improved = false;
  for (let start = 1; start + length <= path.length; start++) {
    const run = path.splice(start, length);
    const detour = (at: number): number =>
      gap(path[at - 1], run[0]) + gap(run[length - 1], path[at]) - gap(path[at - 1], path[at]);
    let [best, least] = [start, detour(start) - LEAST_GAIN_KM];
    for (let at = 1; at <= path.length; at++)
      if (detour(at) < least) [best, least] = [at, detour(at)];
    path.splice(best, 0, ...run);
    improved ||= best !== start;
  }
  return improved;
}

/** The stops in a short order by straight lines, from `from` and with no way back. */
export function shortPath<Stop extends Point>(from: Point, stops: Stop[]): Stop[] {
  const points = [from, ...stops];
  const table = points.map((one) => points.map((other) => distanceKm(one, other)));
  const gap: Gap = (one, other) =>
    one === undefined || other === undefined ? 0 : (table[one]?.[other] ?? 0);
  const firsts = stops
    .map((_, index) => index + 1)
    .sort((one, other) => gap(0, one) - gap(0, other))
    .slice(0, Math.max(1, Math.floor(TRIES / stops.length)));

  let best = { path: [0], km: Infinity };
  for (const first of firsts) {
    const path = greedyPath(first, stops.length, gap);
    for (let improved = true; improved;) {
      improved = uncross(path, gap);
      for (let length = 1; length <= LONGEST_MOVED_RUN; length++)
        improved = relocate(path, length, gap) || improved;
    }
    const km = path.reduce((sum, stop, at) => sum + gap(stop, path[at + 1]), 0);
    if (km < best.km - LEAST_GAIN_KM) best = { path, km };
  }
  return best.path.flatMap((index) => stops[index - 1] ?? []);
}
