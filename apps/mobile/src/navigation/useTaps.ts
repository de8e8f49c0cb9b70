import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useLocked } from '../account/UnlockGate';
import type { Tapped } from '../data/reminders/notifier';
import { useConnection } from '../data/session';

/** Opens the screen that a tapped notification is about, once the app is unlocked and `ready`. */
export function useTaps(ready: boolean, then?: (tapped: Tapped) => Promise<void>): void {
  const { notifier } = useConnection().device;
  const open = useLinkTo();
  const locked = useLocked();
  const heard = useEffectEvent((tapped: Tapped) => {
    open(tapped.carried.link);
    void then?.(tapped);
  });
  useEffect(
    () => (ready && !locked ? notifier.onTap((tapped) => heard(tapped)) : undefined),
    [notifier, ready, locked],
  );
}
