// Breaks servers and databases that it starts itself: npm run faults [-- --long]
import { buildServer, install, run } from './prepare.js';

await install();
await buildServer();
if (process.argv.includes('--long')) process.env.LONG = '1';
run('npx vitest run --config apps/server/test/faults/vitest.config.ts', '.', 1);
if (process.env.LONG) run('npx vitest run --project bad-input', '.', 1);
