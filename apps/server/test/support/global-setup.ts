import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openPglite } from '../../src/platform/database/pglite';
import { TEST_ALL } from './depth';
import { sharedPostgres } from './postgres';
import { buildCommandForWorkers } from './process';

declare module 'vitest' {
  export interface ProvidedContext {
    postgresUrl: string | undefined;
    /** An empty database's folder, if the run opens many. Copies made beside it are removed with it. */
    blankPglite?: string;
  }
}

export default async function prepareSuite(project: TestProject): Promise<() => Promise<void>> {
  buildCommandForWorkers();
  const cluster = await sharedPostgres();
  project.provide('postgresUrl', cluster?.url);
  const folder = await mkdtemp(join(tmpdir(), 'water-pglite-'));
  if (TEST_ALL || !cluster) {
    process.env.JOURNAL_FOLDER = join(folder, 'journal');
    await (await openPglite(join(folder, 'blank'))).close();
    project.provide('blankPglite', join(folder, 'blank'));
  }
  return async () => {
    await Promise.all([cluster?.stop(), rm(folder, { recursive: true })]);
  };
}
