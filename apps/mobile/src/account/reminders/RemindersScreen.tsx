import { updateMe } from '@ivf/contract/auth';
import { isStaff } from '@ivf/domain/people';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useUser } from '../../data/session';
import { useBack } from '../../navigation/routes';
import { CheckField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { useForm } from '../../ui/forms/useForm';
import { useWording } from '../../ui/language';
import { Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { DeviceChecks } from './DeviceChecks';
import { remindersWording } from './wording';

export function RemindersScreen(): ReactNode {
  const words = useWording(remindersWording);
  const user = useUser();
  const update = useAction(updateMe);
  const back = useBack();
  const form = useForm(
    {
      pushEnabled: user.pushEnabled,
      hideNames: user.hideNames,
      reminderLeadMin: String(user.reminderLeadMin),
      quiet: user.quietStart !== null,
      quietStart: user.quietStart ?? '22:00',
      quietEnd: user.quietEnd ?? '07:00',
    },
    ({ quiet, reminderLeadMin, ...values }) => {
      const lead = updateMe.body.shape.reminderLeadMin.safeParse(Number(reminderLeadMin));
      if (!lead.success) throw new Error(`${words.lead}: ${words.leadHint}`);
      const body = updateMe.body.parse({
        ...values,
        reminderLeadMin: lead.data,
        ...(!quiet && { quietStart: null, quietEnd: null }),
      });
      return update.mutateAsync({ body });
    },
  );
  const atHome = !isStaff(user.role);
  return (
    <Screen
      title={atHome ? words.reminders : 'Pages and pushes'}
      onBack={() => (update.isSuccess ? back() : form.leave(back))}
    >
      <DeviceChecks />
      <Text role="heading" aria-level={2} size="heading">
        {atHome ? words.preferences : 'Notices of new messages'}
      </Text>
      <CheckField
        label={atHome ? words.enabled : 'Push them to my devices'}
        {...form.field('pushEnabled')}
      />
      {atHome && (
        <TextField
          label={words.lead}
          hint={words.leadHint}
          inputMode="numeric"
          {...form.field('reminderLeadMin')}
        />
      )}
      <CheckField label={words.quiet} {...form.field('quiet')} />
      {form.values.quiet && (
        <Row wrap gap="m">
          <PickerField grow mode="time" label={words.quietStart} {...form.field('quietStart')} />
          <PickerField grow mode="time" label={words.quietEnd} {...form.field('quietEnd')} />
        </Row>
      )}
      <Hint>{atHome ? words.always : 'A page always comes through.'}</Hint>
      {atHome && <CheckField label={words.hideNames} {...form.field('hideNames')} />}
      {form.saved && <Banner tone="green" text={words.saved} />}
      {form.footer(words.save)}
    </Screen>
  );
}
