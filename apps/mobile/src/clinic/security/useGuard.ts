import { getSecurity, reportActivity, type Security } from '@ivf/contract/security';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApi } from '../../data/queries';
import { useNow } from '../../data/useNow';

const REPORT_EVERY_MS = 30_000;
/** Another tab of the same session may have been used, or locked, meanwhile. */
const ASK_EVERY_MS = 45_000;

interface Guard {
  /** The server has answered, or failed to, at least once. */
  settled: boolean;
  security: Security | undefined;
  locked: boolean;
  onActivity: () => void;
}

/** The server decides when the session locks. With no connection, its last word still runs out. */
export function useGuard(): Guard {
  const api = useApi();
  const queries = useQueryClient();
  const now = useNow(5000);
  const reportedAt = useRef(-Infinity);
  const queryKey = [getSecurity.path, {}];
  const { data, dataUpdatedAt, isFetched } = useQuery({
    queryKey,
    queryFn: () => api(getSecurity, {}),
    retry: false,
    networkMode: 'always',
    refetchInterval: ASK_EVERY_MS,
  });
  const seconds = data?.locksInSec ?? Infinity;
  const locked = seconds === 0 || Date.parse(now) >= dataUpdatedAt + seconds * 1000;

  function onActivity(): void {
    if (Math.abs(Date.now() - reportedAt.current) < REPORT_EVERY_MS) return;
    reportedAt.current = Date.now();
    api(reportActivity, {}).then(
      (security) => queries.setQueryData(queryKey, security),
      () => queries.invalidateQueries({ queryKey }),
    );
  }

  return { settled: isFetched, security: data, locked, onActivity };
}
