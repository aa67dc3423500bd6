import './event-globals';
import {
  api,
  durations,
  limits,
  SECOND,
  SOCKET_PATH,
  type ClientEvent,
  type ClientEventData,
  type ServerEvent,
  type ServerEventData,
  type ServerFrame,
} from '@water/core';
import ReconnectingSocket from 'partysocket/ws';
import { AppState } from 'react-native';
import { serverUrl } from '@/constants/server';
import { asFailure, type Failure } from '@/utils/failures';
import { observable } from '@/utils/observable';
import { online } from './connection';
import { request } from './http';
import { accessToken } from '@/services/account/tokens';

const ANSWER_WITHIN = 10 * SECOND;

export const socketConnected = observable(false);

const listeners = new Set<(frame: ServerFrame) => void>();
let socket: ReconnectingSocket | undefined;
let lastRef = 0;

export function onSocketEvent<E extends ServerEvent>(
  event: E,
  handler: (data: ServerEventData<E>) => void,
): () => void {
  const listener = (frame: ServerFrame): void => {
    if (frame.event === event) handler(frame.data as ServerEventData<E>);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The server drops a connection that sends it a larger frame. */
export function fitsOneFrame<E extends ClientEvent>(event: E, data: ClientEventData<E>): boolean {
  const frame = JSON.stringify({ event, data, ref: String(Number.MAX_SAFE_INTEGER) });
  return new TextEncoder().encode(frame).length <= limits.socketFrameBytes;
}

/** Resolves when the server has taken the event; throws a `Failure` otherwise. */
export function sendOverSocket<E extends ClientEvent>(
  event: E,
  data: ClientEventData<E>,
): Promise<void> {
  const ref = String(++lastRef);
  return new Promise((resolve, reject) => {
    if (!socket?.send(JSON.stringify({ event, data, ref }))) return reject({ code: 'offline' });
    const settle = (failure?: Failure): void => {
      clearTimeout(timer);
      for (const stop of stops) stop();
      if (failure) reject(failure);
      else resolve();
    };
    const timer = setTimeout(() => settle({ code: 'timeout' }), ANSWER_WITHIN);
    const stops = [
      onSocketEvent('ack', (ack) => ack.ref === ref && settle()),
      onSocketEvent('error', (error) => error.ref === ref && settle(asFailure(error))),
      socketConnected.subscribe(() => settle({ code: 'offline' })),
    ];
  });
}

/** The call renews an expired token, and signs out a user whose sign-in has ended. */
async function urlWithFreshToken(): Promise<string> {
  await request(api.getMe, undefined, { background: true });
  return `${serverUrl.replace(/^http/, 'ws')}${SOCKET_PATH}?token=${await accessToken()}`;
}

/** Keeps the one socket open until the returned function is called. */
export function openSocket(): () => void {
  const opened = new ReconnectingSocket(urlWithFreshToken, undefined, {
    minReconnectionDelay: SECOND,
    maxReconnectionDelay: 30 * SECOND,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: ANSWER_WITHIN,
    maxEnqueuedMessages: 0,
  });
  socket = opened;
  opened.onopen = () => socketConnected.set(true);
  opened.onclose = () => socketConnected.set(false);
  opened.onmessage = ({ data }: { data: string }) => {
    const frame = JSON.parse(data) as ServerFrame;
    for (const listener of [...listeners]) listener(frame);
  };

  // A connection that died without closing shows only as an unanswered heartbeat.
  const beat = (): void => {
    if (!socketConnected.get()) return;
    sendOverSocket('heartbeat', {}).catch((error: unknown) => {
      if (asFailure(error).code === 'timeout') opened.reconnect();
    });
  };
  const resume = (): void => (socketConnected.get() ? beat() : opened.reconnect());
  const heartbeat = setInterval(beat, durations.heartbeat);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const stopWatching = online.subscribe(() => (online.get() ? resume() : beat()));

  return () => {
    clearInterval(heartbeat);
    appState.remove();
    stopWatching();
    socket = undefined;
    opened.close();
    socketConnected.set(false);
  };
}
