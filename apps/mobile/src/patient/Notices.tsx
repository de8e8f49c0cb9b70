import { medicationStopped } from '@ivf/contract/medications';
import { listNotifications } from '@ivf/contract/notifications';
import type { ReactNode } from 'react';
import { useLive } from '../data/live';
import { useQueued } from '../data/plan';
import { useList } from '../data/queries';
import { useConnection } from '../data/session';
import { ofKind } from '../data/writes';
import { Button } from '../ui/Button';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { patientWording } from './wording';

/** What her clinic has told her, and logs that have not arrived. Each stays until it is dealt with. */
export function Notices({ offline }: { offline: boolean }): ReactNode {
  const [words, queued, live, { outbox, write }] = [
    useWording(patientWording),
    useQueued(),
    useLive(),
    useConnection(),
  ];
  const notices = useList(listNotifications, { query: { pinned: 'true' } }).data ?? [];
  const dismissed = ofKind(queued, 'dismiss').map(({ input }) => input.params.id);
  const closer = (onPress: () => unknown): ReactNode => (
    <Button kind="quiet" icon="close" iconOnly label={words.dismiss} onPress={onPress} />
  );
  return (
    <>
      {notices
        .filter(({ id }) => !dismissed.includes(id))
        .map(({ id, body }) => (
          <Banner
            key={id}
            text={body}
            action={closer(() => write('dismiss', { params: { id } }))}
          />
        ))}
      {ofKind(queued, 'log').map(
        ({ clientId, outcome }) =>
          outcome.state === 'failed' && (
            <Banner
              key={clientId}
              tone="amber"
              text={
                outcome.problem.code === medicationStopped.code
                  ? words.afterStop
                  : words.refused(outcome.problem.detail)
              }
              action={closer(() => outbox.discard(clientId))}
            />
          ),
      )}
      {(offline || !live) && queued.some(({ outcome }) => outcome.state === 'pending') && (
        <Banner tone="amber" text={words.unsent} />
      )}
    </>
  );
}
