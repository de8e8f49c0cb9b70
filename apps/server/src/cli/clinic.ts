import { email } from '@ivf/contract/auth';
import { text, zone } from '@ivf/contract/values';
import { z } from 'zod';
import { features } from '../features';
import { createClinic } from '../features/accounts/clinics';
import { Refusal } from '../platform/refusal';
import { createServices, openDatabase } from '../platform/services';
import { publicUrl, readSettings } from '../platform/settings';
import { StartError } from '../platform/start-error';
import { asSystem } from '../platform/work';

const options = z.object({
  name: text(100),
  timezone: zone,
  managerEmail: email,
  staffMfa: z.enum(['on', 'off'], 'Give on or off').default('on'),
  json: z.boolean().optional(),
});

export async function createClinicCommand(given: unknown): Promise<void> {
  const { data, error } = options.safeParse(given);
  if (!data)
    throw new StartError(
      error.issues.map((one) => `${one.path.join()}: ${one.message}.`).join(' '),
    );
  const { name, timezone, managerEmail } = data;
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  try {
    const services = await createServices(settings, database, features);
    const made = await asSystem(services, (work) =>
      createClinic(work, services.tokens, {
        name,
        timezone,
        managerEmail,
        urgentPhone: null,
        staffMfa: data.staffMfa === 'on',
        demo: false,
      }),
    );
    const link = `${publicUrl(settings)}/invite?code=${made.inviteCode}`;
    console.log(data.json ? JSON.stringify(made) : `Created ${name}. Its manager joins at ${link}`);
  } catch (failure) {
    throw failure instanceof Refusal ? new StartError(failure.reply.detail) : failure;
  } finally {
    await database.close();
  }
}
