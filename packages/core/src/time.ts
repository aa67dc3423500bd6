export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const INDIA_TIME_ZONE = 'Asia/Kolkata';
/** India has one zone and no daylight saving, so a fixed offset is exact. */
export const INDIA_OFFSET = 5.5 * HOUR;

/** How long each thing in the product lasts, in milliseconds. */
export const durations = {
  smsCode: 5 * MINUTE,
  smsResend: 30 * SECOND,
  accessToken: 15 * MINUTE,
  /** An Indian number can go to someone else after this long unused. */
  numberReissue: 90 * DAY,
  idleSignIn: 90 * DAY,
  invitation: 7 * DAY,
  acceptOrder: 15 * MINUTE,
  payByUpi: 10 * MINUTE,
  stalledOrder: 3 * HOUR,
  afterClosing: 24 * HOUR,
  editRating: 7 * DAY,
  ping: 10 * SECOND,
  heartbeat: 25 * SECOND,
} as const;

export function after(start: Date, milliseconds: number): Date {
  return new Date(start.getTime() + milliseconds);
}

/** The calendar day in India, as `YYYY-MM-DD`. */
export function indianDay(at: Date): string {
  return after(at, INDIA_OFFSET).toISOString().slice(0, 10);
}

/** The day that is `days` after a calendar day. Both are `YYYY-MM-DD`. */
export function dayAfter(day: string, days: number): string {
  return after(new Date(day), days * DAY)
    .toISOString()
    .slice(0, 10);
}

/** Weeks run from Monday to Sunday. */
export function mondayOf(day: string): string {
  return dayAfter(day, -((new Date(day).getUTCDay() + 6) % 7));
}

export function firstOfMonth(day: string): string {
  return `${day.slice(0, 8)}01`;
}

/** The moment at which a calendar day (`YYYY-MM-DD`) begins in India. */
export function startOfIndianDay(day: string): Date {
  return after(new Date(day), -INDIA_OFFSET);
}
