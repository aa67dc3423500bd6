import { observable } from '@/utils/observable';

export type SignOutReason = 'voluntary' | 'forced' | 'erased';
type CleanUp = (reason: SignOutReason, userId: string) => unknown;

/** Set when the server refuses to renew the sign-in. The store then signs the user out. */
export const signInRefusal = observable<{ reason: SignOutReason } | null>(null);

const cleanUps: CleanUp[] = [];

export function onSignOut(cleanUp: CleanUp): void {
  cleanUps.push(cleanUp);
}

/** One clean-up that fails stops none of the others. */
export async function runCleanUps(reason: SignOutReason, userId: string): Promise<void> {
  await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp(reason, userId)));
}
