import { MINUTE, SECOND } from '@water/core';
import { noteServerTime, serverLead } from './server-clock';

const SERVER_TIME = Date.parse('2027-01-06T10:00:00Z');
const header = new Date(SERVER_TIME).toUTCString();

function hearReply(phoneAhead: number, takes: number, date: unknown = header) {
  jest.useFakeTimers({ now: SERVER_TIME + phoneAhead + takes });
  noteServerTime(date, SERVER_TIME + phoneAhead);
}

beforeEach(() => serverLead.set(0));

test.each([7 * MINUTE, -7 * MINUTE])('a phone %d ms ahead is corrected to the second', (ahead) => {
  hearReply(ahead, 200);
  expect(Math.abs(serverLead.get() + ahead)).toBeLessThanOrEqual(SECOND);
});

test('a slow reply, or one with no date, leaves a right clock alone', () => {
  hearReply(0, 14 * SECOND);
  hearReply(MINUTE, 0, null);
  expect(serverLead.get()).toBe(0);
});
