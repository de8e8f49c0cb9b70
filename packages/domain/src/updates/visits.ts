import type { Moment } from '../orders/generate';
import type { OpeningHours } from '../people';
import type { ClinicEvent } from '../plans/records';
import type { Concern } from '../status/concern';
import { earliest, type Instant, latest } from '../time/instants';
import { deadlineOf } from './deadline';
import type { Update, VisitChange } from './records';

/** When she is expected. An estimate is no booking, and a milestone no visit. */
function bookedAt(event: ClinicEvent | undefined, now: Instant): Instant | null {
  if (!event || event.estimated || event.kind === 'milestone') return null;
  return event.status !== 'cancelled' && event.at > now ? event.at : null;
}

const detailsOf = (event: ClinicEvent | undefined): string =>
  JSON.stringify([event?.location, event?.preparation, event?.instructions]);

/** The visits ahead that were booked, moved, changed or cancelled between two readings of her events. */
export function visitsBetween(
  before: readonly ClinicEvent[],
  after: readonly ClinicEvent[],
  hours: OpeningHours | null,
  moment: Moment,
): VisitChange[] {
  return after.flatMap((event) => {
    if (event.status === 'done' && event.at <= moment.now) return [];
    const old = before.find(({ id }) => id === event.id);
    const was = bookedAt(old, moment.now);
    const booked = bookedAt(event, moment.now);
    // One that is moved into the past is told too, or she would come at its old time.
    const at = event.status === 'cancelled' ? null : event.at;
    if ((was ?? booked) === null || (was === at && detailsOf(old) === detailsOf(event))) return [];
    const deadline = was && deadlineOf(earliest([was, booked]) ?? was, hours, moment);
    const until = latest([at, was]) ?? event.at;
    return { eventId: event.id, title: event.title, at, was, until, deadline, replaced: false };
  });
}

export function visitKind({ at, was }: VisitChange): 'booked' | 'moved' | 'changed' | 'cancelled' {
  if (at === null) return 'cancelled';
  if (was === null) return 'booked';
  return at === was ? 'changed' : 'moved';
}

export function openVisits({ visits, closedAs }: Update, now: Instant): VisitChange[] {
  return closedAs ? [] : visits.filter((one) => !one.replaced && now < one.until);
}

/** Later changes to visits, for someone who may still go by the times before the `waiting` ones. */
export function takingOverVisits(
  visits: readonly VisitChange[],
  waiting: readonly Update[],
  now: Instant,
): VisitChange[] {
  const open = waiting.flatMap((update) => openVisits(update, now));
  return visits.map((visit) => {
    const older = open.find(({ eventId }) => eventId === visit.eventId);
    if (!older) return visit;
    return {
      ...visit,
      was: older.was !== null && older.was !== visit.at ? older.was : visit.was,
      until: older.until > visit.until ? older.until : visit.until,
      deadline: earliest([visit.deadline, older.deadline]),
    };
  });
}

export function visitConcerns(update: Update, now: Instant): Concern[] {
  return openVisits(update, now).flatMap((visit): Concern | [] =>
    visit.deadline === null
      ? []
      : {
          level: 'amber',
          reason: `Not confirmed: ${visit.title} ${visitKind(visit)}`,
          since: visit.deadline,
          until: visit.until,
          alert: 'unconfirmed_change',
          cause: `${update.id} ${visit.eventId}`,
        },
  );
}
