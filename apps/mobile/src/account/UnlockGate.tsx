import { catalogue } from '@ivf/domain/wording';
import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { AppState, View } from 'react-native';
import { useDeviceFlag } from '../data/device-flag';
import { unlock } from '../device/unlock';
import { Button } from '../ui/Button';
import { CheckField } from '../ui/forms/fields';
import { commonWording, useWording } from '../ui/language';
import { Screen } from '../ui/Screen';
import { CoverContext } from '../ui/Sheet';

const wording = catalogue({
  en: { setting: 'Ask to unlock when the app opens', unlock: 'Unlock' },
  es: { setting: 'Pedir desbloqueo al abrir la app', unlock: 'Desbloquear' },
});

const LockedContext = createContext(false);
export const useLocked = (): boolean => use(LockedContext);

/** Her screens stay as they are underneath, with whatever she was typing. */
export function UnlockGate({ children }: { children: ReactNode }): ReactNode {
  const words = useWording(wording);
  const [gated] = useDeviceFlag('unlock-gate');
  const common = useWording(commonWording);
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

  const cover = locked ? (
    <Screen title={common.locked}>
      <Button kind="main" label={words.unlock} onPress={ask} />
    </Screen>
  ) : null;
  return (
    <LockedContext value={locked}>
      <CoverContext value={cover}>
        <View style={{ flex: 1, display: locked ? 'none' : 'flex' }}>{children}</View>
      </CoverContext>
      {gated && cover}
    </LockedContext>
  );
}

export function UnlockSetting(): ReactNode {
  const words = useWording(wording);
  const [gated, setGated] = useDeviceFlag('unlock-gate');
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
