import type { UnitSystem } from '@ivf/domain/monitoring/units';
import type { Clinic, OpeningHours, Preferences, Role } from '@ivf/domain/people';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import type { WallTime } from '@ivf/domain/time/zones';
import type { Generated, JSONColumnType } from 'kysely';

export interface OfPatient {
  clinicId: string;
  patientId: string;
}

/** The tables that every request touches. Each feature adds its own to this interface. */
export interface Tables {
  /** One row. */
  epoch: { id: string };
  clinics: Omit<Clinic, 'hours' | 'labUnits'> & {
    hours: JSONColumnType<OpeningHours | null, string | undefined, string | null>;
    /** What a newly invited patient's reminder settings start as. */
    defaultLeadMin: Generated<number>;
    defaultQuietStart: WallTime | null;
    defaultQuietEnd: WallTime | null;
    labUnits: Generated<UnitSystem>;
    staffMfa: Generated<boolean>;
    /** Null: an idle staff screen never locks. */
    idleLockMin: Generated<number | null>;
    demo: boolean;
    createdAt: Instant;
  };
  users: { [Key in keyof Preferences]: Generated<Preferences[Key]> } & {
    id: string;
    clinicId: string;
    role: Role;
    partnerOf: string | null;
    /** For a partner, a sign-in name with no `@`. */
    email: string;
    displayName: string;
    deactivatedAt: Instant | null;
    createdAt: Instant;
  };
  sessions: {
    id: string;
    userId: string;
    /** Such as `Chrome on Windows`. */
    device: string;
    createdAt: Instant;
    /** Null for a patient, and for a script, which reports no activity. */
    locksAt: Instant | null;
    /** It can do nothing until an authenticator is set up. */
    mustEnrol: boolean;
    generation: number;
    /** The oldest generation that is still honoured just after a rotation. */
    graceFrom: number;
    rotatedAt: Instant;
  };
  patients: {
    id: string;
    clinicId: string;
    displayName: string;
    /** The clinic entered her name, so the one that she chooses does not replace it. */
    namedByClinic: boolean;
    email: string;
    dateOfBirth: PlainDate | null;
    recordNumber: string | null;
    phone: string | null;
    /** Name, email and record number with case and accents folded. */
    searchText: string;
    joinedAt: Instant | null;
    /** Her account was closed at her request, and she has not joined again. */
    accountClosedAt: Instant | null;
    lastActivityAt: Instant | null;
    revision: Generated<number>;
    /** The last revision that staff caused. A phone that holds it has their latest orders. */
    clinicRevision: Generated<number>;
  };
  auditEntries: {
    id: Generated<number>;
    clinicId: string;
    actorId: string | null;
    patientId: string | null;
    /** The route, such as `POST /doses/:id/log`. */
    action: string;
    subjectId: string | null;
    at: Instant;
  };
}
