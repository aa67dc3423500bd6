import { randomInt, randomUUID } from 'node:crypto';
import {
  type Address,
  api,
  everyDay,
  type Input,
  type Order,
  type Point,
  type Product,
  SECOND,
} from '@water/core';
import { adminApi } from '@water/core/admin';
import { type Dump, standinApi } from '../../src/modes/standin-routes';
import { TRIAL_ADMIN_PHONE } from '../../src/modes/trial-config';
import { Client, type Person, signIn } from './client';

export const CONNAUGHT_PLACE: Point = { lat: 28.6315, lon: 77.2167 };
export const NOIDA: Point = { lat: 28.5355, lon: 77.391 };

/** A one-pixel PNG. */
export const photo = {
  contentType: 'image/png',
  bytes: new Uint8Array(
    Buffer.from(
      'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
      'base64',
    ),
  ),
};

export function newPhone(): string {
  return `+919${randomInt(100_000_000, 1_000_000_000)}`;
}

export interface TestShop {
  id: string;
  name: string;
  owner: Person;
  driver: Person;
  /** A ₹40 Bisleri can, unless other products were asked for. */
  product: Product;
  products: Product[];
}

export interface TestCustomer {
  person: Person;
  address: Address;
}

type ProductFields = Partial<Input<typeof api.createProduct>>;
type OrderFields = Partial<Input<typeof api.placeOrder>>;
export type ShopFields = Input<typeof api.updateShop> & { products?: ProductFields[] };

/** Arranges a market on a running stand-in, through its public API alone. */
export class Market {
  private signedInAdmin?: Promise<Person>;

  constructor(readonly url: string) {}

  get visitor(): Client {
    return new Client(this.url);
  }

  admin(): Promise<Person> {
    return (this.signedInAdmin ??= signIn(this.url, TRIAL_ADMIN_PHONE));
  }

  /** Moves the clock, runs all that is then due, and returns the new time. */
  async advance(milliseconds: number): Promise<Date> {
    return new Date(
      (await this.visitor.call(standinApi.moveClock, { advanceSeconds: milliseconds / SECOND }))
        .now,
    );
  }

  dump(): Promise<Dump> {
    return this.visitor.call(standinApi.dump);
  }

  async person(name = 'Asha Verma', phone = newPhone()): Promise<Person> {
    const person = await signIn(this.url, phone);
    person.user = await person.call(api.updateMe, { name });
    return person;
  }

  /** Lives on the ground floor at Connaught Place, unless told otherwise. */
  async customer({
    name,
    ...fields
  }: Partial<Input<typeof api.createAddress>> & { name?: string } = {}): Promise<TestCustomer> {
    const person = await this.person(name);
    const home = {
      label: 'Home',
      line: '12 Barakhamba Road',
      ...CONNAUGHT_PLACE,
      floor: 0,
      hasLift: false,
    };
    return { person, address: await person.call(api.createAddress, { ...home, ...fields }) };
  }

  /** Accepts the person's newest invitation. */
  async join(person: Person): Promise<Person> {
    const { items } = await person.call(api.listMyInvitations);
    person.user = await person.call(api.acceptInvitation, { id: items[0]?.id ?? 'no invitation' });
    return person;
  }

  async member(
    owner: Person,
    role: 'driver' | 'supplier_staff',
    name = role === 'driver' ? 'Ravi Kumar' : 'Sunita Rao',
  ): Promise<Person> {
    const person = await this.person(name);
    await owner.call(api.inviteMember, { phone: person.phone, role });
    return this.join(person);
  }

  /** Complete and ready to submit: always open, 1 km from Connaught Place, ₹10 a floor after the first. */
  async draftShop({ products = [{}], ...fields }: ShopFields = {}): Promise<TestShop> {
    const {
      name = 'Yamuna Water',
      lat = CONNAUGHT_PLACE.lat + 0.009,
      lon = CONNAUGHT_PLACE.lon,
      serviceRadiusKm = 5,
    } = fields;
    const owner = await this.person('Mohan Gupta');
    const admin = await this.admin();
    const { id } = await admin.call(adminApi.createSupplier, {
      name,
      lat,
      lon,
      serviceRadiusKm,
      ownerPhone: owner.phone,
    });
    await this.join(owner);
    await owner.call(api.updateShop, {
      addressLine: '4 Panchkuian Road',
      carePhone: newPhone(),
      fssaiNumber: `1${randomInt(10 ** 12, 10 ** 13)}`,
      upiId: 'yamuna@upi',
      hours: everyDay({ open: '00:00', close: '00:00' }),
      floorRatePaise: 10_00,
      freeFloors: 1,
      ...fields,
    });
    await owner.call(api.uploadDocument, { kind: 'licence', upload: photo });
    const can = {
      brand: 'Bisleri',
      kind: 'can20l',
      sizeMl: 20_000,
      unitPricePaise: 40_00,
      inStock: 100,
    } as const;
    const made: Product[] = [];
    for (const product of products) {
      const { sizeMl = can.sizeMl } = product;
      const taken = made.some((other) => other.brand === can.brand && other.sizeMl === sizeMl);
      const brand = taken ? `${can.brand} ${made.length + 1}` : can.brand;
      made.push(await owner.call(api.createProduct, { ...can, brand, ...product }));
    }
    return {
      id,
      name,
      owner,
      driver: await this.member(owner, 'driver'),
      product: made[0] as Product,
      products: made,
    };
  }

  /** An approved supplier. */
  async shop(fields?: ShopFields): Promise<TestShop> {
    const shop = await this.draftShop(fields);
    await shop.owner.call(api.submitShop);
    await (await this.admin()).call(adminApi.approveSupplier, { id: shop.id, checks: ['licence'] });
    return shop;
  }

  /** A request for one of the shop's first product, in cash, at the quoted total. */
  async orderRequest(
    { person, address }: TestCustomer,
    shop: TestShop,
    fields: OrderFields = {},
  ): Promise<Input<typeof api.placeOrder>> {
    const basket = {
      supplierId: shop.id,
      addressId: address.id,
      items: [{ productId: shop.product.id, qty: 1 }],
      ...fields,
    };
    const expectedTotalPaise =
      fields.expectedTotalPaise ?? (await person.call(api.quoteOrder, basket)).totalPaise;
    return { paymentMethod: 'cash', retryKey: randomUUID(), ...basket, expectedTotalPaise };
  }

  /** Places an order and takes it as far as `stage`. Returns it as its customer sees it. */
  async order(
    customer: TestCustomer,
    shop: TestShop,
    stage: 'placed' | 'accepted' | 'out_for_delivery' | 'delivered' = 'placed',
    fields?: OrderFields,
  ): Promise<Order> {
    const placed = await customer.person.call(
      api.placeOrder,
      await this.orderRequest(customer, shop, fields),
    );
    if (stage === 'placed') return placed;
    const { id, deliveryCode = '' } = placed;
    if (placed.paymentMethod === 'upi') await shop.owner.call(api.confirmPayment, { id });
    await shop.owner.call(api.acceptOrder, { id });
    await shop.owner.call(api.assignDriver, { id, driverId: shop.driver.id });
    if (stage !== 'accepted') await shop.driver.call(api.startDelivery, { id });
    if (stage === 'delivered')
      await shop.driver.call(api.enterCode, { id, code: deliveryCode, entryId: randomUUID() });
    return customer.person.call(api.getOrder, { id });
  }
}
