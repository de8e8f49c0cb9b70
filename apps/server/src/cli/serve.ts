import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { features } from '../features';
import { needsSetup, SETUP } from '../features/accounts/clinics';
import { createApp } from '../platform/http/app';
import { createServices, openDatabase } from '../platform/services';
import { isLoopback, publicUrl, readSettings } from '../platform/settings';
import { StartError } from '../platform/start-error';
import { startSweeps } from '../platform/sweeps';
import { renewDemo } from './demo/clinic';

/** Beside the built server. */
const WEB_ROOT = fileURLToPath(new URL('web', import.meta.url));

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  console.log('Opening the database…');
  const database = await openDatabase(settings);
  try {
    const services = await createServices(settings, database, features);
    const app = await createApp(services, WEB_ROOT);
    const { HOST: host, PORT: port } = settings;
    await app.listen({ host, port }).catch((cause: unknown) => {
      const { code = '' } = cause as NodeJS.ErrnoException;
      const why =
        code === 'EADDRINUSE'
          ? 'is in use. Set PORT to another'
          : `cannot be opened on ${host} (${code})`;
      throw new StartError(`Port ${port} ${why}.`, { cause });
    });
    settings.PORT = (app.server.address() as AddressInfo).port;
    const url = publicUrl(settings);

    if (await needsSetup(database.root)) {
      console.log(
        `\nSet up your clinic (works once): ${url}/setup?token=${services.tokens.seal(SETUP)}`,
      );
    }
    if (settings.DEMO === '1' && !settings.DATABASE_URL && isLoopback(host)) {
      console.log('\nPreparing the demo clinic, whose patients are invented…');
      const { password, emails } = await renewDemo(services);
      console.log(`Sign in at ${url}/sign-in, in a tab for each person:`);
      for (const [role, email] of Object.entries(emails))
        console.log(`  ${role.padEnd(8)} ${email.padEnd(22)} ${password}`);
    }
    const stopSweeps = startSweeps(services);
    console.log(`\nReady at ${url}`);
    await stopped;
    await Promise.all([stopSweeps(), app.close()]);
  } finally {
    await database.close();
  }
}
