import { orderTrigger } from '@ivf/contract/triggers';
import { plainDate, wallTime } from '@ivf/contract/values';
import { isNear } from '@ivf/domain/plans/span';
import type { Instant } from '@ivf/domain/time/instants';
import { instantAt, wallClock } from '@ivf/domain/time/zones';
import { hoursApart } from '@ivf/domain/triggers/night';
import type { Trigger } from '@ivf/domain/triggers/records';
import { procedureOf } from '@ivf/domain/triggers/state';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAction } from '../../data/queries';
import { useFormats } from '../../ui/formats';
import { CheckField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { ANCHOR_NAMES } from '../protocols/points';
import { Consequences, type Treatment } from './Consequences';

interface Props extends Treatment {
  /** As she injected it. */
  trigger: Trigger;
  injectedAt: Instant;
  /** Staff had given it up, and ordered another. */
  givenUp: boolean;
  onClose: () => void;
}

const typedTime = z.object({ date: plainDate, time: wallTime });
const typedMove = typedTime.extend({ checked: z.literal(true, 'Confirm this first') });

/** Once she has injected, only the retrieval can move. */
export function InjectedSheet({
  trigger,
  injectedAt,
  givenUp,
  onClose,
  ...treatment
}: Props): ReactNode {
  const save = useAction(orderTrigger);
  const formats = useFormats();
  const { chart, cycle } = treatment;
  const zone = chart.plan.timezone;
  const name = ANCHOR_NAMES[procedureOf(cycle.anchors)];
  const booked = wallClock(trigger.retrievalAt, zone);
  const form = useForm(
    // What is booked was counted from the later trigger.
    { ...(givenUp ? { date: '', time: '' } : booked), checked: false },
    async (values) => {
      const { date, time } = typedMove.parse(values);
      await save.mutateAsync({
        params: { id: cycle.id },
        body: { retrievalAt: instantAt(date, time, zone), confirmed: 'taken' },
      });
      onClose();
    },
  );

  const { data } = typedTime.safeParse(form.values);
  const retrievalAt =
    data && isNear(data.date, chart.today) && instantAt(data.date, data.time, zone);
  const gap = retrievalAt
    ? `${hoursApart(injectedAt, retrievalAt)} hours after her injection`
    : 'as given';
  return (
    <FormSheet
      title="Change trigger"
      form={form}
      submit={givenUp ? 'Stop the later trigger and save' : `Move ${name.toLowerCase()}`}
      onClose={onClose}
    >
      <Banner
        tone="red"
        text={`She injected on ${formats.moment(injectedAt)}. The trigger cannot move. If that log is a mistake, correct it in her dose log, with By phone.`}
      />
      {givenUp && (
        <Banner
          text={`${formats.moment(trigger.retrievalAt)} was booked for the later trigger. Saving stops what is left of that, with any repeat, and ends her other drugs by the one that she took. Order a repeat that she still needs as a critical medication.`}
        />
      )}
      <Row wrap gap="m">
        <PickerField grow mode="date" label={`${name} date`} {...form.field('date')} />
        <PickerField grow mode="time" label={`${name} time`} {...form.field('time')} />
      </Row>
      <CheckField label={`Book the ${name.toLowerCase()} ${gap}`} {...form.field('checked')} />
      {retrievalAt && <Consequences {...treatment} times={{ ...trigger, retrievalAt }} />}
    </FormSheet>
  );
}
