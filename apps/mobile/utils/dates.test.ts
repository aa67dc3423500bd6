import { showLanguage } from '@/services/account/language';
import { formatAgo, formatCountdown, formatDateTime, formatTimeOfDay, formatWhen } from './dates';

const justPastMidnightInIndia = '2027-01-05T18:35:00Z';
const now = Date.parse('2027-01-06T06:00:00Z');

afterEach(() => showLanguage('en'));

test('days and times are those of India', () => {
  expect(formatDateTime(justPastMidnightInIndia)).toBe('6 Jan 2027, 12:05 am');
  expect(formatWhen(justPastMidnightInIndia, now)).toBe('Today, 12:05 am');
  expect(formatWhen('2027-01-05T18:25:00Z', now)).toBe('Yesterday, 11:55 pm');
  expect(formatWhen('2027-01-04T18:25:00Z', now)).toBe('4 Jan 2027, 11:55 pm');
  expect(formatTimeOfDay('21:00')).toBe('9:00 pm');
});

test('Hindi has Hindi words and the digits 0 to 9', async () => {
  await showLanguage('hi');
  expect(formatDateTime(justPastMidnightInIndia)).toBe('6 जनवरी 2027, रात 12:05');
  expect(['08:56', '13:00', '19:59', '20:00'].map(formatTimeOfDay)).toEqual([
    'सुबह 8:56',
    'दोपहर 1:00',
    'शाम 7:59',
    'रात 8:00',
  ]);
  expect(formatAgo(now - 120_000, now)).toBe('2 मिनट पहले');
});

test('a clock that is behind shows no future age and no negative countdown', () => {
  expect(formatAgo(now + 5000, now)).toBe('1 second ago');
  expect([-1, 59_001, 600_000].map(formatCountdown)).toEqual(['0:00', '1:00', '10:00']);
});
