import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { getThread } from '@ivf/contract/chat';
import { getPatientPlan, getPlan } from '@ivf/contract/plan';
import { expect, onTestFinished, test } from 'vitest';
import { restoredServer } from '../restoring';
import { newPhone } from '../sync/phone';
import { recordFixture } from './record';

const FOLDER = import.meta.dirname;

// RECORD_FORMAT=2 adds what this code stores as format-2. A released one is never recorded again.
if (process.env.RECORD_FORMAT)
  await recordFixture(join(FOLDER, `format-${process.env.RECORD_FORMAT}`));

test.each(readdirSync(FOLDER).filter((name) => name.startsWith('format-')))(
  'what a server and a phone stored in %s opens whole',
  async (format) => {
    const {
      now,
      secret,
      nurse,
      plan,
      phone: stored,
    } = JSON.parse(gunzipSync(readFileSync(join(FOLDER, format, 'expected.json.gz'))));
    const server = await restoredServer(join(FOLDER, format, 'server.gz'), {
      clock: () => now,
      settings: { JWT_SECRET: secret },
    });
    onTestFinished(server.close);
    const her = { params: { id: plan.patientId } };
    expect(await server.call(nurse, getPatientPlan, her)).toMatchObject({
      ...plan,
      epoch: expect.any(String),
    });

    const phone = Object.assign(newPhone(server), { held: stored.held, network: () => 'down' });
    for (const [key, value] of stored.disk) await phone.disk.set(key, value);
    await phone.launch();
    // Parsing shows that the cached plan has all that today's screens read.
    expect(getPlan.reply.parse(phone.plan()).doses).toHaveLength(plan.doses.length);
    expect(phone.plan().doses[1].logState).toBe('taken');
    expect(phone.messages()).toMatchObject([{ body: 'My letter' }]);
    expect(phone.pending.size).toBeGreaterThan(0);

    phone.network = () => 'ok';
    await phone.sync();
    expect((await server.call(nurse, getPatientPlan, her)).doses[1].logs).toMatchObject([
      { clientId: stored.log.clientId },
    ]);
    expect((await server.call(nurse, getThread, { ...her, query: {} })).items).toMatchObject([
      { body: 'My letter' },
      { body: 'Written offline', attachment: { name: 'letter.pdf' } },
    ]);
  },
);
