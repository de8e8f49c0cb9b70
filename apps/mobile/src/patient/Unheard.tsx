import type { Dose } from '@ivf/domain/doses/records';
import { isOver } from '@ivf/domain/doses/state';
import type { Instant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useStuck } from '../data/useStuck';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { PhoneClinic } from './PhoneClinic';
import { patientWording } from './wording';

/** The critical doses that she has taken, whose logs have not left her phone. */
export function useUnheard(doses: Dose[]): Dose[] {
  const stuck = useStuck();
  return doses.filter(
    ({ critical, logState, logClientId }) =>
      critical && logState === 'taken' && stuck.some(({ clientId }) => clientId === logClientId),
  );
}

export function Unheard({ doses, now }: { doses: Dose[]; now: Instant }): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const unheard = useUnheard(doses);
  const [first] = unheard;
  if (!first) return null;
  const names = [...new Set(unheard.map(({ name }) => name))].join(' + ');
  const text = isOver(first, now)
    ? words.stillUnheard(names)
    : words.unheard(names, formats.time(first.dueUntil));
  return <PhoneClinic tone="amber" text={() => text} />;
}
