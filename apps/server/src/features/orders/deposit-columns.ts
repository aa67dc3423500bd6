import { boolean, integer } from 'drizzle-orm/pg-core';

/** Core's `doorMoneyFields` says what each means. */
export const depositColumns = {
  depositRatePaise: integer().notNull().default(0),
  emptiesReturned: integer(),
  depositPaise: integer().notNull().default(0),
  emptiesConfirmed: boolean().notNull().default(false),
  upiAtDoor: boolean().notNull().default(false),
};
