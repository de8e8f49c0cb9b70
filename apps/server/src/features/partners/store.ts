import type { Update } from '@ivf/domain/updates/records';
import { catalogue } from '@ivf/domain/wording';
import type { Db } from '../../platform/database/database';
import { anyOf } from '../../platform/database/statements';
import type { Tables } from '../../platform/database/tables';
import type { Work } from '../../platform/work';
import { notify } from '../notifications/notify';

export function joinedPartners(db: Db, patientIds: string[]): Promise<Tables['partners'][]> {
  return db
    .selectFrom('partners')
    .selectAll()
    .where('patientId', '=', anyOf(patientIds))
    .where('joinedAt', 'is not', null)
    .execute();
}

const wording = catalogue({
  en: {
    changed: { title: 'The plan has changed', body: 'Open the app before the next dose or visit.' },
    welcome: (name: string) => ({
      title: 'Your sign-in name',
      body: `Next time, sign in as ${name} in place of an email address.`,
    }),
  },
  es: {
    changed: {
      title: 'El plan ha cambiado',
      body: 'Abre la app antes de la próxima dosis o cita.',
    },
    welcome: (name) => ({
      title: 'Tu nombre de acceso',
      body: `La próxima vez, inicia sesión como ${name} en lugar de con un correo.`,
    }),
  },
});

/** Whoever is reminded of her doses may be the one who gives the next, and of her visits, who drives her. */
export async function tellPartners(
  work: Work,
  patientId: string,
  { changes, visits }: Pick<Update, 'changes' | 'visits'>,
): Promise<void> {
  const reminded = (await joinedPartners(work.db, [patientId])).filter(
    ({ doseReminders, visitReminders }) =>
      (changes.length > 0 && doseReminders !== 'none') || (visits.length > 0 && visitReminders),
  );
  const text = { en: wording.en.changed, es: wording.es.changed };
  notify(
    work,
    reminded.map(({ id }) => id),
    { kind: 'plan', text, link: '/today' },
  );
}

/** As the system. */
export async function welcomePartner(work: Work, id: string, patientId: string): Promise<void> {
  await work.changePlan(patientId);
  const { signInName } = await work.db
    .updateTable('partners')
    .set({ joinedAt: work.now })
    .where('id', '=', id)
    .returning('signInName')
    .executeTakeFirstOrThrow();
  const text = { en: wording.en.welcome(signInName), es: wording.es.welcome(signInName) };
  notify(work, [id], { kind: 'news', text, link: '/today', pinned: true });
}
