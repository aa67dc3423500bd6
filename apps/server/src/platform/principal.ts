import type { Access, Role } from '@water/core';
import { Refusal } from './refusal';

/** Who is calling, as the database has it at this moment. */
export interface Principal {
  id: string;
  sessionId: string;
  role: Role;
  supplierId: string | null;
  isOwner: boolean;
  deletionRequested: boolean;
  suspended: boolean;
}

/** A member of a supplier. */
export interface Member extends Principal {
  supplierId: string;
}

const gates: Record<Exclude<Access, 'public'>, (user: Principal) => boolean> = {
  signed_in: () => true,
  customer: ({ role }) => role === 'customer',
  staff: ({ role }) => role === 'supplier_staff',
  owner: ({ role, isOwner }) => role === 'supplier_staff' && isOwner,
  driver: ({ role }) => role === 'driver',
  admin: ({ role }) => role === 'admin',
};

export function hasAccess(user: Principal, access: Exclude<Access, 'public'>): boolean {
  return gates[access](user);
}

/** For ordering, chatting, rating, reporting and joining a supplier. All else stays open to them. */
export function refuseIfSuspended({ suspended }: Pick<Principal, 'suspended'>): void {
  if (suspended) throw new Refusal('account_suspended', 'An admin has suspended this account');
}

export interface Authenticator {
  /** Refuses a bad, expired or ended token. */
  byAccessToken(token: string): Promise<Principal>;
  /** Refuses a sign-in that has ended. */
  bySession(sessionId: string): Promise<Principal>;
}
