import { defineConfig } from 'vitest/config';

const BAD_INPUT = 'apps/server/test/access/bad-input.test.ts';
/** These mock a module, or set what a library reads as it loads. */
const OWN_PROCESS = [
  'apps/server/src/platform/database/embedded.test.ts',
  'apps/server/src/features/reminders/reminders.test.ts',
];

const everywhere = {
  setupFiles: ['packages/domain/test/seed.ts'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
};
/** Optimising the embedded database's WebAssembly takes longer than most test files run. */
const QUICK_START = '--liftoff-only';

export default defineConfig({
  test: {
    maxWorkers: '100%',
    globalSetup: 'apps/server/test/postgres.ts',
    projects: [
      {
        name: 'unit',
        include: ['packages/*/src/**/*.test.ts', 'apps/mobile/{src,test}/**/*.test.ts'],
        testTimeout: 60_000,
      },
      {
        name: 'server',
        include: ['apps/server/{src,test}/**/*.test.ts'],
        exclude: ['apps/server/test/faults/**', BAD_INPUT, ...OWN_PROCESS],
        isolate: false,
        execArgv: [QUICK_START],
      },
      { name: 'server-alone', include: OWN_PROCESS, execArgv: [QUICK_START] },
      {
        name: 'bad-input',
        include: [BAD_INPUT],
        // It calls every route, so it stays on the embedded database when the others do not.
        env: { TEST_DATABASE_URL: '' },
        execArgv: [QUICK_START, '--max-old-space-size=384'],
      },
    ].map((project) => ({ test: { ...everywhere, ...project } })),
  },
});
