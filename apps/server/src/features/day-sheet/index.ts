import { api, indianDay } from '@water/core';
import Papa from 'papaparse';
import { only } from '../../platform/database/rows';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { FORMULA } from '../statements/csv';
import { recordHandover, reverseHandover } from './handovers';
import { type DayLine, readDaySheet } from './sheet';

const columns: Record<string, (line: DayLine) => string | number> = {
  Day: (line) => line.day,
  Driver: (line) => line.driverName,
  Delivered: (line) => line.delivered,
  'Cans out': (line) => line.cansOut,
  'Empties back': (line) => line.emptiesBack,
  'Cash taken (₹)': (line) => line.cashTakenPaise / 100,
  'UPI at the door (₹)': (line) => line.upiAtDoorPaise / 100,
  'Handed over (₹)': (line) => line.handedOverPaise / 100,
  'Still holds (₹)': (line) => line.holdingPaise / 100,
  'Unpaid orders': (line) => line.unpaid.map(({ number }) => `#${number}`).join(' '),
};

export const daySheet: Feature = {
  routes: [
    route(api.getDaySheet, async ({ db, now, user, query: { day = indianDay(now) } }) => ({
      items: await readDaySheet(db, user.supplierId, day),
      nextCursor: null,
    })),
    route(api.downloadDaySheet, async ({ db, now, user, query: { day = indianDay(now) } }) => {
      const lines = await readDaySheet(db, user.supplierId, day);
      const rows = lines.map((line) => Object.values(columns).map((cell) => cell(line)));
      return {
        contentType: 'text/csv; charset=utf-8',
        content:
          Papa.BYTE_ORDER_MARK +
          Papa.unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA }),
        fileName: `day-sheet-${day}.csv`,
      };
    }),
    route(api.getMyDay, async ({ db, now, user, query: { day = indianDay(now) } }) =>
      only(await readDaySheet(db, user.supplierId, day, user.id)),
    ),
    route(api.recordHandover, ({ transact, user, body }) =>
      transact((tx) => recordHandover(tx, user.supplierId, body)),
    ),
    route(api.reverseHandover, ({ transact, user, params, body }) =>
      transact((tx) => reverseHandover(tx, user.supplierId, params.id, body.reason)),
    ),
  ],
};
