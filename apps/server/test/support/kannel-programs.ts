import { existsSync } from 'node:fs';

export const FAKE_SMSC = '/usr/lib/kannel/test/fakesmsc';

/** Debian's `kannel` and `kannel-extras`. */
export const hasKannel = existsSync(FAKE_SMSC);
