import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Conflict, type Edit, mergeEdit, startEditing } from './edits';

const small = fc.nat(2);
const record = fc.record({ fee: small, name: small, hours: fc.record({ mon: small, tue: small }) });
type Fields = typeof record extends fc.Arbitrary<infer Value> ? Value : never;
const reads = [
  (fields: Fields) => fields.fee,
  (fields: Fields) => fields.name,
  (fields: Fields) => fields.hours.mon,
  (fields: Fields) => fields.hours.tue,
];

function serve(stored: Fields, keep?: keyof Conflict) {
  const server = {
    stored,
    asked: 0,
    async send(edit: Edit<Fields>) {
      const { changes, conflicts } = mergeEdit(server.stored, edit);
      if (Object.keys(conflicts).length > 0) return { conflicts };
      return { saved: (server.stored = { ...server.stored, ...changes }) };
    },
    async ask() {
      server.asked++;
      return keep;
    },
  };
  return server;
}

test('a save keeps what others changed, and asks only about a field that both changed', () =>
  fc.assert(
    fc.asyncProperty(
      record,
      record,
      record,
      fc.constantFrom('mine', 'theirs', undefined),
      async (opened, theirs, mine, keep) => {
        const server = serve(theirs, keep);
        await startEditing<Fields>(opened)(mine, server);
        const clashes = reads.filter((read) => new Set([opened, theirs, mine].map(read)).size > 2);
        expect(server.asked).toBe(Math.min(clashes.length, 1));
        for (const read of reads) {
          const yields =
            read(mine) === read(opened) ||
            (clashes.length > 0 && !keep) ||
            (clashes.includes(read) && keep === 'theirs');
          expect(read(server.stored)).toBe(read(yields ? theirs : mine));
        }
      },
    ),
    { numRuns: 300 },
  ));

test('after failed saves, applied or not, the next leaves what the form shows and asks nothing', () =>
  fc.assert(
    fc.asyncProperty(
      record,
      fc.array(fc.tuple(record, fc.boolean()), { maxLength: 3 }),
      record,
      async (opened, failures, last) => {
        const server = serve(opened);
        const save = startEditing<Fields>(opened);
        for (const [typed, arrives] of failures) {
          const send = async (edit: Edit<Fields>): Promise<never> => {
            if (arrives) await server.send(edit);
            throw new Error('No answer');
          };
          await expect(save(typed, { ...server, send })).rejects.toThrow('No answer');
        }
        await save(last, server);
        expect([server.stored, server.asked]).toEqual([last, 0]);
      },
    ),
    { numRuns: 500 },
  ));
