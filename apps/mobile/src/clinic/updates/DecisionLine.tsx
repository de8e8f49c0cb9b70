import type { Medication, SlotAmount } from '@ivf/domain/orders/records';
import { holdOver, regimenOf, segmentsFrom } from '@ivf/domain/orders/schedule';
import { amountText } from '@ivf/domain/typing/amounts';
import type { ReactNode } from 'react';
import { Chips } from '../../ui/Chips';
import { useFormats } from '../../ui/formats';
import { TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import type { Bound } from '../../ui/forms/useForm';
import { Line, Row, Stack } from '../../ui/layout';
import type { Chart } from '../patient-detail/chart';
import {
  amountField,
  amountsOf,
  askedAmounts,
  choiceField,
  type Decisions,
  startsLate,
  untilField,
} from './decisions';

interface Props {
  medication: Medication;
  chart: Chart;
  field: (name: keyof Decisions) => Bound<string>;
}

/** One drug. Typing over its amount changes it from her next dose on. */
export function DecisionLine({ medication, chart, field }: Props): ReactNode {
  const formats = useFormats();
  const { today } = chart;
  const { name, unit, schedule } = medication;
  const choice = field(choiceField(medication));
  const asked = askedAmounts(medication, today);
  const { startDate, endDate } = regimenOf(schedule);
  const [, step] = segmentsFrom(schedule, today);
  const held = holdOver(schedule, today);
  const notes = [
    asked.length === 1 &&
      `At ${amountsOf(medication, today)
        .map(({ time }) => formats.wallTime(time))
        .join(', ')}`,
    startDate > today && `from ${formats.date(startDate)}`,
    endDate && `last on ${formats.date(endDate)}`,
    held && `held through ${formats.date(held.to)}`,
    step && `a change is planned from ${formats.date(step.from)}`,
  ];
  const isChanged = (one: SlotAmount): boolean =>
    field(amountField(medication, one)).value !== amountText(one.dose);
  const options: Record<string, string> = {
    continue: held ? 'Stay on hold' : asked.some(isChanged) ? 'Change' : 'Continue',
    ...(startDate <= today && { hold: 'Hold' }),
    // An earlier start alone would lengthen a course that has an end or steps.
    ...(startDate > today &&
      endDate === null &&
      !step && { start: startsLate(medication, chart) ? 'Start now' : 'Start today' }),
    stop: 'Stop',
  };

  return (
    <Line>
      <Stack grow gap="s">
        <Row wrap gap="m">
          {asked.map((one) => (
            <TextField
              key={one.slot}
              grow
              inputMode="decimal"
              label={`${name}${asked.length > 1 ? ` at ${formats.wallTime(one.time)}` : ''} (${unit})`}
              hint={[isChanged(one) && `Was ${formats.amount({ ...one, unit })}`, ...notes]
                .filter(Boolean)
                .join(' · ')}
              {...field(amountField(medication, one))}
              onSubmit={undefined}
            />
          ))}
          <Chips label={name} options={options} {...choice} />
        </Row>
        {choice.value === 'hold' && (
          <PickerField
            mode="date"
            label={`Hold ${name} from now through`}
            {...field(untilField(medication))}
          />
        )}
      </Stack>
    </Line>
  );
}
