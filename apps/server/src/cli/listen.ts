import type { AddressInfo } from 'node:net';
import { SECOND } from '@water/core';
import { InvalidArgumentError } from 'commander';
import { SetupError } from '../platform/setup-error';
import type { Server } from '../server';

export const LOOPBACK = '127.0.0.1';

const PATIENCE_WITH_CLIENTS = 10 * SECOND;
const PATIENCE_IN_ALL = 13 * SECOND;

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

function shutDown(app: Server['app']): void {
  setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, PATIENCE_WITH_CLIENTS);
  // PostgreSQL rolls back whatever is still under way.
  setTimeout(() => process.exit(), PATIENCE_IN_ALL);
  void app.close().then(() => process.exit());
}

/** Listens until SIGINT or SIGTERM, then finishes the requests in hand. Returns the port. */
export async function listen({ app }: Server, host: string, port: number): Promise<number> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(
      `Port ${port} is in use. Stop the program that has it, or choose another with --port (for serve, PORT).`,
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutDown(app));
  return (app.server.address() as AddressInfo).port;
}
