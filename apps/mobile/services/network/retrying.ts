import { SECOND } from '@water/core';
import { online } from './connection';

const RETRY_EVERY = 5 * SECOND;

/** Sends a queue when the connection changes, and every few seconds. Returns the way to stop. */
export function keepRetrying(send: () => Promise<void>): () => void {
  const retry = (): void => void send();
  const timer = setInterval(retry, RETRY_EVERY);
  const stopListening = online.subscribe(retry);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
