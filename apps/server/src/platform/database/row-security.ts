import { CLINICIANS, type Role, STAFF } from '@ivf/domain/people';

/** The role that requests run as. It owns nothing and bypasses nothing. */
export const REQUEST_ROLE = 'ivf_request';

const setting = (name: string): string => `nullif(current_setting('app.${name}', true), '')`;

export const CALLER_ID = `${setting('user_id')}::uuid`;
export const CALLER_CLINIC = `${setting('clinic_id')}::uuid`;

/**
 * Worked out once for each statement. The planner expects a plain `in` to leave almost no rows,
 * and would then sort a whole clinic to find one page.
 */
const isAmong = (roles: readonly Role[]): string =>
  `(select array_position('{${roles.join()}}', ${setting('role')})) is not null`;

export const IS_STAFF = isAmong(STAFF);
export const IS_CLINICIAN = isAmong(CLINICIANS);
export const IS_MANAGER = isAmong(['manager']);
export const IS_HERS = `patient_id = ${CALLER_ID}`;

/** The patient herself or, for a partner, the patient who invited them. */
export const CALLERS_PATIENT = `${setting('patient_id')}::uuid`;
export const IS_AT_HOME = `patient_id = ${CALLERS_PATIENT}`;

/** The columns of a table whose rows are about one patient, and are erased with her. */
export const OF_PATIENT = `
  clinic_id uuid not null,
  patient_id uuid not null references patients on delete cascade`;

type Access = Partial<Record<'select' | 'insert' | 'update' | 'delete', string>>;

/** SQL that lets requests do only what is listed, to rows of their own clinic that meet its condition. */
export function protect(table: string, access: Access, clinicColumn = 'clinic_id'): string {
  const rules = Object.entries(access).map(
    ([command, condition]) => `
      grant ${command} on ${table} to ${REQUEST_ROLE};
      create policy may_${command} on ${table} for ${command}
        ${command === 'insert' ? 'with check' : 'using'}
        (${clinicColumn} = ${CALLER_CLINIC} and (${condition}));`,
  );
  return `alter table ${table} enable row level security; ${rules.join('')}`;
}
