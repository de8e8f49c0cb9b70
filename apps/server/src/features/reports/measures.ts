import { addMinutes, type Instant } from '@ivf/domain/time/instants';
import { type RawBuilder, sql } from 'kysely';
import { INVITE_VALID_MIN } from '../accounts/invites';

// Each measure lists its cases, each with its patient and the instant `at` that gives its month.

type Shares = RawBuilder<{ patientId: string; at: Instant; met: boolean }>;
/** `done` is null while the case is still waiting. */
type Waits = RawBuilder<{ patientId: string; at: Instant; done: Instant | null }>;

export const invitesAccepted: Shares = sql`
  select user_id as patient_id, expires_at - make_interval(mins => ${INVITE_VALID_MIN}) as at,
         used_at is not null as met
  from invites`;

/** As on the dashboard: doses on her plan whose fate is known, from when she joined. */
export const adherence = (now: Instant): Shares => sql`
  select patient_id, scheduled_at as at, log_state = 'taken' as met
  from doses join patients on patients.id = patient_id
  where scheduled_at <= ${now} and joined_at < due_until + interval '1 minute'
    and (log_state in ('taken', 'skipped')
         or withdrawn_at is null and due_until <= ${addMinutes(now, -1)})`;

export const confirmChange: Waits = sql`
  select patient_id, published_at as at, closed_at as done
  from updates
  where changes <> '[]' and closed_as is distinct from 'replaced'`;

/** Resolving an alert also takes it in hand. One that cleared by itself is left out. */
export const claimRedAlert: Waits = sql`
  select patient_id, opened_at as at, coalesce(first_claimed_at, closed_at) as done
  from alerts
  where level = 'red' and (first_claimed_at is not null or closed_at is null or resolved_by is not null)`;

/** Several messages in a row are one question, asked at the first. */
export const answerMessage: Waits = sql`
  select patient_id, sent_at as at,
         (select sent_at from messages reply
          where reply.patient_id = asked.patient_id and reply.seq > asked.seq and reply.side = 'clinic'
          order by reply.seq limit 1) as done
  from messages asked
  where side = 'patient' and not exists (
    select from messages before
    where before.patient_id = asked.patient_id and before.seq = asked.seq - 1 and before.side = 'patient')`;
