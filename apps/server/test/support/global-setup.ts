import type { TestProject } from 'vitest/node';
import { sharedPostgres } from './postgres';

declare module 'vitest' {
  export interface ProvidedContext {
    postgresUrl: string | undefined;
  }
}

export default async function providePostgres(project: TestProject): Promise<() => Promise<void>> {
  const cluster = await sharedPostgres();
  project.provide('postgresUrl', cluster?.url);
  return async () => cluster?.stop();
}
