import { expect, test } from 'vitest';
import { parseIndianDate, toIndianDate } from './dates';

test.each([
  '04/03/2027',
  '4-3-27',
  '4.3.2027',
  '4 Mar 2027',
  '4th March, 2027',
  'March 4, 2027',
  '2027-03-04',
  '०४/०३/२०२७',
  '4 मार्च 2027',
  toIndianDate('2027-03-04'),
])('%s is the 4th of March', (typed) => {
  expect(parseIndianDate(typed)).toBe('2027-03-04');
});

test.each(['', '31/02/2027', '03/31/2027', '4 Ma 2027', '4/3', '4/3/1927', '0/3/2027', 'tomorrow'])(
  '%j is not a date',
  (typed) => {
    expect(parseIndianDate(typed)).toBeNull();
  },
);
