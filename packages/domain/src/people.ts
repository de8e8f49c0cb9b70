import type { UnitSystem } from './monitoring/units';
import type { WallTime, Zone } from './time/zones';
import type { Language } from './wording';

export const CLINICIANS = ['nurse', 'doctor'] as const;
export const STAFF = [...CLINICIANS, 'manager'] as const;
/** A partner is anyone whom a patient has asked to help. */
export const AT_HOME = ['patient', 'partner'] as const;
export const PATIENT_AND_STAFF = ['patient', ...STAFF] as const;
export const ROLES = [...AT_HOME, ...STAFF] as const;
export type Role = (typeof ROLES)[number];

export function isStaff(role: Role): boolean {
  return STAFF.some((staffRole) => staffRole === role);
}

export function isClinician(role: Role): boolean {
  return CLINICIANS.some((clinicianRole) => clinicianRole === role);
}

export const LONGEST_LEAD_MIN = 120;

export interface Preferences {
  pushEnabled: boolean;
  quietStart: WallTime | null;
  quietEnd: WallTime | null;
  reminderLeadMin: number;
  /** No notification names a drug or a visit. */
  hideNames: boolean;
  language: Language;
}

/** One for each weekday, from Sunday; null on a day when the clinic is closed. */
export type OpeningHours = ({ opens: WallTime; closes: WallTime } | null)[];

/** What every patient of a clinic may know about it. */
export interface Clinic {
  id: string;
  name: string;
  timezone: Zone;
  urgentPhone: string | null;
  /** Null until the manager gives them. */
  hours: OpeningHours | null;
  labUnits: UnitSystem;
}
