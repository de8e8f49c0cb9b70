import { email } from '@ivf/contract/auth';
import { clinicZone } from '@ivf/contract/clinic';
import { text } from '@ivf/contract/values';
import { z } from 'zod';
import { createClinic } from '../features/accounts/clinics';
import { publicUrl } from '../platform/settings';
import { StartError } from '../platform/start-error';
import { asOperator } from './as-operator';

const options = z.object({
  name: text(100),
  timezone: clinicZone,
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
  await asOperator(async (work, { tokens, settings }) => {
    const staffMfa = data.staffMfa === 'on';
    const clinic = { name, timezone, managerEmail, staffMfa, urgentPhone: null, demo: false };
    const made = await createClinic(work, tokens, clinic);
    const link = `${publicUrl(settings)}/invite?code=${made.inviteCode}`;
    return data.json ? JSON.stringify(made) : `Created ${name}. Its manager joins at ${link}`;
  });
}
