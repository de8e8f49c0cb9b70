import type { Instant } from '@ivf/domain/time/instants';
import type { VisitChange } from '@ivf/domain/updates/records';
import { visitKind } from '@ivf/domain/updates/visits';
import { catalogue } from '@ivf/domain/wording';
import { useFormats } from './formats';
import { useWording } from './language';

const visitWording = catalogue({
  en: {
    booked: (at: string) => `Booked for ${at}`,
    moved: (at: string, was: string) => `Moved to ${at}. It was ${was}.`,
    changed: (at: string) => `New place or instructions. It is still on ${at}.`,
    cancelled: (_at: string, was: string) => `Cancelled. It was to be on ${was}.`,
  },
  es: {
    booked: (at) => `Reservada para el ${at}`,
    moved: (at, was) => `Pasa al ${at}; antes era el ${was}`,
    changed: (at) => `Cambian el lugar o las instrucciones. Sigue siendo el ${at}`,
    cancelled: (_at, was) => `Cancelada. Iba a ser el ${was}`,
  },
});

/** A change to a visit in the words that she reads, which are also what staff say to her on the phone. */
export function useVisitText(clock: 'clinic' | 'own'): (visit: VisitChange) => string {
  const words = useWording(visitWording);
  const { beside } = useFormats(clock);
  const said = (at: Instant | null): string => (at ? beside(at) : '');
  return (visit) => words[visitKind(visit)](said(visit.at), said(visit.was));
}
