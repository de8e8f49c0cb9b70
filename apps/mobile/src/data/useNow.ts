import { type Instant, toInstant } from '@ivf/domain/time/instants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed at each interval and whenever the app returns from the background. */
export function useNow(everyMs = 10_000): Instant {
  const [now, setNow] = useState(() => toInstant(Date.now()));
  useEffect(() => {
    const tick = (): void => {
      setNow(toInstant(Date.now()));
    };
    const timer = setInterval(tick, everyMs);
    const listener = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [everyMs]);
  return now;
}
