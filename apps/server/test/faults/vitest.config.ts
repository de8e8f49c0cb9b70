import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/test/faults/*.test.ts'],
    reporters: 'verbose',
    maxWorkers: 2,
    testTimeout: process.env.LONG ? 3_600_000 : 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 200 } },
  },
});
