// npm runs this before it packs the project or installs it from git, and after `npm install`.
import { existsSync } from 'node:fs';
import { buildServer, buildWeb, install } from './prepare.js';

// `npm ci` is how the other scripts install, and each then builds only what it needs.
if (process.env.npm_command !== 'ci') {
  if (!existsSync('node_modules/esbuild')) await install();
  await buildServer();
  await buildWeb();
}
