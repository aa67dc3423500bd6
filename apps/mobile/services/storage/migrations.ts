import { oneOutbox } from './one-outbox';
import type { Migration } from './versions';

// Add to the end of a list whenever a stored shape changes, and never edit a released step.
// A step describes the old shape itself, since today's schemas will change again.

/** For all that is kept under a user's id: slices, saved copies and unsent work. */
export const userMigrations: Migration[] = [oneOutbox];

/** For the sign-in's values in the keychain. */
export const keychainMigrations: Migration[] = [];
