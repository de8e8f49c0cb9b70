import type { Thread } from '@ivf/contract/chat';
import type { Message } from '@ivf/domain/chat/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated, JSONColumnType } from 'kysely';
import {
  CALLER_ID,
  IS_HERS,
  IS_STAFF,
  OF_PATIENT,
  protect,
  REQUEST_ROLE,
} from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';

type Counter = `${Message['side']}${'DeliveredSeq' | 'ReadSeq' | 'Unread'}` | 'lastSeq';

declare module '../../platform/database/tables' {
  interface Tables {
    threads: OfPatient &
      Record<Counter, Generated<number>> & {
        lastMessage: JSONColumnType<Thread['lastMessage'], undefined>;
        /** Of the last message, or long ago while there is none. */
        activeAt: Instant;
        lastReplyBy: string | null;
        /** The clinic has something to read. */
        waiting: Generated<boolean>;
      };
    messages: OfPatient &
      Omit<Message, 'attachment'> & {
        attachment: JSONColumnType<Message['attachment'], string | null>;
        readAt: Instant | null;
      };
    attachments: OfPatient & {
      id: string;
      senderId: string;
      name: string;
      type: string;
      bytes: Uint8Array;
    };
  }
}

const MEMBER = `${IS_STAFF} or ${IS_HERS}`;
const SENDER = `(${MEMBER}) and sender_id = ${CALLER_ID}`;

export const chatSchema: Migration = {
  name: '060-chat',
  sql: `
    create table threads (${OF_PATIENT} primary key,
      last_seq integer not null default 0,
      last_message jsonb,
      active_at timestamptz not null,
      last_reply_by text,
      patient_delivered_seq integer not null default 0,
      patient_read_seq integer not null default 0,
      patient_unread integer not null default 0,
      clinic_delivered_seq integer not null default 0,
      clinic_read_seq integer not null default 0,
      clinic_unread integer not null default 0,
      waiting boolean not null generated always as (clinic_unread > 0) stored
    );
    create index on threads (clinic_id, waiting, active_at, patient_id);
    ${protect('threads', { select: MEMBER, update: MEMBER })}

    create table messages (${OF_PATIENT},
      seq integer not null,
      id uuid not null,
      client_id uuid not null,
      sender_id uuid not null,
      sender_name text not null,
      side text not null,
      body text not null,
      attachment jsonb,
      sent_at timestamptz not null,
      read_at timestamptz,
      primary key (patient_id, seq),
      unique (patient_id, sender_id, client_id)
    );
    ${protect('messages', { select: MEMBER, insert: SENDER, update: MEMBER })}
    revoke update on messages from ${REQUEST_ROLE};
    grant update (read_at) on messages to ${REQUEST_ROLE};

    create table attachments (${OF_PATIENT},
      id uuid primary key,
      sender_id uuid not null,
      name text not null,
      type text not null,
      bytes bytea not null
    );
    create index on attachments (patient_id);
    ${protect('attachments', { select: MEMBER, insert: SENDER })}
  `,
};
