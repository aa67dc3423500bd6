import type { ServerEvent, serverEvents } from '@water/core';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Principal } from '../principal';

/** `supplier:` reaches a supplier's staff, not its drivers. */
export type Audience = `${'user' | 'session' | 'supplier' | 'driver'}:${string}`;

/** Reaches a user only while they drive for this supplier: a closed order still names one who has left. */
export function driverAudience(supplierId: string, driverId: string): Audience {
  return `driver:${supplierId}:${driverId}`;
}

/** The audience that a user belongs to by working for a supplier. */
export function workAudience({
  id,
  role,
  supplierId,
}: Pick<Principal, 'id' | 'role' | 'supplierId'>): Audience | null {
  if (!supplierId) return null;
  return role === 'driver' ? driverAudience(supplierId, id) : `supplier:${supplierId}`;
}

export type Frame = {
  [E in ServerEvent]: { event: E; data: z.input<(typeof serverEvents)[E]> };
}[ServerEvent];

/** A reader this far behind is dropped; it refetches when it returns. */
const MOST_UNSENT_BYTES = 256 * 1024;

export function sendText(socket: WebSocket, text: string): boolean {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  if (socket.readyState !== socket.OPEN) return false;
  socket.send(text);
  return true;
}

/** This process's sockets, by audience. To reach every process, use `broadcast`. */
export class SocketHub {
  private readonly audiences = new Map<Audience, Set<WebSocket>>();

  add(socket: WebSocket, user: Principal): void {
    this.join(socket, `user:${user.id}`);
    this.join(socket, `session:${user.sessionId}`);
    const work = workAudience(user);
    if (work) this.join(socket, work);
  }

  join(socket: WebSocket, audience: Audience): void {
    const members = this.audiences.get(audience) ?? new Set();
    this.audiences.set(audience, members.add(socket));
    socket.once('close', () => {
      if (members.delete(socket) && members.size === 0) this.audiences.delete(audience);
    });
  }

  of(audience: Audience): ReadonlySet<WebSocket> {
    return this.audiences.get(audience) ?? new Set();
  }

  reaches(to: readonly Audience[]): boolean {
    return to.some((audience) => this.audiences.has(audience));
  }

  /** Returns how many sockets took the frame. */
  send(to: readonly Audience[], frame: Frame): number {
    if (!this.reaches(to)) return 0;
    const text = JSON.stringify(frame);
    const sockets = new Set(to.flatMap((audience) => [...this.of(audience)]));
    return [...sockets].filter((socket) => sendText(socket, text)).length;
  }
}
