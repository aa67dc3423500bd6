import type { TestProject } from 'vitest/node';
import { sharedPostgres } from './postgres';
import { buildCommandForWorkers } from './process';

declare module 'vitest' {
  export interface ProvidedContext {
    postgresUrl: string | undefined;
  }
}

export default async function prepareSuite(project: TestProject): Promise<() => Promise<void>> {
  buildCommandForWorkers();
  const cluster = await sharedPostgres();
  project.provide('postgresUrl', cluster?.url);
  return async () => cluster?.stop();
}
