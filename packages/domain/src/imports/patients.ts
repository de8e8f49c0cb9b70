import type { PlainDate } from '../time/dates';
import type { Reading } from '../typing/reading';
import type { DateOrder } from './dates';
import {
  BIRTH_SPELLINGS,
  datesIn,
  missingColumn,
  type Read,
  readRecordNumber,
  RECORD_NUMBER_SPELLINGS,
  recordKey,
  sift,
} from './reading';
import { hasField, type Spellings, type Table, type TableRow } from './table';

// prettier-ignore
export const PATIENT_FIELDS = [
  'name', 'firstName', 'lastName', 'email', 'dateOfBirth', 'recordNumber', 'phone',
] as const;
export type PatientField = (typeof PATIENT_FIELDS)[number];

// prettier-ignore
export const PATIENT_SPELLINGS: Spellings<PatientField> = {
  name: ['patient name', 'full name', 'name', 'display name', 'patient', 'nombre completo', 'nombre'],
  firstName: [
    'first name', 'first names', 'given name', 'given names', 'forename', 'forenames', 'first',
    'fname', 'patient first name', 'Vorname', 'prénom',
  ],
  lastName: [
    'last name', 'surname', 'family name', 'last', 'lname', 'patient last name', 'apellidos',
    'apellido', 'Nachname', 'nom',
  ],
  email: [
    'email', 'email address', 'patient email', 'contact email', 'mail', 'correo',
    'correo electrónico', 'E-Mail-Adresse', 'courriel',
  ],
  dateOfBirth: BIRTH_SPELLINGS,
  recordNumber: RECORD_NUMBER_SPELLINGS,
  phone: [
    'mobile', 'mobile phone', 'mobile number', 'cell', 'cell phone', 'phone', 'phone number',
    'phone no', 'telephone', 'tel', 'móvil', 'teléfono', 'Telefon',
  ],
};

export interface Identity {
  name: string | null;
  email: string;
  dateOfBirth: PlainDate | null;
  recordNumber: string | null;
  phone: string | null;
}

/** Beside a column of first names, "Name" holds the last names, and the other way round. */
function nameOf({ name, firstName, lastName }: TableRow<PatientField>['cells']): string | null {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  const words = name?.split(/[ ,]+/) ?? [];
  const isWhole = words.length > 1 && words.includes(firstName ?? lastName ?? '');
  return (isWhole ? [name] : [firstName, name, lastName]).filter(Boolean).join(' ') || null;
}

export function readPatients(
  table: Table<PatientField>,
  today: PlainDate,
  dateOrder?: DateOrder,
): Read<Identity> {
  if (!hasField(table, 'email')) return missingColumn(table, 'the email address');
  const dates = datesIn(table, 'dateOfBirth', today, dateOrder);
  const { rows, problems } = sift(table.rows, ({ cells }): Reading<Identity> => {
    if (!cells.email) return { problem: 'It has no email address.' };
    const born = cells.dateOfBirth ? dates.read(cells.dateOfBirth) : { value: null };
    if ('problem' in born) return { problem: `Date of birth: ${born.problem}` };
    const record = cells.recordNumber ? readRecordNumber(cells.recordNumber) : { value: null };
    if ('problem' in record) return record;
    return {
      value: {
        name: nameOf(cells),
        email: cells.email.replace(/^mailto:|^[^@<]*<|>$/gi, '').toLowerCase(),
        dateOfBirth: born.value,
        recordNumber: record.value,
        phone: cells.phone ?? null,
      },
    };
  });
  return { rows, problems, doubts: dates.doubts, dateOrder: dates.order };
}

/** `filled` is a patient who is already here, and whose blanks the file fills. */
export const PATIENT_OUTCOMES = ['new', 'filled', 'known'] as const;
export type Arrival = Identity & { outcome: (typeof PATIENT_OUTCOMES)[number] };

const DETAILS = ['name', 'dateOfBirth', 'recordNumber', 'phone'] as const;

/** What says that two entries with one address are two people. */
function clashOf(row: Identity, known: Identity): string | null {
  const differ = (one: string | null, other: string | null): boolean =>
    one !== null && other !== null && recordKey(one) !== recordKey(other);
  if (differ(row.recordNumber, known.recordNumber)) return 'record number';
  return differ(row.dateOfBirth, known.dateOfBirth) ? 'date of birth' : null;
}

/**
 * Sets each row against the clinic's patients and the rows above it. An import fills blanks and
 * never overwrites. `taken` are addresses that belong to staff or to another clinic.
 */
export function matchPatients(
  rows: Read<Identity>['rows'],
  patients: readonly Identity[],
  taken: ReadonlySet<string>,
): Pick<Read<Arrival>, 'rows' | 'problems'> {
  const byEmail = new Map(patients.map((patient) => [patient.email, patient]));
  const holders = new Map(
    patients.map(({ recordNumber, email }) => [recordNumber && recordKey(recordNumber), email]),
  );
  const lines = new Map<string, number>();

  return sift(rows, (row): Reading<Arrival> => {
    const { email, recordNumber, line } = row;
    const known = byEmail.get(email);
    const earlier = lines.get(email);
    const holder = recordNumber && holders.get(recordKey(recordNumber));
    const clash = known && clashOf(row, known);
    if (earlier) return { problem: `${email} is also on line ${earlier}.` };
    if (taken.has(email)) return { problem: `${email} already has an account of another kind.` };
    if (clash) return { problem: `${email} belongs to a patient with another ${clash}.` };
    if (holder && holder !== email) {
      return { problem: `Record number ${recordNumber} belongs to ${holder}.` };
    }
    lines.set(email, line);
    if (recordNumber) holders.set(recordKey(recordNumber), email);
    if (!known) return { value: { ...row, outcome: 'new' } };
    const kept = Object.fromEntries(DETAILS.map((key) => [key, known[key] ?? row[key]]));
    const fills = DETAILS.some((key) => kept[key] !== known[key]);
    return { value: { ...row, ...kept, outcome: fills ? 'filled' : 'known' } };
  });
}
