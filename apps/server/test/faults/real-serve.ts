import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { api } from '@water/core';
import { Client } from '../support/client';
import { emptyDatabase } from '../support/server';

/** Takes Kannel's place where a test needs it slow or down. */
export class Gateway {
  readonly messages: { to: string; text: string }[] = [];
  /** What it does with each request. */
  mood: 'taking' | 'silent' | 'down' = 'taking';
  private readonly unanswered: ServerResponse[] = [];
  private readonly server = createServer((request, response) => {
    if (this.mood === 'down') return void response.writeHead(503).end();
    const query = new URL(request.url!, 'http://gateway').searchParams;
    this.messages.push({ to: query.get('to')!, text: query.get('text')! });
    if (this.mood === 'silent') this.unanswered.push(response);
    else response.writeHead(202).end();
  });

  /** Listens, and returns the settings that `serve` needs to use it with a new database. */
  async start(): Promise<NodeJS.ProcessEnv & { DATABASE_URL: string }> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return {
      DATABASE_URL: await emptyDatabase(),
      SECRET: randomBytes(32).toString('hex'),
      PORT: '0',
      KANNEL_URL: `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/`,
      KANNEL_USERNAME: 'water',
      KANNEL_PASSWORD: 'water',
      SMS_SENDER: 'WATER',
      // pg warns of a query sent to a busy client, which its next version refuses.
      NODE_OPTIONS: '--throw-deprecation',
    };
  }

  recover(): void {
    this.mood = 'taking';
    for (const response of this.unanswered.splice(0)) response.writeHead(202).end();
  }

  codesFor(phone: string): string[] {
    return this.messages.filter(({ to }) => to === phone).map(({ text }) => /\d{6}/.exec(text)![0]);
  }

  async signIn(url: string, phone: string, deviceToken?: string) {
    const visitor = new Client(url);
    await visitor.call(api.requestSmsCode, { phone, deviceToken });
    return visitor.call(api.verifySmsCode, {
      phone,
      code: this.codesFor(phone).at(-1)!,
      deviceToken,
    });
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }
}
