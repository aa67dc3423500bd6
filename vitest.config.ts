import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['vitest.setup.ts'],
    // By default a core is left free, and on two that is half the machine.
    maxWorkers: Math.min(availableParallelism(), 6),
    // Files share a warm process, which saves over a third of the time. Each has its own database.
    isolate: false,
    unstubEnvs: true,
    // PGlite is closed again before optimising its WebAssembly would pay.
    execArgv: ['--liftoff-only'],
    testTimeout: 300_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/**/*.test.ts'] } },
      { extends: true, test: { name: 'phones', include: ['apps/mobile/plugins/*.test.ts'] } },
      {
        extends: true,
        resolve: { alias: { '@/': fileURLToPath(new URL('apps/mobile/', import.meta.url)) } },
        test: {
          name: 'together',
          include: ['e2e/together/*.test.ts'],
          isolate: true,
          globalSetup: ['apps/server/test/support/global-setup.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts'],
          globalSetup: ['apps/server/test/support/global-setup.ts'],
        },
      },
    ],
  },
});
