import { sendTestNotice } from '@ivf/contract/devices';
import { discreetText } from '@ivf/domain/notices/records';
import { isStaff } from '@ivf/domain/people';
import { toInstant } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDeviceFlag } from '../../data/device-flag';
import { TEST_ALARM } from '../../data/reminders/reconcile';
import { useConnection, useUser } from '../../data/session';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Line, Section, Stack } from '../../ui/layout';
import { Badge, Banner } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import { remindersWording } from './wording';

/** Time to lock the phone, and see it as it will really come. */
const TEST_DELAY_MS = 5000;

/** The steps that make this device able to remind, in order, ending with a test. */
export function DeviceChecks(): ReactNode {
  const words = useWording(remindersWording);
  const formats = useFormats('own');
  const { language, role } = useUser();
  const {
    api,
    reminders,
    device: { notifier, now },
  } = useConnection();
  const standing = useStore(reminders.standing);
  const [, setChecked] = useDeviceFlag('reminders-checked');
  const test = useMutation({
    async mutationFn() {
      // Staff are paged by the server, and a phone reminds its patient by itself.
      const fireAt = toInstant(Date.parse(now()) + TEST_DELAY_MS);
      if (!notifier.scheduler || isStaff(role)) await api(sendTestNotice, {});
      else
        await notifier.scheduler.schedule({
          id: TEST_ALARM,
          ...discreetText[language].test,
          fireAt,
          carried: { link: '/reminders' },
          buttons: null,
          clock: true,
        });
      await setChecked(true);
    },
  });
  if (!standing) return null;

  const { platform, permission, exact, armedUntil } = standing;
  const granted = permission === 'granted';
  const askable = platform !== 'web' || permission === 'undetermined';
  const step = (title: string, done: boolean, spoken: string, offered: boolean): ReactNode => (
    <Line>
      <Text style={{ flex: 1 }}>{title}</Text>
      {done ? (
        <Badge tone="green" word={words.allowed} />
      ) : (
        offered && (
          <Button
            kind="main"
            label={words.allow}
            spoken={spoken}
            onPress={() => notifier.ask().then(reminders.refresh)}
          />
        )
      )}
    </Line>
  );
  return (
    <Stack>
      <Section title={words.checks}>
        {step(words.permission, granted, words.allowNotifications, askable)}
        {platform === 'android' && step(words.exact, exact, words.allowExact, granted)}
      </Section>
      {!granted && !askable && <Banner tone="amber" text={words.browserSteps} />}
      {armedUntil && <Hint>{words.armed(formats.date(dateAt(armedUntil, formats.zone)))}</Hint>}
      {platform === 'web' && !isStaff(role) && <Hint>{words.browserLimit}</Hint>}
      {granted && <Button label={words.test} busy={test.isPending} onPress={() => test.mutate()} />}
      {test.isSuccess && <Banner tone="green" text={words.testing} />}
      {test.error && <Banner tone="red" text={test.error.message} />}
    </Stack>
  );
}
