import { drugFields } from '@ivf/contract/medications';
import { hoursBefore, orderTrigger, triggerDrugs } from '@ivf/contract/triggers';
import { plainDate, wallTime } from '@ivf/contract/values';
import { cautionsOf } from '@ivf/domain/orders/cautions';
import { isFinished, regimenOf } from '@ivf/domain/orders/schedule';
import { isNear } from '@ivf/domain/plans/span';
import { cautionsOfMove } from '@ivf/domain/protocols/cautions';
import type { Instant } from '@ivf/domain/time/instants';
import { instantAt, wallClock } from '@ivf/domain/time/zones';
import { givenUpButTaken } from '@ivf/domain/triggers/given-up';
import { injectionsOf } from '@ivf/domain/triggers/injections';
import { lastDayOf } from '@ivf/domain/triggers/lengthening';
import { hoursApart, nightOf, triggerAt } from '@ivf/domain/triggers/night';
import { type Trigger, TRIGGER_WINDOW_MIN, USUAL_HOURS_BEFORE } from '@ivf/domain/triggers/records';
import {
  drugsOf,
  endingsOf,
  injectedAt,
  procedureOf,
  triggerState,
} from '@ivf/domain/triggers/state';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAction } from '../../data/queries';
import { CheckField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { typedNumber } from '../../ui/forms/typed';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { useTriggerTime } from '../../ui/useTriggerTime';
import { clearedBy } from '../editor/cautions';
import { inCycle } from '../patient-detail/chart';
import { OtherCycles } from '../patient-detail/OtherCycles';
import { ANCHOR_NAMES } from '../protocols/points';
import { Consequences, moveTo, type Times, type Treatment } from './Consequences';
import { answersFor, CatchUpFields, EndingFields, gapsOf, typedEndings } from './EndingFields';
import { InjectedSheet } from './InjectedSheet';
import { TriggerDrugList } from './TriggerDrugList';

interface Props extends Treatment {
  onClose: () => void;
}

const typedTimes = z.object({ date: plainDate, time: wallTime, hours: typedNumber(hoursBefore) });

/** Orders the trigger, or moves or replaces one that she has not injected. */
function OrderSheet({ before, onClose, ...treatment }: Props & { before?: Trigger }): ReactNode {
  const { chart, cycle, applied } = treatment;
  const save = useAction(orderTrigger);
  const say = useTriggerTime(chart.now);
  const { plan, now, today } = chart;
  const zone = plan.timezone;
  const procedure = procedureOf(cycle.anchors);
  const usual = applied?.template.trigger;
  const state = before && triggerState(before, plan.doses, now);
  const ordered = before ? drugsOf(before, plan.medications) : [];
  const standing = plan.medications.find(({ id }) => id === before?.medicationIds[0]);
  const endable = before?.ending ?? (applied ? endingsOf(applied) : []);
  // An end that a drug already has is never changed by a suggestion.
  const suggested = endable.filter(({ medicationId }) =>
    before
      ? state === 'ahead'
      : plan.medications.some(
          ({ id, schedule }) => id === medicationId && !regimenOf(schedule).endDate,
        ),
  );
  const running = inCycle(chart, plan.medications).filter(
    ({ id, status, schedule }) =>
      status === 'active' &&
      !schedule.at &&
      ((regimenOf(schedule).endDate ?? today) >= today ||
        // What an earlier trigger ended can be taken up again.
        (endable.some((one) => one.medicationId === id) &&
          (!!before || !isFinished(schedule, today)))),
  );

  const timesOf = ({ date, time, hours }: z.output<typeof typedTimes>): Times => {
    const retrievalAt = instantAt(date, time, zone);
    return { retrievalAt, scheduledAt: triggerAt(retrievalAt, hours) };
  };
  // At night, with minutes to spare, what was settled for this very night is not asked again.
  const isSettled = (at: Instant): boolean =>
    state === 'missed' && !!before && nightOf(at, zone) === nightOf(before.scheduledAt, zone);
  // An end that staff have since changed by hand stays theirs.
  const stillEnded = before?.ending.filter((ending) =>
    running.some(
      ({ id, schedule }) =>
        id === ending.medicationId &&
        regimenOf(schedule).endDate === lastDayOf(ending, nightOf(before.scheduledAt, zone)),
    ),
  );
  const isPast = (at: Instant): boolean =>
    at < now && !(state === 'ahead' && at === before?.scheduledAt);

  const form = useForm(
    {
      ...(before
        ? wallClock(before.retrievalAt, zone)
        : { date: cycle.anchors[procedure]?.date ?? '', time: '' }),
      hours: String(
        before
          ? hoursApart(before.scheduledAt, before.retrievalAt)
          : (usual?.hoursBefore ?? USUAL_HOURS_BEFORE),
      ),
      windowMin: String(standing?.windowMin ?? TRIGGER_WINDOW_MIN),
      medications: ordered.length > 0 ? ordered : (usual?.medications ?? []),
      ending: answersFor(suggested),
      takesNow: [] as string[],
      checked: false,
      told: false,
    },
    async (values, confirm) => {
      const given = typedTimes.safeParse(values).data;
      const settled = given && isSettled(timesOf(given).scheduledAt);
      const typed = typedTimes
        .extend({
          windowMin: typedNumber(drugFields.shape.windowMin),
          medications: triggerDrugs,
          ending: typedEndings(settled ? [] : running),
          checked: z.boolean().refine((yes) => yes || state !== 'missed', 'Confirm this first'),
        })
        .parse(values);
      const { retrievalAt, scheduledAt } = timesOf(typed);
      const { medications, windowMin } = typed;
      const ending = settled ? stillEnded : typed.ending;
      const others = plan.medications.filter(({ id }) => !before?.medicationIds.includes(id));
      const cautions = injectionsOf(medications, scheduledAt, windowMin, zone).flatMap((one) =>
        cautionsOf(one, others, today),
      );
      const gaps = settled ? [] : gapsOf(running, values.ending, nightOf(scheduledAt, zone), chart);
      const takesNow = gaps.flatMap(({ medication: { id }, catchUp }) =>
        catchUp && values.takesNow.includes(id) ? id : [],
      );
      for (const { medication } of gaps.filter((gap) => !takesNow.includes(gap.medication.id)))
        cautions.push(
          `${medication.name} lasts longer, but she gets no dose for the times that have passed.`,
        );
      if (applied)
        cautions.push(
          ...cautionsOfMove(applied, plan, moveTo({ retrievalAt, scheduledAt }, treatment)),
        );
      if (!(await clearedBy(confirm, cautions))) return;
      await save.mutateAsync({
        params: { id: cycle.id },
        body: {
          retrievalAt,
          hoursBefore: typed.hours,
          medications,
          windowMin,
          ending,
          takesNow,
          ...(typed.checked && { confirmed: 'not_injected' }),
          ...(values.told && isPast(scheduledAt) && { pastDoses: 'keep' }),
        },
      });
      onClose();
    },
  );

  const { data } = typedTimes.safeParse(form.values);
  const times = data && isNear(data.date, today) ? timesOf(data) : null;
  const name = ANCHOR_NAMES[procedure];
  const night = times && !isSettled(times.scheduledAt) && nightOf(times.scheduledAt, zone);
  return (
    <FormSheet
      title={before ? 'Change trigger' : 'Order trigger'}
      form={form}
      submit="Save trigger"
      onClose={onClose}
    >
      {state === 'missed' && (
        <Banner
          tone="red"
          text="Her trigger was not logged as taken. Phone her before you order a new one."
        />
      )}
      {before && procedure === 'insemination' && (
        <Hint>If she needs no trigger, close this, stop its drugs, and press her key day.</Hint>
      )}
      {state === 'ahead' && <Banner text="If its time changes, she has to confirm it again." />}
      <Row wrap gap="m">
        <PickerField grow mode="date" label={`${name} date`} {...form.field('date')} />
        <PickerField grow mode="time" label={`${name} time`} {...form.field('time')} />
      </Row>
      <Row wrap gap="m">
        <TextField grow label="Hours before" inputMode="decimal" {...form.field('hours')} />
        <TextField grow label="Window (minutes)" inputMode="numeric" {...form.field('windowMin')} />
      </Row>
      {times && <Banner text={`She injects ${say(times.scheduledAt)}`} />}
      {times && isPast(times.scheduledAt) && (
        <CheckField label="That has passed, but she was already told" {...form.field('told')} />
      )}
      <OtherCycles {...chart} />
      <TriggerDrugList {...form.field('medications')} />
      {night && (
        <>
          <EndingFields medications={running} night={night} {...form.field('ending')} />
          <CatchUpFields
            gaps={gapsOf(running, form.values.ending, night, chart)}
            {...form.field('takesNow')}
          />
        </>
      )}
      {state === 'missed' && (
        <CheckField label="She has confirmed that she did not inject" {...form.field('checked')} />
      )}
      {times && <Consequences {...treatment} times={times} />}
    </FormSheet>
  );
}

export function TriggerSheet(props: Props): ReactNode {
  const { plan } = props.chart;
  const stored = plan.triggers.find(({ cycleId }) => cycleId === props.cycle.id);
  const givenUp = stored && givenUpButTaken(stored, plan);
  const trigger = givenUp ?? stored;
  const at = trigger && injectedAt(trigger, plan.doses);
  return trigger && at ? (
    <InjectedSheet {...props} trigger={trigger} injectedAt={at} givenUp={!!givenUp} />
  ) : (
    <OrderSheet {...props} before={stored} />
  );
}
