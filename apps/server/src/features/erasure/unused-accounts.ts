import { after, DAY, durations, givenName, type Language, SECOND, soundKey } from '@water/core';
import { eq } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal';
import type { Services, Tx } from '../../platform/services';
import { addresses } from '../accounts/tables';
import { lockHolderOf, setNumber, type UserRow } from '../accounts/users';
import { findKnownDevice } from '../auth/devices';
import { endSignInsOf } from '../auth/sessions';
import { spendSmsCode } from '../auth/sms-codes';
import { digestOf } from '../journal/facts';
import { addToJournal } from '../journal/record';
import { counterFor, countOne } from '../sms/counters';
import { dropSmsWaitingFor } from '../sms/outbox';
import { nameKey } from './name-key';
import { openRequest } from './requests';

const NAME_TRIES_A_DAY = 5;

type Claim = Parameters<typeof spendSmsCode>[1] & { name?: string; startFresh?: boolean };

/** Thrown inside the code's transaction, so that the code stays good. */
class NameNeeded extends Refusal {
  constructor(readonly userId: string) {
    super(
      'confirm_name',
      'This number’s account has long been unused. Give its name, or start fresh',
    );
  }
}

async function mayHaveChangedHands(
  tx: Tx,
  user: UserRow,
  { deviceToken }: Claim,
): Promise<boolean> {
  if (tx.now < after(user.lastSeenAt ?? user.createdAt, durations.numberReissue)) return false;
  // A sign-up that was never finished has nothing to give away.
  const isBlank = !user.name && user.role === 'customer' && !user.deletionRequestedAt;
  if (isBlank && !(await tx.db.$count(addresses, eq(addresses.userId, user.id)))) return false;
  return !(await findKnownDevice(tx.db, user.phone, deviceToken));
}

/** Between scripts no spelling is certain, so there a likeness of sound is enough. */
function isSameGivenName(...names: [string, string]): boolean {
  const [typed, held] = names.map(givenName) as [string, string];
  const isHindi = (name: string): boolean => /\p{Script=Devanagari}/u.test(name);
  const keys = isHindi(typed) === isHindi(held) ? [nameKey] : [nameKey, soundKey];
  return keys.some((key) => key(held) !== '' && key(typed) === key(held));
}

/** The account is erased as if it had asked, and nothing more of it is sent to the number. */
async function giveUpNumber(tx: Tx, user: UserRow): Promise<void> {
  await setNumber(tx, user, '');
  await addToJournal(tx, user.id, { kind: 'number', change: 'given_up' });
  await endSignInsOf(tx, user.id);
  await dropSmsWaitingFor(tx, user.phone);
  await openRequest(tx, user.id);
}

async function countNameTry({ db, clock }: Services, userId: string): Promise<void> {
  const now = clock.now();
  const counter = counterFor(`names:${digestOf(userId)}`, DAY, now);
  if (await countOne(db, counter, NAME_TRIES_A_DAY)) return;
  throw new Refusal('rate_limited', `A name can be tried ${NAME_TRIES_A_DAY} times a day`, {
    field: 'name',
    limit: NAME_TRIES_A_DAY,
    retryAfterSeconds: Math.ceil((+counter.expiresAt - +now) / SECOND),
  });
}

/**
 * Like `spendSmsCode`, and gives `work` the number's account, if it has one that the caller may open.
 * A code proves only who holds the number now, and an unused number may have been reissued.
 */
export async function spendCodeAsHolder<Result>(
  services: Services,
  claim: Claim,
  work: (tx: Tx, account: UserRow | undefined, language: Language) => Promise<Result>,
): Promise<Result> {
  // The operator holds a review number, and its code is a secret of theirs.
  const isReviewers = services.config.reviewCodes.has(claim.phone);
  const attempt = (name?: string): Promise<Result> =>
    spendSmsCode(services.transact, claim, async (tx, language) => {
      const user = await lockHolderOf(tx, claim.phone);
      if (!user || isReviewers || !(await mayHaveChangedHands(tx, user, claim)))
        return work(tx, user, language);
      if (claim.startFresh) return giveUpNumber(tx, user).then(() => work(tx, undefined, language));
      if (!name) throw new NameNeeded(user.id);
      if (isSameGivenName(name, user.name)) return work(tx, user, language);
      throw new Refusal('confirm_name', 'That is not the name on this account', { field: 'name' });
    });
  try {
    return await attempt();
  } catch (error) {
    if (!(error instanceof NameNeeded) || !claim.name) throw error;
    // Counted once the code is known to be right and before the name is looked at, so that neither
    // a stranger nor many requests at once can get round the limit.
    await countNameTry(services, error.userId);
    return attempt(claim.name);
  }
}
