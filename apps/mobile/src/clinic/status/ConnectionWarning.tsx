import { getHealth, sweepsStalled } from '@ivf/contract/health';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { routeQuery } from '../../data/cache';
import { isProblem } from '../../data/errors';
import { useLive } from '../../data/live';
import { useApi } from '../../data/queries';
import { Banner } from '../../ui/notices';

/** Long enough for the socket to connect at launch, or to come back after a blip. */
const PATIENCE_MS = 3000;
const HEALTH_MS = 15_000;

/** A stale green is worse than a red, so a list that has stopped following says so. */
export function ConnectionWarning(): ReactNode {
  const live = useLive();
  const { error } = useQuery({
    ...routeQuery(useApi(), getHealth, { query: {} }),
    refetchInterval: HEALTH_MS,
    // A first fetch that failed would lose its error, and the warning would blink, at each retry.
    initialData: { status: 'ok' as const },
    initialDataUpdatedAt: 0,
  });
  if (live && isProblem(error, sweepsStalled)) {
    return (
      <Banner
        tone="red"
        text="The server has stopped its timed checks. Missed doses may not show here, and reminders and pages may not go out. Tell your IT team now."
      />
    );
  }
  return (!live || error !== null) && <Lost />;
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
