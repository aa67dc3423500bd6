import websocket from '@fastify/websocket';
import { durations, limits, SOCKET_PATH, socketCloseCodes } from '@water/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket, WebSocketServer } from 'ws';
import { signalsMissed } from '../bus';
import { frameLimit } from '../http/request-limit';
import type { Authenticator, Principal } from '../principal';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { relayBroadcasts } from './broadcast';
import { type FrameAnswerer, frameAnswerer, type FrameHandler } from './frames';
import { sendText } from './hub';

const SERVICE_RESTART = 1012;

/** Answers frames in order, and reads no more while one is in hand, so a flood waits in TCP. */
function answerInOrder(socket: WebSocket, opening: FastifyRequest, answer: FrameAnswerer): void {
  let last: Promise<void> = Promise.resolve();
  socket.on('message', (message: Buffer) => {
    socket.pause();
    const turn = last.then(async () => {
      for (const frame of await answer(message.toString(), opening))
        sendText(socket, JSON.stringify(frame));
      if (last === turn) socket.resume();
    });
    last = turn;
  });
}

/** Drops sockets that answered no ping since the last round. Returns the way to stop. */
function dropSilentSockets(server: WebSocketServer): () => void {
  const awaited = new WeakSet<WebSocket>();
  server.on('connection', (socket) => socket.on('pong', () => awaited.delete(socket)));
  const timer = setInterval(() => {
    for (const socket of server.clients) {
      if (awaited.has(socket)) socket.terminate();
      else socket.ping();
      awaited.add(socket);
    }
  }, durations.heartbeat);
  return () => clearInterval(timer);
}

export async function mountSocket(
  app: FastifyInstance,
  handlers: readonly FrameHandler[],
  services: Services,
  authenticator: Authenticator,
): Promise<void> {
  const { sockets, bus, config } = services;
  const countFrame = config.rateLimits.requestsPerMinute ? frameLimit(app) : undefined;
  const answer = frameAnswerer(handlers, services, authenticator, countFrame);
  await app.register(websocket, {
    options: { maxPayload: limits.socketFrameBytes },
    // `ws` has already closed the socket, with a code that names the broken limit.
    errorHandler: () => undefined,
  });
  const stopPinging = dropSilentSockets(app.websocketServer);
  app.addHook('onClose', async () => stopPinging());
  relayBroadcasts(services);
  // Clients refetch when they reconnect, which makes up for whatever this process missed.
  bus.subscribe(signalsMissed, () =>
    app.websocketServer.clients.forEach((socket) => socket.close(SERVICE_RESTART)),
  );

  app.get<{ Querystring: { token?: unknown } }>(
    SOCKET_PATH,
    {
      websocket: true,
      onRequest: [
        async (request) => {
          request.user = await authenticator.byAccessToken(String(request.query.token));
        },
      ],
    },
    (socket, request) => {
      const user = request.user as Principal;
      if (sockets.of(`user:${user.id}`).size >= limits.sockets) {
        return socket.close(
          socketCloseCodes.tooMany,
          `At most ${limits.sockets} sockets for a user`,
        );
      }
      sockets.add(socket, user);
      answerInOrder(socket, request, answer);
      // A sign-out or removal between the check above and joining the hub would have missed this socket.
      authenticator.bySession(user.sessionId).then(
        ({ supplierId }) => supplierId === user.supplierId || socket.close(SERVICE_RESTART),
        (error: unknown) =>
          socket.close(error instanceof Refusal ? socketCloseCodes.signInEnded : SERVICE_RESTART),
      );
    },
  );
}
