import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { remindersWording } from '../account/reminders/wording';
import { useDeviceFlag } from '../data/device-flag';
import { useConnection } from '../data/session';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';

/** Stays for as long as this device cannot remind her on time, or until she has tried that it does. */
export function ReminderBanner(): ReactNode {
  const words = useWording(remindersWording);
  const go = useGo();
  const standing = useStore(useConnection().reminders.standing);
  const [checked] = useDeviceFlag('reminders-checked');
  const link = (label: string): ReactNode => (
    <Button kind="quiet" label={label} onPress={() => go.navigate('Reminders')} />
  );
  if (!standing) return null;
  if (standing.permission !== 'granted')
    return <Banner tone="amber" text={words.off} action={link(words.settings)} />;
  if (!standing.exact)
    return <Banner tone="amber" text={words.inexact} action={link(words.settings)} />;
  return checked === false && <Banner text={words.setUp} action={link(words.start)} />;
}
