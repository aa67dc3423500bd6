import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint, Input } from '@water/core';
import getPort from 'get-port';
import type { Attempt, Person } from '../support/client';
import { type ServerProcess, startProcess } from '../support/process';

const MOST_TRIES = 600;

/** The second process's log is never read. */
async function launch(command: string[], index: number): Promise<ServerProcess> {
  const started = await startProcess(command, { NODE_OPTIONS: '--throw-deprecation' });
  if (index === 1) started.stallLog();
  return started;
}

/** Two server processes on one database, each of which can be killed and started again. */
export class Fleet {
  private turn = 0;
  /** Requests that met a dead process or database, and were sent again. */
  resent = 0;
  private frozen?: ServerProcess;
  private readonly waiting = new Set<() => void>();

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
    return new Fleet(commands, await Promise.all(commands.map(launch)));
  }

  async crash(index: number): Promise<void> {
    await this.processes[index].stop('SIGKILL');
    this.processes[index] = await launch(this.commands[index], index);
  }

  /** Stops a process dead, in the middle of whatever it is doing, until `meanwhile` is done. */
  async freeze(index: number, meanwhile: () => Promise<unknown>): Promise<void> {
    this.frozen = this.processes[index];
    process.kill(this.frozen.pid, 'SIGSTOP');
    for (const giveUp of this.waiting) giveUp();
    await meanwhile();
    process.kill(this.frozen.pid, 'SIGCONT');
    this.frozen = undefined;
  }

  /** Undefined if the process is dead or frozen. What a frozen one was sent, it does on waking. */
  private attempt<E extends Endpoint>(
    person: Person,
    endpoint: E,
    input: Input<E>,
  ): Promise<Attempt<E> | void> {
    const live = this.processes.filter((each) => each !== this.frozen);
    const target = live[this.turn++ % live.length];
    return new Promise((resolve, reject) => {
      const giveUp = () => target === this.frozen && resolve();
      this.waiting.add(giveUp);
      person
        .at(target.url)
        .attempt(endpoint, input)
        .then(resolve, (error: unknown) => (error instanceof TypeError ? resolve() : reject(error)))
        .finally(() => this.waiting.delete(giveUp));
    });
  }

  /** Sends the same request to the processes in turn until one gives an answer, as a phone would. */
  async insist<E extends Endpoint>(
    person: Person,
    endpoint: E,
    input: Input<E>,
  ): Promise<Attempt<E>> {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const outcome = await this.attempt(person, endpoint, input);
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
