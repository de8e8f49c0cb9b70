import { pauseOf } from '@ivf/domain/doses/paused';
import type { Dose } from '@ivf/domain/doses/records';
import { stateAt } from '@ivf/domain/doses/state';
import { underOtherOrders } from '@ivf/domain/orders/course';
import { holdOver } from '@ivf/domain/orders/schedule';
import type { Plan } from '@ivf/domain/plans/records';
import type { Instant } from '@ivf/domain/time/instants';
import { catalogue } from '@ivf/domain/wording';
import type { ReactNode } from 'react';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { PhoneClinic } from './PhoneClinic';

const wording = catalogue({
  en: {
    held: (name: string, time: string) =>
      `Your clinic has put ${name} on hold. Do not take the ${time} dose late.`,
    stopped: (name: string, time: string) =>
      `Your clinic stopped ${name}. Do not take the ${time} dose late.`,
    replaced: (name: string, time: string) =>
      `The ${time} dose of ${name} was from an earlier order. Do not take it late: follow your new order.`,
    missed: (name: string, time: string, advice: string) =>
      `${name} (${time}) is not logged. If you missed it, your clinic says: ${advice}`,
  },
  es: {
    held: (name, time) =>
      `Tu clínica ha puesto ${name} en pausa. No recuperes la dosis de las ${time}.`,
    stopped: (name, time) => `Tu clínica suspendió ${name}. No recuperes la dosis de las ${time}.`,
    replaced: (name, time) =>
      `La dosis de ${name} de las ${time} era de una indicación anterior. No la recuperes: sigue la nueva.`,
    missed: (name, time, advice) =>
      `${name} (${time}) no está registrada. Si la olvidaste, tu clínica indica: ${advice}`,
  },
});

/** What her clinic has said about a dose that she did not take. A hold or a stop outranks the order's own words. */
export function AfterAMiss({
  plan,
  dose,
  now,
}: {
  plan: Plan;
  dose: Dose;
  now: Instant;
}): ReactNode {
  const words = useWording(wording);
  const formats = useFormats('own');
  const state = stateAt(dose, now);
  const order = plan.medications.find(({ id }) => id === dose.medicationId);
  if (!order || (state !== 'missed' && state !== 'skipped')) return null;
  const pause = pauseOf(order, now, plan.timezone);
  const time = formats.time(dose.scheduledAt);
  // A held order is still hers, unless another gives the drug in its place.
  const isReplaced = underOtherOrders(dose, plan.doses).some(
    (one) =>
      one.scheduledAt > dose.scheduledAt &&
      (pause === 'stopped' || holdOver(order.schedule, one.date)),
  );
  if (pause && isReplaced) return <Banner text={words.replaced(dose.name, time)} />;
  if (pause) return <Banner tone="amber" text={words[pause](dose.name, time)} />;
  return (
    state === 'missed' &&
    !!order.ifMissed && (
      <PhoneClinic
        tone="accent"
        text={() => words.missed(dose.name, formats.moment(dose.scheduledAt), order.ifMissed ?? '')}
      />
    )
  );
}
