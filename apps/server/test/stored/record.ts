import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { getPatientPlan } from '@ivf/contract/plan';
import { writeBackup } from '../../src/features/backups/backup';
import { callerOf } from '../../src/platform/http/local-call';
import { newWorld } from '../access/world';
import { startTestServer } from '../harness';
import { newPhone } from '../sync/phone';
/** Stores a clinic with a record of every kind, and a phone with writes that it has not sent. */
export async function recordFixture(folder: string) {
  const server = await startTestServer();
  const world = await newWorld(server);
  for (const step of [
    'PUT /supplies',
    'PUT /doses/:id/site',
    'PUT /results/choice',
    'POST /cycles/:id/updates',
    'PUT /cycles/:id/outcome',
    'POST /patients/:id/protocol',
    'PUT /patients/:id/override',
  ]) {
    await world.call(step);
  }
  const { patient, nurse } = world.people;
  const phone = newPhone(server);
  await phone.signIn(patient);
  phone.network = () => 'down';
  const log = await phone.log(phone.plan().doses[1]);
  await phone.say('Written offline', {
    name: 'letter.pdf',
    type: 'application/pdf',
    bytes: Buffer.from('%PDF-1.7\n%%EOF\n'),
  });

  const { database, settings, clock } = server.services;
  const keys = await phone.disk.keys('');
  const fixture = {
    now: clock(),
    secret: settings.JWT_SECRET,
    nurse: callerOf(nurse),
    plan: await server.call(nurse, getPatientPlan, { params: { id: patient.userId } }),
    phone: {
      held: phone.held,
      disk: await Promise.all(keys.map(async (key) => [key, await phone.disk.get(key)])),
      log,
    },
  };
  await mkdir(folder, { recursive: true });
  await writeBackup(database.root, settings, join(folder, 'server.gz'), clock());
  await writeFile(join(folder, 'expected.json.gz'), gzipSync(JSON.stringify(fixture)));
  await server.close();
}
