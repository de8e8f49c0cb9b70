const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  const { child, directory } = globalThis.server;
  child.kill();
  await once(child, 'exit');
  rmSync(directory, { recursive: true });
};
