import fc from 'fast-check';
import { expect, test } from 'vitest';
import { everyDay, type Hours, openState, parseTimeOfDay, weekdays } from './hours';
import { after, MINUTE } from './time';

const pad = (value: number) => String(value).padStart(2, '0');
const time = fc
  .tuple(fc.nat(23), fc.constantFrom(0, 30, 59))
  .map(([hour, minute]) => `${pad(hour)}:${pad(minute)}`);
const spans = fc.array(fc.record({ open: time, close: time }), { maxLength: 2 });
const week = fc.record(
  Object.fromEntries(weekdays.map((day) => [day, spans])),
) as fc.Arbitrary<Hours>;
const moment = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

const delhiClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Kolkata',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

/** Reads the sign on the door against a wall clock in Delhi. */
function signSaysOpen(hours: Hours, at: Date) {
  const [day, now] = delhiClock.format(at).toLowerCase().split(/,? /);
  const today = weekdays.indexOf(day as (typeof weekdays)[number]);
  return (
    hours[weekdays[today]].some(
      ({ open, close }) => open <= now && (close <= open || now < close),
    ) || hours[weekdays.at(today - 1)!].some(({ open, close }) => close <= open && now < close)
  );
}

test('open means what the sign and a Delhi clock say, across midnight and the end of the week', () => {
  fc.assert(
    fc.property(week, moment, (hours, at) => {
      const { openNow, nextOpenAt } = openState({ isOpen: true, hours }, at);
      expect(openNow).toBe(signSaysOpen(hours, at));
      if (!nextOpenAt) return;
      expect(nextOpenAt > at && signSaysOpen(hours, nextOpenAt)).toBe(true);
      expect(signSaysOpen(hours, after(nextOpenAt, -MINUTE))).toBe(false);
    }),
    { numRuns: 1000 },
  );
});

test('06:00 to 21:00 is open at 01:00 UTC, and at 16:00 UTC is closed until morning', () => {
  const shop = { isOpen: true, hours: everyDay({ open: '06:00', close: '21:00' }) };
  expect(openState(shop, new Date('2027-01-06T01:00Z')).openNow).toBe(true);
  expect(openState(shop, new Date('2027-01-06T16:00Z'))).toEqual({
    openNow: false,
    nextOpenAt: new Date('2027-01-07T00:30Z'),
  });
  expect(openState({ ...shop, isOpen: false }, new Date('2027-01-06T01:00Z'))).toEqual({
    openNow: false,
    nextOpenAt: null,
  });
});

test.each([
  ['6', '06:00'],
  ['6.30', '06:30'],
  ['0630', '06:30'],
  ['9 PM', '21:00'],
  ['12am', '00:00'],
  ['12:15 p.m.', '12:15'],
  ['24:00', '00:00'],
  ['२१:००', '21:00'],
  ['24:30', null],
  ['13 pm', null],
  ['6:60', null],
  ['', null],
])('the time %j is %j', (typed, parsed) => {
  expect(parseTimeOfDay(typed)).toBe(parsed);
});
