import { useEffect, useState } from 'react';
import { useLive } from './live';
import type { OutboxItem } from './outbox';
import { useQueued } from './plan';
import { isUnsent } from './writes';

/** A write that takes longer than this is not simply on its way. */
const SLOW_MS = 3000;

/** What she did that has not reached her clinic, once that is worth telling her. */
export function useStuck(): OutboxItem[] {
  const unsent = useQueued().filter(isUnsent);
  const live = useLive();
  const oldest = unsent[0]?.clientId;
  const [slow, setSlow] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSlow(oldest), SLOW_MS);
    return () => clearTimeout(timer);
  }, [oldest]);
  return !live || slow === oldest ? unsent : [];
}
