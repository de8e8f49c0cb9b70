import { catalogue } from '@ivf/domain/wording';
import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { AppState, View } from 'react-native';
import { useDeviceFlag } from '../data/device-flag';
import { unlock } from '../device/unlock';
import { Button } from '../ui/Button';
import { CheckField } from '../ui/forms/fields';
import { useWording } from '../ui/language';
import { Screen } from '../ui/Screen';
import { CoveredContext } from '../ui/Sheet';

const wording = catalogue({
  en: { setting: 'Ask to unlock when the app opens', locked: 'Locked', unlock: 'Unlock' },
  es: { setting: 'Pedir desbloqueo al abrir la app', locked: 'Bloqueada', unlock: 'Desbloquear' },
});

const LockedContext = createContext(false);
export const useLocked = (): boolean => use(LockedContext);

/** Her screens stay as they are underneath, with whatever she was typing. */
export function UnlockGate({ children }: { children: ReactNode }): ReactNode {
  const [words, [gated]] = [useWording(wording), useDeviceFlag('unlock-gate')];
  const [away, setAway] = useState(true);
  // Turning the gate on must not lock the screen that she is looking at.
  if (gated === false && away) setAway(false);
  const locked = away && gated !== false;

  const ask = (): Promise<void> => unlock.ask(words.unlock).then((opened) => setAway(!opened));
  const askIfLocked = useEffectEvent(() => void (locked && ask()));
  useEffect(() => {
    if (gated === undefined) return;
    void unlock.hidePreview(gated);
    if (!gated) return;
    // The system's own prompt makes the app inactive and then active, which is no return.
    let left = AppState.currentState === 'background';
    if (!left) askIfLocked();
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') setAway((left = true));
      if (state !== 'active' || !left) return;
      left = false;
      askIfLocked();
    });
    return () => listener.remove();
  }, [gated]);

  return (
    <LockedContext value={locked}>
      <CoveredContext value={locked}>
        <View style={{ flex: 1, display: locked ? 'none' : 'flex' }}>{children}</View>
      </CoveredContext>
      {locked && gated && (
        <Screen title={words.locked}>
          <Button kind="main" label={words.unlock} onPress={ask} />
        </Screen>
      )}
    </LockedContext>
  );
}

export function UnlockSetting(): ReactNode {
  const [words, [gated, setGated]] = [useWording(wording), useDeviceFlag('unlock-gate')];
  const { data: available } = useQuery({
    queryKey: ['unlock available'],
    queryFn: unlock.available,
  });
  const change = async (on: boolean): Promise<void> => {
    if (await unlock.ask(words.unlock)) await setGated(on);
  };
  return (
    available && (
      <CheckField label={words.setting} value={gated ?? false} onChange={(on) => void change(on)} />
    )
  );
}
