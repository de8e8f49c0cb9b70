import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a server with Node. `ready` gives the address that it prints. */
export function serve(env, program = ['dist/server.js', 'serve']) {
  const child = spawn(process.execPath, program, { env: { PORT: '0', ...env } });
  const exited = once(child, 'exit');
  let printed = '';
  const ready = new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        const address = /Ready at (\S+)\n/.exec((printed += text));
        if (address) resolve(address[1]);
      });
    }
    void exited.then(() => reject(new Error(`The server ended:\n${printed}`)));
  });
  return {
    ready,
    pid: child.pid,
    printed: () => printed,
    kill: (signal = 'SIGKILL') => (child.kill(signal), exited),
  };
}
