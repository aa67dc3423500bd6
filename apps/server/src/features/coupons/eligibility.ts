import { formatPaise } from '@water/core';
import { Refusal } from '../../platform/refusal';
import type { coupons } from './tables';

export type CouponRow = typeof coupons.$inferSelect;

export function requireUseLeft({ code, perUserLimit: limit }: CouponRow, uses: number): void {
  if (uses >= limit)
    throw new Refusal(
      'coupon_limit_reached',
      `You have reached the limit of ${limit} for ${code}`,
      {
        limit,
      },
    );
}

/** Refuses, with the reason, a coupon that this customer cannot use on this basket now. */
export function requireUsable(
  coupon: CouponRow | null,
  { now, uses, basePaise }: { now: Date; uses: number; basePaise: number },
): void {
  if (!coupon) throw new Refusal('coupon_unknown', 'No coupon has this code');
  const { code, minOrderPaise } = coupon;
  if (!coupon.active || now > coupon.validTo)
    throw new Refusal('coupon_expired', `${code} has expired`);
  if (now < coupon.validFrom) throw new Refusal('coupon_not_started', `${code} is not valid yet`);
  requireUseLeft(coupon, uses);
  if (basePaise < minOrderPaise)
    throw new Refusal(
      'coupon_below_minimum',
      `${code} needs goods worth ${formatPaise(minOrderPaise)} or more`,
      { minOrderPaise },
    );
}
