import type { Plan } from '@ivf/domain/plans/records';
import { HOUR_MIN, minutesBetween, toInstant } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNow } from '../data/useNow';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { LoadState } from '../ui/Screen';
import { Hint } from '../ui/Text';
import { patientWording } from './wording';

/** `at` is when her plan was last fetched, in milliseconds. */
interface Props {
  at: number;
}

export function LastUpdated({ at }: Props): ReactNode {
  const words = useWording(patientWording);
  const { zone, time, moment } = useFormats('own');
  const then = toInstant(at);
  const now = useNow();
  const say = dateAt(then, zone) === dateAt(now, zone) ? time : moment;
  return <Hint>{words.lastUpdated(say(then))}</Hint>;
}

/** For a screen that says how old it is only while it cannot be fetched. */
export function OfflineSince({ query }: { query: UseQueryResult }): ReactNode {
  return query.isRefetchError && <LastUpdated at={query.dataUpdatedAt} />;
}

/** A plan that cannot be fetched says how old it is, once it is old enough to have changed. */
export function PlanState({ query }: { query: UseQueryResult<Plan> }): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const now = useNow();
  const then = toInstant(query.dataUpdatedAt);
  const isOld = query.data && minutesBetween(then, now) >= HOUR_MIN;
  return (
    <LoadState query={query} warning={isOld ? words.stale(formats.moment(then)) : undefined} />
  );
}
