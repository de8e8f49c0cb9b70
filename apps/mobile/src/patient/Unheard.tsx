import type { Dose } from '@ivf/domain/doses/records';
import { isOver } from '@ivf/domain/doses/state';
import type { Instant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useStuck } from '../data/useStuck';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { PhoneClinic } from './PhoneClinic';
import { patientWording } from './wording';

/** A critical dose that she has taken, whose log has not left her phone. */
export function Unheard({ doses, now }: { doses: Dose[]; now: Instant }): ReactNode {
  const [words, formats, stuck] = [useWording(patientWording), useFormats('own'), useStuck()];
  const dose = doses.find(
    ({ critical, logState, logClientId }) =>
      critical && logState === 'taken' && stuck.some(({ clientId }) => clientId === logClientId),
  );
  if (!dose) return null;
  const text = isOver(dose, now)
    ? words.stillUnheard(dose.name)
    : words.unheard(dose.name, formats.time(dose.dueUntil));
  return <PhoneClinic tone="amber" text={() => text} />;
}
