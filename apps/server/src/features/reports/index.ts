import { getReport, type Share, type Wait } from '@ivf/contract/reports';
import { monthStarts } from '@ivf/domain/reports/months';
import { percentOf } from '@ivf/domain/status/adherence';
import type { Instant } from '@ivf/domain/time/instants';
import { dateAt, startOfDay } from '@ivf/domain/time/zones';
import { type RawBuilder, sql } from 'kysely';
import { type Feature, handle } from '../../platform/feature';
import type { CallerWork } from '../../platform/work';
import { clinicZone } from '../clinic/zone';
import {
  adherence,
  answerMessage,
  claimRedAlert,
  confirmChange,
  invitesAccepted,
} from './measures';

const MINUTES = sql`extract(epoch from done - at) / 60`;

const SHARE = sql<Omit<Share, 'percent'>>`count(*) filter (where met) as count, count(*) as of`;
const WAIT = sql<Wait>`
  count(done) as count, count(*) - count(done) as still_waiting,
  round(percentile_cont(0.5) within group (order by ${MINUTES}))::integer as median_min,
  round(percentile_disc(0.9) within group (order by ${MINUTES}))::integer as ninetieth_min`;

const NO_WAITS: Wait = { count: 0, stillWaiting: 0, medianMin: null, ninetiethMin: null };

/** The figures of each month that has a case, by its place from 0. `edges` are the months' starts. */
async function byMonth<Figures>(
  { db, caller }: CallerWork,
  edges: Instant[],
  figures: RawBuilder<Figures>,
  cases: RawBuilder<unknown>,
): Promise<Map<number, Figures>> {
  const { rows } = await sql<Figures & { place: number }>`
    select width_bucket(at, array[${sql.join(edges)}]::timestamptz[]) - 1 as place, ${figures}
    from (${cases}) cases
    where at >= ${edges[0]} and patient_id in (select id from patients where clinic_id = ${caller.clinicId})
    group by 1`.execute(db);
  return new Map(rows.map((row) => [row.place, row]));
}

function shareOf({ count, of } = { count: 0, of: 0 }): Share {
  return {
    count,
    of,
    percent: percentOf(of ? { kind: 'share', taken: count, of } : { kind: 'none' }),
  };
}

export const reports: Feature = {
  routes: [
    handle(getReport, async (work, { query }) => {
      const zone = await clinicZone(work);
      const starts = monthStarts(dateAt(work.now, zone), query.months);
      const edges = starts.map((date) => startOfDay(date, zone));
      const [invites, doses, changes, alerts, messages] = await Promise.all([
        byMonth(work, edges, SHARE, invitesAccepted),
        byMonth(work, edges, SHARE, adherence(work.now)),
        byMonth(work, edges, WAIT, confirmChange),
        byMonth(work, edges, WAIT, claimRedAlert),
        byMonth(work, edges, WAIT, answerMessage),
      ]);
      return {
        months: starts.slice(0, -1).map((start, place) => ({
          month: start.slice(0, 7),
          invitesAccepted: shareOf(invites.get(place)),
          adherence: shareOf(doses.get(place)),
          confirmChange: changes.get(place) ?? NO_WAITS,
          claimRedAlert: alerts.get(place) ?? NO_WAITS,
          answerMessage: messages.get(place) ?? NO_WAITS,
        })),
      };
    }),
  ],
};
