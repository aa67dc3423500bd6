import { defineConfig } from 'tsdown';

// The root package is the one that operators install, so the server's libraries are its
// dependencies. They stay outside the bundle; `@water/core` goes into it.
export default defineConfig({
  entry: 'apps/server/src/cli/main.ts',
  outDir: 'apps/server/dist/cli',
  logLevel: 'warn',
  deps: { onlyBundle: false },
});
