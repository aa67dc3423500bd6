import { randomInt, randomUUID } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { columnOf } from '../../src/features/erasure/holdings';
import { inventory } from '../../src/features/erasure/inventory';
import type { Dump } from '../../src/modes/standin-routes';
import { CONNAUGHT_PLACE } from './market';

/** Hands out unique values and remembers them. */
export class Markers {
  readonly planted: string[] = [];

  plant<Value extends string | number>(value: Value) {
    this.planted.push(String(value));
    return value;
  }

  text = (field: string) => this.plant(`${field}${randomUUID().slice(0, 8)}`);
  utr = () => this.plant(String(randomInt(10 ** 11, 10 ** 12)));
  near = (degrees: number) => this.plant(Number(`${degrees.toFixed(3)}${randomInt(1e5, 1e6)}1`));
  point = () => ({ lat: this.near(CONNAUGHT_PLACE.lat), lon: this.near(CONNAUGHT_PLACE.lon) });
}

/** Text that the server derives, or that is too short to be unique. */
const UNMARKABLE = [
  'addresses.pincode',
  'known_devices.token_hash',
  'order_sms.waiting',
  'outgoing_sms.values',
  'retry_keys.request_hash',
  'sms_codes.code_hash',
  'suppliers.checks',
];

const personalColumns = inventory.flatMap(({ table, personal = [] }) =>
  personal.map((key) => {
    const { columnType, enumValues } = columnOf(table, key);
    const [tableName, column] = [getTableName(table), toSnakeCase(key)];
    const name = `${tableName}.${column}`;
    const isText = /^Pg(Text|Jsonb)$/.test(columnType) && !enumValues?.length;
    return { name, tableName, column, needsMarker: isText && !UNMARKABLE.includes(name) };
  }),
);

/** Keeps count of the inventory's personal columns that no erasure has yet been seen to clear. */
export class Coverage {
  readonly unproven = new Set(personalColumns.map(({ name }) => name));

  /** Text is proven by a marker, which the caller finds gone. Any other value, by being gone itself. */
  record(traces: string[], before: Dump, after: Dump) {
    for (const { name, tableName, column, needsMarker } of personalColumns) {
      const filled = (dump: Dump) => dump[tableName].filter((row) => row[column] !== null);
      const left = (value: unknown, dump: Dump) =>
        filled(dump).filter((row) => JSON.stringify(row[column]) === JSON.stringify(value)).length;
      const isProven = needsMarker
        ? traces.some((trace) => trace.startsWith(`${name}: `))
        : filled(before).some((row) => left(row[column], after) < left(row[column], before));
      if (isProven) this.unproven.delete(name);
    }
  }
}
