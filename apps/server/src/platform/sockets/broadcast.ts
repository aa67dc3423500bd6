import { socketCloseCodes } from '@water/core';
import { topic } from '../bus';
import type { Services, Tx } from '../services';
import type { Audience, Frame } from './hub';

/** The frames that hold ids alone, and so may cross between processes as they are. */
type IdFrame = Extract<
  Frame,
  { event: 'order:status' | 'order:changed' | 'account:changed' | 'schedule:changed' }
>;

const frames = topic<{ to: Audience[]; frame: IdFrame }>('frame');
const closings = topic<Audience>('close');
const joinings = topic<{ who: Audience; joins: Audience }>('join');

/** Sends a frame to an audience's sockets on every process, once the transaction commits. */
export function broadcast(tx: Tx, to: Audience[], frame: IdFrame): void {
  tx.publish(frames, { to, frame });
}

export function announceAccountChange(tx: Tx, to: Audience): void {
  broadcast(tx, [to], { event: 'account:changed', data: {} });
}

export function closeSockets(tx: Tx, of: Audience): void {
  tx.publish(closings, of);
}

/** Adds sockets that are already open to another audience. */
export function joinAudience(tx: Tx, who: Audience, joins: Audience): void {
  tx.publish(joinings, { who, joins });
}

export function relayBroadcasts({ bus, sockets }: Services): void {
  bus.subscribe(frames, ({ to, frame }) => sockets.send(to, frame));
  bus.subscribe(closings, (audience) => {
    for (const socket of sockets.of(audience)) socket.close(socketCloseCodes.signInEnded);
  });
  bus.subscribe(joinings, ({ who, joins }) => {
    for (const socket of sockets.of(who)) sockets.join(socket, joins);
  });
}
