import { buildServer, buildWeb, install } from './prepare.js';

await install();
await buildServer();
if (process.argv[2] === 'serve') await buildWeb();
// A checkout keeps its data to itself, apart from an installed copy's.
process.env.DATA_DIR ||= '.data';
await import('../dist/server.js');
