import { test } from '@playwright/test';
import { Market } from '../../apps/server/test/support/market';
import { createDatabase } from '../../apps/server/test/support/postgres';
import { type ServerProcess, startProcess } from '../../apps/server/test/support/process';

const adminUrl = process.env.TEST_POSTGRES_URL;

/** An empty market in a server process of its own. */
export class Standin extends Market {
  clockHasLeapt = false;

  private constructor(
    private running: ServerProcess,
    private readonly command: string[],
  ) {
    super(running.url);
  }

  static async start({ smsLimits }: { smsLimits: boolean }): Promise<Standin> {
    const command = [
      'standin',
      ...(adminUrl ? ['--database-url', await createDatabase(adminUrl)] : []),
      ...(smsLimits ? [] : ['--no-sms-limits']),
    ];
    return new Standin(await startProcess([...command, '--port', '0']), command);
  }

  get logs(): string[] {
    return this.running.lines;
  }

  override advance(milliseconds: number): Promise<Date> {
    this.clockHasLeapt ||= milliseconds > 0;
    return super.advance(milliseconds);
  }

  /** Kills the server, runs `whileDown`, and starts it again with the same port, data and time. */
  async restart(whileDown?: () => Promise<void>): Promise<void> {
    test.skip(!adminUrl, 'Only PostgreSQL keeps the data over a restart');
    const lead = (await this.advance(0)).getTime() - Date.now();
    await this.stop();
    await whileDown?.();
    this.running = await startProcess([...this.command, '--port', new URL(this.url).port]);
    await this.advance(Math.max(0, lead));
  }

  stop(): Promise<void> {
    return this.running.stop('SIGKILL');
  }
}
