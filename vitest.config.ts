import { defineConfig } from 'vitest/config';

const BAD_INPUT = 'apps/server/test/access/bad-input.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/*/src/**/*.test.ts', 'apps/mobile/{src,test}/**/*.test.ts'],
          setupFiles: ['packages/domain/test/seed.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/{src,test}/**/*.test.ts'],
          exclude: ['apps/server/test/faults/**', BAD_INPUT],
          setupFiles: ['packages/domain/test/seed.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'bad-input',
          include: [BAD_INPUT],
          execArgv: ['--max-old-space-size=384'],
          setupFiles: ['packages/domain/test/seed.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
