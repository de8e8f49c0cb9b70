import type { Reach } from '@ivf/domain/reminders/reach';
import { dateAt } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Hint } from '../../ui/Text';

const WORDS: Record<Reach['state'], string> = {
  armed: 'Reminders armed until',
  push: 'Reminders by push, when she is online',
  inexact: 'Reminders may be late: exact alarms off',
  appOnly: 'Reminders only while her browser is open',
  off: 'Notifications off',
  behind: 'Has not received the latest plan',
  none: 'Not signed in on any device',
};

export function ReachNote({ state, armedUntil }: Reach): ReactNode {
  const { date, zone } = useFormats();
  const until = armedUntil ? ` ${date(dateAt(armedUntil, zone))}` : '';
  return (
    <Hint colour={state === 'behind' || state === 'off' ? 'amber' : 'muted'}>
      {WORDS[state] + until}
    </Hint>
  );
}
