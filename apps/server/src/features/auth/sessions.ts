import { after, durations, type Tokens } from '@water/core';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { gathered } from '../../platform/database/gathered';
import { given, prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Authenticator, Principal } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import type { Scope, Services, Transact, Tx } from '../../platform/services';
import { closeSockets } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import { markSeen } from '../accounts/users';
import { sessions, smsCodes } from './tables';
import { issueTokens, readToken, signInAgain } from './tokens';

/** A sign-in by a review code stops working if its account is later made an admin. */
const notReviewerAsAdmin = sql`not (${sessions.byReviewCode} and ${users.role} = 'admin')`;

const selectPrincipals = prepared((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      supplierId: users.supplierId,
      isOwner: users.isOwner,
      deletionRequested: sql<boolean>`${users.deletionRequestedAt} is not null`,
      suspended: sql<boolean>`${users.suspendedAt} is not null`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(sql`${sessions.id} = any(${given('ids', 'uuid[]')})`, notReviewerAsAdmin)),
);

/** Asks the database every time, so that sign-out, removal and erasure hold from the next request. */
export function createAuthenticator({ db, keys, clock }: Services): Authenticator {
  const findPrincipal = gathered(
    (ids) => selectPrincipals(db).execute({ ids }),
    ({ sessionId }) => sessionId,
  );
  async function bySession(sessionId: string): Promise<Principal> {
    const principal = await findPrincipal(sessionId);
    if (!principal) throw signInAgain();
    return principal;
  }
  return {
    bySession,
    byAccessToken: async (token) =>
      bySession(readToken(keys, token, 'access', clock.now()).sessionId),
  };
}

export async function startSession(tx: Tx, userId: string, byReviewCode: boolean): Promise<Tokens> {
  const rows = await tx.db
    .insert(sessions)
    .values({ userId, byReviewCode, expiresAt: after(tx.now, durations.idleSignIn) })
    .returning({ id: sessions.id });
  await markSeen(tx, userId);
  return issueTokens(tx, { userId, sessionId: only(rows).id, generation: 1 });
}

export async function endSignInsOf(tx: Tx, userId: string, except?: string): Promise<void> {
  const held = await tx.db.select().from(sessions).where(eq(sessions.userId, userId));
  for (const { id } of held) if (id !== except) await endSession(tx, id);
}

/** Also voids every SMS code, which may have been used already. */
export async function endEverySignIn({ db }: Tx): Promise<void> {
  await db.delete(sessions);
  await db.update(smsCodes).set({ codeHash: null });
}

export async function endSession(tx: Tx, sessionId: string): Promise<void> {
  await tx.db.delete(sessions).where(eq(sessions.id, sessionId));
  closeSockets(tx, `session:${sessionId}`);
}

/**
 * A token stays good until its successor is used, so a lost reply signs nobody out. Use after
 * that means that two holders have it, and ends the sign-in for both.
 */
export async function refreshSession(
  scope: Scope,
  transact: Transact,
  refreshToken: string,
): Promise<Tokens> {
  const { db, keys, now } = scope;
  const { userId, sessionId, generation } = readToken(keys, refreshToken, 'refresh', now);
  const renewed = await db
    .update(sessions)
    .set({ usedGeneration: generation, expiresAt: after(now, durations.idleSignIn) })
    .where(
      and(
        eq(sessions.id, sessionId),
        lte(sessions.usedGeneration, generation),
        gt(sessions.expiresAt, now),
      ),
    )
    .returning({ id: sessions.id });
  if (renewed.length > 0) {
    await markSeen(scope, userId);
    return issueTokens(scope, { userId, sessionId, generation: generation + 1 });
  }

  await transact((tx) => endSession(tx, sessionId));
  // The token proves that the account existed, so the phone can be told to wipe what it holds.
  if ((await db.$count(users, eq(users.id, userId))) === 0)
    throw new Refusal('account_erased', 'This account has been erased');
  throw signInAgain();
}
