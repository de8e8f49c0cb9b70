import { type ClinicSettings, getClinic, updateClinic } from '@ivf/contract/clinic';
import { type ReactNode, useState } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { useForm } from '../../ui/forms/useForm';
import { Row, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { ALWAYS_CLOSED, HoursField } from './HoursField';

const TITLE = 'Clinic settings';
const LAB_UNITS = { conventional: 'pg/mL and ng/mL', si: 'pmol/L and nmol/L' };

function SettingsForm({ stored }: { stored: ClinicSettings }): ReactNode {
  const update = useAction(updateClinic);
  const back = useBack();
  const [initial] = useState({
    ...stored,
    urgentPhone: stored.urgentPhone ?? '',
    hours: stored.hours ?? ALWAYS_CLOSED,
    defaultLeadMin: String(stored.defaultLeadMin),
    quiet: stored.defaultQuietStart !== null,
    defaultQuietStart: stored.defaultQuietStart ?? '22:00',
    defaultQuietEnd: stored.defaultQuietEnd ?? '07:00',
  });
  const form = useForm(initial, async ({ hours, defaultLeadMin, quiet, ...values }) => {
    const body = updateClinic.body.parse({
      ...values,
      hours: hours.some(Boolean) ? hours : null,
      defaultLeadMin: Number(defaultLeadMin),
      ...(!quiet && { defaultQuietStart: null, defaultQuietEnd: null }),
    });
    await update.mutateAsync({ body });
  });

  return (
    <Screen title={TITLE} onBack={() => form.leave(back)}>
      <TextField label="Clinic name" {...form.field('name')} />
      <TextField
        label="Urgent number"
        inputMode="tel"
        hint="Patients are told to phone it, at any hour, after an urgent answer or a missed critical dose."
        {...form.field('urgentPhone')}
      />
      <TextField
        label="Time zone"
        autoCapitalize="none"
        hint="Every dose time is read on this clock. It is fixed once a patient has a cycle."
        {...form.field('timezone')}
      />
      <ChoiceField label="Laboratory units" options={LAB_UNITS} {...form.field('labUnits')} />
      <HoursField {...form.field('hours')} />
      <Stack gap="none">
        <Text role="heading" aria-level={2} size="heading">
          Default reminders
        </Text>
        <Hint>What a patient starts with when she joins. She can change them in her profile.</Hint>
      </Stack>
      <TextField label="Minutes in advance" inputMode="numeric" {...form.field('defaultLeadMin')} />
      <CheckField label="Quiet hours (injections always remind)" {...form.field('quiet')} />
      {form.values.quiet && (
        <Row wrap gap="m">
          <PickerField grow mode="time" label="Quiet from" {...form.field('defaultQuietStart')} />
          <PickerField grow mode="time" label="Quiet until" {...form.field('defaultQuietEnd')} />
        </Row>
      )}
      {form.saved && <Banner tone="green" text="Saved" />}
      {form.footer('Save settings')}
    </Screen>
  );
}

export function SettingsScreen(): ReactNode {
  const query = useRoute(getClinic, {});
  const back = useBack();
  // Saving a copy from an earlier visit would undo what another manager has changed since.
  if (query.data && query.isFetchedAfterMount) return <SettingsForm stored={query.data} />;
  return (
    <Screen title={TITLE} onBack={back}>
      <LoadState query={query} />
    </Screen>
  );
}
