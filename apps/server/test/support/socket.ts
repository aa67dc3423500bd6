import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  api,
  type ClientEvent,
  type ClientEventData,
  type ServerEvent,
  type ServerEventData,
  type ServerFrame,
  SOCKET_PATH,
} from '@water/core';
import { WebSocket } from 'ws';
import type { Person } from './client';

const PATIENCE = 20_000;

/** A real socket that keeps every frame it gets. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;

  constructor(readonly raw: WebSocket) {
    raw.on('message', (text: Buffer) => this.frames.push(JSON.parse(text.toString())));
    this.closed = new Promise((resolve) => raw.once('close', resolve));
  }

  all<E extends ServerEvent>(event: E): ServerEventData<E>[] {
    return this.frames
      .filter((frame) => frame.event === event)
      .map(({ data }) => data as ServerEventData<E>);
  }

  /** The first such frame, whether it has come already or comes later. */
  async next<E extends ServerEvent>(
    event: E,
    matches: (data: ServerEventData<E>) => boolean = () => true,
  ): Promise<ServerEventData<E>> {
    const signal = AbortSignal.timeout(PATIENCE);
    while (!this.all(event).some(matches)) await once(this.raw, 'message', { signal });
    return this.all(event).find(matches) as ServerEventData<E>;
  }

  /** Sends a frame and waits for its answer: undefined if it was taken, or else the error. */
  async send<E extends ClientEvent>(
    event: E,
    data: ClientEventData<E>,
  ): Promise<ServerEventData<'error'> | undefined> {
    const ref = randomUUID();
    const signal = AbortSignal.timeout(PATIENCE);
    this.raw.send(JSON.stringify({ event, data, ref }));
    while (!this.frames.some((frame) => 'ref' in frame.data && frame.data.ref === ref))
      await once(this.raw, 'message', { signal });
    return this.all('error').find((error) => error.ref === ref);
  }

  async close(): Promise<void> {
    this.raw.close();
    await this.closed;
  }
}

export async function openSocket(person: Person): Promise<TestSocket> {
  // Renews the access token if the clock has been moved past it.
  await person.attempt(api.getMe);
  const socket = new TestSocket(
    new WebSocket(
      `${person.url.replace('http', 'ws')}${SOCKET_PATH}?token=${person.tokens.accessToken}`,
    ),
  );
  await once(socket.raw, 'open');
  return socket;
}
