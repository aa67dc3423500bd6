export const productKinds = ['can20l', 'bottle'] as const;
export type ProductKind = (typeof productKinds)[number];

export const couponKinds = ['flat', 'percent'] as const;

export interface PricedLine {
  kind: ProductKind;
  qty: number;
  unitPricePaise: number;
}

export interface Door {
  floor: number;
  hasLift: boolean;
}

export interface FloorTerms {
  floorRatePaise: number;
  freeFloors: number;
}

export interface DiscountTerms {
  kind: (typeof couponKinds)[number];
  value: number;
  maxDiscountPaise: number;
}

/** The parts of a total, in the order in which a bill shows them, and whether each adds or takes off. */
export const charges = [
  { name: 'base', field: 'basePaise', sign: 1 },
  { name: 'floorCharge', field: 'floorChargePaise', sign: 1 },
  { name: 'platformFee', field: 'platformFeePaise', sign: 1 },
  { name: 'discount', field: 'discountPaise', sign: -1 },
] as const;
export type Charge = (typeof charges)[number]['name'];

export const chargeFields = charges.map(({ field }) => field);
export type ChargeField = (typeof chargeFields)[number];

export type Breakdown = Record<ChargeField | 'totalPaise', number>;

export interface BillLine {
  charge: Charge;
  /** Negative for what is taken off, so that a bill's lines add up to its total. */
  paise: number;
}

export function billLines(amounts: Record<ChargeField, number>): BillLine[] {
  return charges.map(({ name, field, sign }) => ({ charge: name, paise: sign * amounts[field] }));
}

export interface Basket {
  lines: readonly PricedLine[];
  door: Door;
  terms: FloorTerms;
  platformFeePaise: number;
  coupon?: DiscountTerms | null;
}

export function chargedFloors(door: Door, terms: FloorTerms): number {
  return door.hasLift ? 0 : Math.max(0, door.floor - terms.freeFloors);
}

export function countCans(lines: readonly PricedLine[]): number {
  return lines.reduce((cans, line) => cans + (line.kind === 'can20l' ? line.qty : 0), 0);
}

function discountOn(basePaise: number, coupon: DiscountTerms): number {
  const offered =
    coupon.kind === 'flat' ? coupon.value : Math.floor((basePaise * coupon.value) / 100);
  return Math.min(offered, coupon.maxDiscountPaise, basePaise);
}

export function priceBasket({ lines, door, terms, platformFeePaise, coupon }: Basket): Breakdown {
  const basePaise = lines.reduce((sum, line) => sum + line.qty * line.unitPricePaise, 0);
  const floorChargePaise = chargedFloors(door, terms) * terms.floorRatePaise * countCans(lines);
  const discountPaise = coupon ? discountOn(basePaise, coupon) : 0;
  const bill = { basePaise, floorChargePaise, platformFeePaise, discountPaise, totalPaise: 0 };
  for (const { field, sign } of charges) bill.totalPaise += sign * bill[field];
  return bill;
}

export interface RequestedLine {
  productId: string;
  qty: number;
}

/** One line for each product, in the order they first appear. */
export function mergeLines(lines: readonly RequestedLine[]): RequestedLine[] {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of lines) {
    quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  }
  return Array.from(quantities, ([productId, qty]) => ({ productId, qty }));
}
