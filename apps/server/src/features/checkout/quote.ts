import {
  type AddressSnapshot,
  type BasketInput,
  cansIn,
  chargedFloors,
  depositFor,
  type DepositLot,
  openState,
  type OrderItem,
  priceBasket,
  type Quote,
  type RequestedLine,
} from '@water/core';
import { refuseIfSuspended } from '../../platform/principal';
import { found, invalidInput, Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { requireUsable } from '../coupons/eligibility';
import { requireNotUsedUp } from '../coupons/uses';
import { maskBrand, maskPhones } from '../suppliers/mask';
import { type BasketFacts, readBasket } from './basket';
import { requireReach, supplierUnavailable } from './reach';

export interface Priced {
  quote: Quote;
  address: AddressSnapshot;
  supplier: NonNullable<BasketFacts['supplier']>;
}

export interface Timing {
  /** For a schedule, which the shop's switch, its hours and its stock of the moment do not bind. */
  ahead?: boolean;
}

function toItem(
  { shelf }: BasketFacts,
  soldBy: string,
  { productId, qty }: RequestedLine,
  { ahead }: Timing,
): OrderItem {
  const product = shelf.find((each) => each.productId === productId);
  if (!product)
    throw new Refusal('out_of_stock', 'A product is no longer sold', { productId, inStock: 0 });
  const { supplierId, inStock, active, ...item } = product;
  if (supplierId !== soldBy)
    throw invalidInput('items', 'must all be from this supplier', { productId });
  if (ahead ? !active : qty > inStock)
    throw new Refusal('out_of_stock', `Only ${inStock} of ${item.brand} in stock`, {
      productId,
      inStock,
    });
  return maskBrand({ ...item, qty });
}

function depositOn(
  items: OrderItem[],
  basket: BasketInput,
  depositRatePaise: number,
  depositsHeld: DepositLot[],
): Pick<Quote, 'depositRatePaise' | 'emptiesReturned' | 'depositPaise'> {
  const cans = cansIn(items);
  const emptiesReturned = basket.emptiesReturned ?? cans;
  if (depositRatePaise === 0 || cans + emptiesReturned === 0)
    return { depositRatePaise: 0, emptiesReturned: null, depositPaise: 0 };
  const depositPaise = depositFor({ items, depositRatePaise, depositsHeld }, emptiesReturned);
  return { depositRatePaise, emptiesReturned, depositPaise };
}

/** Quote and placement both come through here, so they cannot disagree. */
export function checkAndPrice(
  facts: BasketFacts,
  basket: BasketInput,
  now: Date,
  timing: Timing = {},
): Priced {
  refuseIfSuspended(facts.customer);
  const { supplier, coupon, platformFeePaise } = facts;
  const address = found(facts.address, 'address');
  if (!supplier) throw supplierUnavailable();
  requireReach(facts, address);
  const { openNow, nextOpenAt } = openState(supplier, now);
  if (!openNow && !timing.ahead)
    throw new Refusal('supplier_closed', `${supplier.name} is closed now`, {
      nextOpenAt: nextOpenAt?.toISOString() ?? null,
    });

  const items = basket.items.map((line) => toItem(facts, basket.supplierId, line, timing));
  const breakdown = priceBasket({
    lines: items,
    door: address,
    terms: supplier,
    platformFeePaise,
    coupon,
  });
  if (basket.couponCode)
    requireUsable(coupon, { now, uses: facts.couponUses, basePaise: breakdown.basePaise });

  const quote = {
    ...breakdown,
    items,
    chargedFloors: chargedFloors(address, supplier),
    floorRatePaise: supplier.floorRatePaise,
    couponCode: coupon?.code ?? null,
    ...depositOn(items, basket, supplier.canDepositPaise, facts.depositsHeld ?? []),
    acceptsUpi: supplier.upiId !== null && breakdown.totalPaise > 0,
    emptiesTerms: maskPhones(supplier.emptiesTerms, supplier.carePhone),
  };
  return { quote, address, supplier };
}

export async function quoteBasket(
  scope: Scope,
  customerId: string,
  basket: BasketInput,
): Promise<Quote> {
  const facts = await readBasket(scope, customerId, basket);
  const { quote } = checkAndPrice(facts, basket, scope.now);
  await requireNotUsedUp(scope.db, facts.coupon);
  return quote;
}
