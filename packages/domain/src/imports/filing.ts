import { fold } from '../fold';
import { FINDING_NAMES, type Measurement, type Quantity } from '../monitoring/records';
import { currentCycle } from '../plans/cycles';
import type { Cycle } from '../plans/records';
import type { PlainDate } from '../time/dates';
import { dateAt, type Zone } from '../time/zones';
import type { Reading } from '../typing/reading';
import { DATE_ORDERS, dateColumnOf } from './dates';
import { type Read, recordKey, sift } from './reading';
import type { Result } from './results';

export const RESULT_OUTCOMES = ['new', 'replaces', 'known'] as const;

export interface FiledResult extends Omit<Result, 'born' | 'named'> {
  patientId: string;
  name: string;
  cycleId: string;
  outcome: (typeof RESULT_OUTCOMES)[number];
  /** The value that it replaces. */
  before: Quantity | null;
}

/** The clinic's records for the record numbers in a file. */
export interface Files {
  zone: Zone;
  patients: {
    id: string;
    displayName: string;
    recordNumber: string | null;
    dateOfBirth: PlainDate | null;
  }[];
  cycles: Cycle[];
  measurements: Pick<Measurement, 'cycleId' | 'date' | 'finding'>[];
}

/** The cycle that was running on that date or, for a baseline test, the one about to start. */
function cycleOn(date: PlainDate, cycles: Cycle[], zone: Zone): Cycle | null {
  const running = cycles
    .filter(
      ({ startDate, closedAt }) =>
        startDate <= date && (!closedAt || dateAt(closedAt, zone) >= date),
    )
    .sort((one, other) => one.startDate.localeCompare(other.startDate));
  return running.at(-1) ?? currentCycle(cycles, date);
}

function couldBe(written: string, dateOfBirth: PlainDate, today: PlainDate): boolean {
  return DATE_ORDERS.some((order) => {
    const reading = dateColumnOf([], today, order).read(written);
    return 'value' in reading && reading.value === dateOfBirth;
  });
}

const wordsOf = (name: string): string[] => fold(name).match(/\p{L}{2,}/gu) ?? [];

/** Names change and are written in any order, so one word in common is enough. Initials and codes say nothing. */
function isAnotherName(written: string, hers: string): boolean {
  const words = /\d/.test(written) ? [] : wordsOf(written);
  return words.length > 0 && !words.some((word) => wordsOf(hers).includes(word));
}

const isSame = (one: Quantity, other: Quantity): boolean =>
  one.value === other.value && one.unit === other.unit && one.comparator === other.comparator;

function filed({ born, named, ...result }: Result, files: Files): Reading<FiledResult> {
  const { recordNumber, date, finding } = result;
  const alike = files.patients.filter(
    (one) => one.recordNumber && recordKey(one.recordNumber) === recordKey(recordNumber),
  );
  const [patient] = alike;
  if (!patient) return { problem: `No patient has record number ${recordNumber}.` };
  if (alike.length > 1)
    return { problem: `${alike.length} patients have record number ${recordNumber}.` };
  const { id: patientId, displayName: name, dateOfBirth } = patient;
  if (born && dateOfBirth && !couldBe(born, dateOfBirth, date)) {
    return { problem: `Record ${recordNumber} is ${name}, who was not born on ${born}.` };
  }
  if (named && isAnotherName(named, name))
    return { problem: `Record ${recordNumber} is ${name}, not ${named}.` };
  const hers = files.cycles.filter((cycle) => cycle.patientId === patientId);
  const cycleId = cycleOn(date, hers, files.zone)?.id;
  if (!cycleId) return { problem: `${name} has no cycle on ${date}.` };
  const standing = files.measurements.find(
    (one) => one.cycleId === cycleId && one.date === date && one.finding.kind === finding.kind,
  )?.finding;
  const before = standing && 'value' in standing ? standing : null;
  const entry = { ...result, patientId, name, cycleId };
  if (before && isSame(before, finding))
    return { value: { ...entry, outcome: 'known', before: null } };
  return { value: { ...entry, outcome: before ? 'replaces' : 'new', before } };
}

/** Finds each result's patient and cycle. Two different values for one test and day are both refused. */
export function fileResults(
  results: Read<Result>['rows'],
  files: Files,
): Pick<Read<FiledResult>, 'rows' | 'problems'> {
  const found = sift(results, (result) => filed(result, files));
  const slotOf = ({ cycleId, date, finding }: FiledResult): string =>
    [cycleId, date, finding.kind].join();
  const slots = new Map<string, typeof found.rows>();
  for (const row of found.rows) slots.set(slotOf(row), [...(slots.get(slotOf(row)) ?? []), row]);

  const { rows, problems } = sift(found.rows, (row): Reading<FiledResult> | [] => {
    const twins = slots.get(slotOf(row)) ?? [];
    const rival = twins.find(({ finding }) => !isSame(finding, row.finding));
    if (!rival) return twins[0] === row ? { value: row } : [];
    const test = FINDING_NAMES[row.finding.kind];
    return { problem: `Line ${rival.line} gives ${row.name} another ${test} on the same day.` };
  });
  return { rows, problems: [...found.problems, ...problems] };
}
