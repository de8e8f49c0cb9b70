import type { Plan } from '@ivf/domain/plans/records';
import type { Instant } from '@ivf/domain/time/instants';
import { injectedBefore } from '@ivf/domain/triggers/given-up';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { PhoneClinic } from '../PhoneClinic';
import { triggerWording } from './wording';

/** Staff ordered a new trigger in the belief that she had not injected the first. */
export function SecondTrigger({ plan, now }: { plan: Plan; now: Instant }): ReactNode {
  const words = useWording(triggerWording);
  const formats = useFormats('own');
  const at = injectedBefore(plan, now);
  return at && <PhoneClinic text={() => words.injected(formats.moment(at))} />;
}
