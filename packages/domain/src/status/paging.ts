import { addMinutes, type Instant } from '../time/instants';

export const CLAIM_WITHIN_MIN = 10;

export interface Responder {
  id: string;
  /** Her place in the on-call list, or null if she is not on it. */
  position: number | null;
}

export interface PageRound<Person> {
  to: Person[];
  /** When the next round goes out if nobody has claimed the alert. Null after the last. */
  nextAt: Instant | null;
}

/**
 * Pages the first person on call who has not had this page, and in the end every nurse and doctor.
 * Going by who has had it keeps the order right when the list is edited between rounds.
 */
export function nextRound<Person extends Responder>(
  clinicians: readonly Person[],
  paged: readonly string[],
  now: Instant,
): PageRound<Person> {
  const next = onCall(clinicians).find(({ id }) => !paged.includes(id));
  return next
    ? { to: [next], nextAt: addMinutes(now, CLAIM_WITHIN_MIN) }
    : { to: [...clinicians], nextAt: null };
}

/** Those on call, in the order in which they are paged. */
export function onCall<Person extends Responder>(clinicians: readonly Person[]): Person[] {
  return clinicians
    .filter(({ position }) => position !== null)
    .sort((one, other) => Number(one.position) - Number(other.position));
}

export const COVER = ['covered', 'nobody_on_call', 'unreachable'] as const;
export type Cover = (typeof COVER)[number];

/** Whether a page would get to somebody on call who is not looking at the hub. */
export function coverOf(people: readonly { byPush: boolean; byEmail: boolean }[]): Cover {
  if (people.length === 0) return 'nobody_on_call';
  return people.some(({ byPush, byEmail }) => byPush || byEmail) ? 'covered' : 'unreachable';
}
