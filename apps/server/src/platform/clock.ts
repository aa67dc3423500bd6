export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Keeps ticking, and can be moved forward. */
export class MovableClock implements Clock {
  private offset = 0;

  now(): Date {
    return new Date(Date.now() + this.offset);
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
  }
}
