import { hasKannel } from '../apps/server/test/support/kannel-programs';
import { findPostgres } from '../apps/server/test/support/postgres';
import { findChromium } from '../e2e/support/chromium';

const PROGRAMS = [
  {
    name: 'PostgreSQL',
    isThere: () => process.env.TEST_POSTGRES_URL || findPostgres(),
    tests: 'races, restarts, faults and backups',
    install: '`apt install postgresql` or `brew install postgresql`, or set TEST_POSTGRES_URL',
  },
  {
    name: 'Kannel',
    isThere: () => hasKannel,
    tests: 'SMS through a real gateway',
    install: '`apt install kannel kannel-extras` on Debian',
  },
  {
    name: 'Chromium',
    isThere: findChromium,
    tests: 'the screens',
    install: '`apt install chromium-headless-shell`, install Chrome, or set CHROMIUM_PATH',
  },
] as const;

/** Each program that the tests need and this machine lacks, with a sentence on how to get it. */
export function missingPrograms(): Map<(typeof PROGRAMS)[number]['name'], string> {
  return new Map(
    PROGRAMS.filter(({ isThere }) => !isThere()).map(({ name, tests, install }) => [
      name,
      `${name} was not found, and the tests of ${tests} need it. Run ${install}.`,
    ]),
  );
}
