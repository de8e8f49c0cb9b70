import { type Moment, movedByClockChange } from '@ivf/domain/orders/generate';
import { type Regimen, scheduleOf } from '@ivf/domain/orders/schedule';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Banner } from '../../ui/notices';

export function ClockChangeNote({
  regimen,
  moment,
}: {
  regimen: Regimen;
  moment: Moment;
}): ReactNode {
  const formats = useFormats();
  return movedByClockChange(scheduleOf(regimen), moment).map(({ date, time, scheduledAt }) => (
    <Banner
      key={date + time}
      text={`The clocks change on ${formats.date(date)}, so that day's ${formats.wallTime(time)} dose is at ${formats.time(scheduledAt)}.`}
    />
  ));
}
