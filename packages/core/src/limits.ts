const KB = 1024;
const MB = 1024 * KB;

/** Sizes and counts past which input is refused. Text limits count characters as a person does. */
export const limits = {
  jsonBodyBytes: 64 * KB,
  socketFrameBytes: 8 * KB,
  photoBytes: 5 * MB,
  importFileBytes: 10 * MB,
  name: 80,
  line: 300,
  review: 500,
  chatMessage: 1000,
  /** Room for a pasted maps link. */
  placeQuery: 1000,
  terms: 10_000,
  orderLines: 30,
  quantity: 20,
  addresses: 30,
  products: 500,
  pageSize: 100,
  floor: 40,
  spansADay: 6,
  stock: 1_000_000,
  // These three keep the largest possible total inside a 32-bit column.
  unitPricePaise: 10_000_00,
  canDepositPaise: 1_000_00,
  empties: 100,
  floorRatePaise: 500_00,
  platformFeePaise: 1_000_00,
  platformPaymentPaise: 1_00_00_000_00,
  minRadiusKm: 0.5,
  maxRadiusKm: 25,
  openOrders: 10,
  sockets: 10,
  transfers: 2,
  cancellationsAnHour: 5,
  unconfirmedClaims: 3,
} as const;
