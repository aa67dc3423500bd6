import { isLockTimeout } from './errors';

const AT_ONCE = 3;

interface Line {
  running: number;
  waiting: { proceed(): void; refuse(error: unknown): void }[];
}

/**
 * Transactions about one thing would wait for one lock, each on a connection of its own. Here all but
 * three wait without one, and are refused together if that lock turns out to be stuck.
 */
export class Turns {
  private readonly lines = new Map<string, Line>();

  async take<Result>(subject: string, transaction: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(subject) ?? { running: 0, waiting: [] };
    this.lines.set(subject, line);
    if (line.running < AT_ONCE) line.running++;
    else await new Promise<void>((proceed, refuse) => line.waiting.push({ proceed, refuse }));
    try {
      return await transaction();
    } catch (error) {
      if (isLockTimeout(error)) for (const { refuse } of line.waiting.splice(0)) refuse(error);
      throw error;
    } finally {
      const next = line.waiting.shift();
      if (next) next.proceed();
      else if (--line.running === 0) this.lines.delete(subject);
    }
  }
}
