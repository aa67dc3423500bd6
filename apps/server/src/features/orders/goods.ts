import type { OrderRow } from './tables';

/** For an order that closed undelivered: the water never left, or is known to have come back. */
export function goodsAreWithSupplier({ startedAt, goodsReturned }: OrderRow): boolean {
  return startedAt === null || goodsReturned === true;
}
