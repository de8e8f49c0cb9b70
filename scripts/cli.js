import { buildServer, buildWeb, install } from './prepare.js';

await install();
await buildServer();
if (process.argv[2] === 'serve') await buildWeb();
await import('../dist/server.js');
