import { EventEmitter } from 'node:events';
import type { Logger } from './log';

/** A kind of signal between server processes. Its data holds ids, never personal data. */
export interface Topic<Data> {
  readonly name: string;
  /** Never set: it only carries the type. */
  readonly data?: Data;
}

export function topic<Data>(name: string): Topic<Data> {
  return { name };
}

export type Signal = [topic: string, data: unknown];

/** Raised in this process alone, after a break in which signals may have been missed. */
export const signalsMissed = topic<null>('signals_missed');

/** PostgreSQL refuses a payload of 8,000 bytes. Signals are ASCII, so length is size. */
const PAYLOAD_ROOM = 7900;

/** Packs signals, in order, into as few NOTIFY payloads as hold them. */
export function packSignals(signals: readonly Signal[]): string[] {
  const payloads: string[] = [];
  for (const signal of signals) {
    const text = JSON.stringify(signal);
    const last = payloads.at(-1);
    if (last && last.length + text.length < PAYLOAD_ROOM)
      payloads[payloads.length - 1] = `${last},${text}`;
    else payloads.push(text);
  }
  return payloads;
}

/** Hands each committed signal to its subscribers, in every process, the sender's too. */
export class Bus {
  private readonly emitter = new EventEmitter({ captureRejections: true });

  constructor(log: Logger) {
    this.emitter.on('error', (err) => log.error({ err }, 'a signal handler failed'));
  }

  subscribe<Data>({ name }: Topic<Data>, handler: (data: Data) => unknown): void {
    this.emitter.on(name, async (data: Data) => handler(data));
  }

  receive(payload: string): void {
    for (const [name, data] of JSON.parse(`[${payload}]`) as Signal[])
      this.emitter.emit(name, data);
  }

  reportBreak(): void {
    this.emitter.emit(signalsMissed.name, null);
  }
}
