import { api, type Endpoint } from '@water/core';
import { eq } from 'drizzle-orm';
import type { AdminAction } from '../../platform/http/mount';
import { isRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { auditLog } from './tables';

type Fields = Partial<Record<string, unknown>>;

/** What may name a person, and what only guards a form against resends and conflicts. */
const UNRECORDED = /phone|^reference$|^entryId$|^draftId$|^was$/i;

export const actionOf = ({ method, path }: Endpoint): string => `${method} ${path}`;

/** Called inside the transaction of everything that an admin does to the marketplace. */
export async function recordAdminAction(
  tx: Tx,
  { admin, endpoint, params, body, result }: AdminAction,
): Promise<void> {
  // What an admin does as any user may, such as editing their own review, is theirs and not recorded.
  if (endpoint.access !== 'admin' && endpoint !== api.failOrder) return;
  if (isRepeat(tx)) return;
  const { reason, ...rest } = (body ?? {}) as Fields;
  const subject: Fields = { ...(result as Fields), ...(params as Fields) };
  const target = subject.id ?? subject.code;
  await tx.db.insert(auditLog).values({
    adminId: admin.id,
    action: actionOf(endpoint),
    target: typeof target === 'string' ? target : null,
    note: typeof reason === 'string' ? reason : null,
    details: Object.fromEntries(Object.entries(rest).filter(([name]) => !UNRECORDED.test(name))),
    at: tx.now,
  });
}

/** An accepted invitation is deleted, so its entries go on to name the user who took it. */
export async function auditInvitee(tx: Tx, invitationId: string, userId: string): Promise<void> {
  await tx.db.update(auditLog).set({ target: userId }).where(eq(auditLog.target, invitationId));
}
