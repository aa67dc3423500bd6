import { bringUpToDate, type Migration } from './versions';

function shelfWith(texts: Record<string, string>) {
  const held = new Map(Object.entries(texts));
  return {
    held,
    names: async () => [...held.keys()],
    read: async (name: string) => held.get(name) ?? null,
    write: async (pairs: [string, string][]) => pairs.forEach((pair) => held.set(...pair)),
    remove: async (names: string[]) => names.forEach((name) => held.delete(name)),
  };
}

const steps: Migration[] = [
  ({ cans, ...rest }) => ({ ...rest, count: cans }),
  (stored) => ({ ...stored, count: Number(stored.count) * 10 }),
];

test.each([
  [{ cans: '2', other: '"kept"', torn: '{' }],
  [{ version: '1', count: '2', other: '"kept"', torn: '{' }],
])('%j has each step once, and damaged text stays for its reader', async (texts) => {
  const shelf = shelfWith(texts);
  await bringUpToDate(shelf, steps);
  await bringUpToDate(shelf, steps);
  expect(Object.fromEntries(shelf.held)).toEqual({
    version: '2',
    count: '20',
    other: '"kept"',
    torn: '{',
  });
});

test('a write that fails removes nothing', async () => {
  const shelf = { ...shelfWith({ cans: '2' }), write: () => Promise.reject(new Error('Full')) };
  await expect(bringUpToDate(shelf, steps)).rejects.toThrow('Full');
  expect(Object.fromEntries(shelf.held)).toEqual({ cans: '2' });
});
