import type { PlanDose } from '@ivf/domain/doses/records';
import type { Medication } from '@ivf/domain/orders/records';
import { regimenOf } from '@ivf/domain/orders/schedule';
import { addDays, type PlainDate } from '@ivf/domain/time/dates';
import { endingOn, gapBetween, lastDayOf } from '@ivf/domain/triggers/lengthening';
import type { Ending } from '@ivf/domain/triggers/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useFormats } from '../../ui/formats';
import { CheckField, ChoiceField } from '../../ui/forms/fields';
import type { Bound } from '../../ui/forms/useForm';
import type { Chart } from '../patient-detail/chart';

const answers = z.record(z.string(), z.enum(['eve', 'day', 'on']));
/** By medication: it ends the day before the trigger, ends that day, or goes on. */
type Answers = z.infer<typeof answers>;

export function answersFor(endings: Ending[]): Answers {
  return Object.fromEntries(
    endings.map((one) => [one.medicationId, one.takesThatDay ? 'day' : 'eve']),
  );
}

/** Nothing is assumed: each of these medications needs an answer. */
export function typedEndings(medications: Medication[]): z.ZodType<Ending[], Answers> {
  return answers
    .refine((given) => medications.every(({ id }) => id in given), 'Say what becomes of this drug')
    .transform((given) =>
      medications
        .filter(({ id }) => given[id] !== 'on')
        .map(({ id }) => ({ medicationId: id, takesThatDay: given[id] === 'day' })),
    );
}

interface Props extends Bound<Answers> {
  medications: Medication[];
  night: PlainDate;
}

export function EndingFields({ medications, night, value, onChange, error }: Props): ReactNode {
  const formats = useFormats();
  const ends = {
    eve: `Last on ${formats.date(addDays(night, -1))}`,
    day: `Last on ${formats.date(night)}`,
  };
  const optionsFor = (end: PlainDate | null): Record<string, string> =>
    end === night || end === addDays(night, -1)
      ? ends
      : { ...ends, on: end ? `Keep its end, ${formats.date(end)}` : 'Goes on' };
  return medications.map(({ id, name, schedule }) => (
    <ChoiceField<Answers[string]>
      key={id}
      label={`When does ${name} end?`}
      options={optionsFor(regimenOf(schedule).endDate)}
      value={value[id] ?? null}
      error={id in value ? undefined : error}
      onChange={(answer) => onChange({ ...value, [id]: answer })}
    />
  ));
}

export interface Gap {
  medication: Medication;
  catchUp: PlanDose | undefined;
}

/** The drugs that these answers make last over times that have already passed. */
export function gapsOf(
  medications: Medication[],
  given: Answers,
  night: PlainDate,
  { plan, now }: Chart,
): Gap[] {
  return medications.flatMap((medication) => {
    const answer = given[medication.id];
    if (!answer || answer === 'on') return [];
    const endDate = lastDayOf({ takesThatDay: answer === 'day' }, night);
    const lasts = endDate >= regimenOf(medication.schedule).startDate;
    const gap =
      lasts &&
      gapBetween(medication, endingOn(medication, endDate), plan.doses, {
        now,
        zone: plan.timezone,
      });
    return gap ? { medication, ...gap } : [];
  });
}

export function CatchUpFields({
  gaps,
  value,
  onChange,
}: { gaps: Gap[] } & Bound<string[]>): ReactNode {
  const formats = useFormats();
  return gaps.map(
    ({ medication: { id, name }, catchUp }) =>
      catchUp && (
        <CheckField
          key={id}
          label={`Today’s ${formats.time(catchUp.scheduledAt)} has passed: she takes ${name} now`}
          value={value.includes(id)}
          onChange={(on) => onChange(on ? [...value, id] : value.filter((one) => one !== id))}
        />
      ),
  );
}
