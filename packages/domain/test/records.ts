import { UNLOGGED } from '../src/doses/outcome';
import { addMinutes } from '../src/time/instants';

/** `10 08:00` in May 2027, in UTC. */
export const may = (moment: string) => `2027-05-${moment.replace(' ', 'T')}:00.000Z`;

/** A dose with a window of an hour, whose id is its moment. */
export const doseOf = (moment: string, fields = {}) => ({
  ...{
    id: moment,
    medicationId: 'fsh',
    name: 'Gonal-f',
    dose: 150,
    unit: 'IU',
    route: 'injection',
  },
  ...{
    date: may(moment).slice(0, 10),
    scheduledAt: may(moment),
    dueUntil: addMinutes(may(moment), 60),
  },
  ...{ ...UNLOGGED, method: null, critical: false, withdrawnAt: null, logs: [] },
  ...fields,
});

export const takenDose = (moment: string, fields = {}) =>
  doseOf(moment, { logState: 'taken', loggedAt: may(moment), ...fields });

export const logOf = (clientId: string, authorId: string, fields = {}) => ({
  ...{ clientId, authorId, authorName: null, doseId: 'dose', name: 'Gonal-f', state: 'taken' },
  ...{ supersedes: null, flags: [], receivedAt: may('10 08:00') },
  ...fields,
});
