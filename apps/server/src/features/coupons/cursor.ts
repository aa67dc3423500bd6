import { couponCode } from '@water/core';
import { readCursor } from '../../platform/database/paging';

/** Coupons are listed by code: this is the code that a page starts after. */
export function codeAfter(cursor: string | undefined): string {
  return readCursor(cursor, couponCode) ?? '';
}
