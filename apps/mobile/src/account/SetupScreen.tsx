import { setUpClinic } from '@ivf/contract/auth';
import type { ReactNode } from 'react';
import type { RootParams } from '../navigation/routes';
import { deviceZone } from '../device/whereabouts';
import { TextField } from '../ui/forms/fields';
import { Screen } from '../ui/Screen';
import { NewPasswordField, ServerField, useEntrance } from './entrance';

export function SetupScreen({ route }: { route: { params?: RootParams['Setup'] } }): ReactNode {
  const form = useEntrance(
    {
      server: '',
      name: '',
      timezone: deviceZone() ?? '',
      urgentPhone: '',
      displayName: '',
      email: '',
      password: '',
    },
    (api, body) =>
      api(setUpClinic, {
        body: setUpClinic.body.parse({ ...body, token: route.params?.token ?? 'none' }),
      }),
  );
  return (
    <Screen title="Set up your clinic">
      <ServerField {...form.field('server')} />
      <TextField label="Clinic name" {...form.field('name')} />
      <TextField
        label="Time zone"
        hint="Every dose time is read on this clock."
        {...form.field('timezone')}
      />
      <TextField
        label="Urgent number (optional)"
        inputMode="tel"
        hint="Patients see it when a critical dose goes wrong."
        {...form.field('urgentPhone')}
      />
      <TextField
        label="Your name"
        hint="You become the clinic's manager."
        {...form.field('displayName')}
      />
      <TextField label="Email" inputMode="email" autoCapitalize="none" {...form.field('email')} />
      <NewPasswordField {...form.field('password')} />
      {form.footer('Create clinic')}
    </Screen>
  );
}
