import { type ReactNode, useEffect, useState } from 'react';
import { useLive } from '../../data/live';
import { Banner } from '../../ui/notices';

/** Long enough for the socket to connect at launch, or to come back after a blip. */
const PATIENCE_MS = 3000;

/** A stale green is worse than a red, so a list that has stopped following says so. */
export function ConnectionWarning(): ReactNode {
  return !useLive() && <Lost />;
}

function Lost(): ReactNode {
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    lasting && (
      <Banner tone="red" text="Connection lost. This list may be out of date. Reconnecting…" />
    )
  );
}
