import type { VisitChange } from '@ivf/domain/updates/records';
import { catalogue } from '@ivf/domain/wording';
import { useFormats } from './formats';
import { useWording } from './language';

const visitWording = catalogue({
  en: {
    booked: (at: string) => `Booked for ${at}`,
    moved: (at: string, was: string) => `Moved to ${at}. It was ${was}.`,
    cancelled: (was: string) => `Cancelled. Do not come on ${was}.`,
  },
  es: {
    booked: (at) => `Reservada para el ${at}`,
    moved: (at, was) => `Pasa al ${at}. Antes era el ${was}.`,
    cancelled: (was) => `Cancelada. No acudas el ${was}.`,
  },
});

/** A change to a visit in the words that she reads, which are also what staff say to her on the phone. */
export function useVisitText(clock: 'clinic' | 'own'): (visit: VisitChange) => string {
  const [words, { moment }] = [useWording(visitWording), useFormats(clock)];
  return ({ at, was }) => {
    if (!at) return words.cancelled(was ? moment(was) : '');
    return was ? words.moved(moment(at), moment(was)) : words.booked(moment(at));
  };
}
