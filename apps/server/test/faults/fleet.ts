import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint, Input } from '@water/core';
import getPort from 'get-port';
import type { Attempt, Person } from '../support/client';
import { type ServerProcess, startProcess } from '../support/process';

const MOST_TRIES = 600;

/** Two server processes on one database, each of which can be killed and started again. */
export class Fleet {
  private turn = 0;
  /** Requests that met a dead process or database, and were sent again. */
  resent = 0;

  private constructor(
    private readonly commands: string[][],
    readonly processes: ServerProcess[],
  ) {}

  static async start(databaseUrl: string): Promise<Fleet> {
    const ports = await Promise.all([getPort(), getPort()]);
    const commands = ports.map((port) => [
      'standin',
      '--port',
      String(port),
      '--database-url',
      databaseUrl,
    ]);
    return new Fleet(commands, await Promise.all(commands.map((command) => startProcess(command))));
  }

  async crash(index: number): Promise<void> {
    await this.processes[index].stop('SIGKILL');
    this.processes[index] = await startProcess(this.commands[index]);
  }

  /** Sends the same request to the processes in turn until one gives an answer, as a phone would. */
  async insist<E extends Endpoint>(
    person: Person,
    endpoint: E,
    input: Input<E>,
  ): Promise<Attempt<E>> {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const caller = person.at(this.processes[this.turn++ % this.processes.length].url);
      const outcome = await caller.attempt(endpoint, input).catch((error: unknown) => {
        if (!(error instanceof TypeError)) throw error;
      });
      if (outcome && (outcome.ok || outcome.refused.status !== 503)) return outcome;
      this.resent++;
      await sleep(25 * Math.min(tries, 4));
    }
    throw new Error(`No answer to ${endpoint.path}`);
  }

  async stop(): Promise<void> {
    await Promise.all(this.processes.map((each) => each.stop()));
  }
}
