import type { Instant } from '@ivf/domain/time/instants';
import { catalogue, LANGUAGES } from '@ivf/domain/wording';
import { publicUrl, type Settings } from '../../platform/settings';
import type { Work } from '../../platform/work';
import { queueMail } from '../mail/queue';

export const INVITE_MAIL = 'invite';

const wording = catalogue({
  en: {
    subject: 'Your invite code',
    text: (link: string, code: string) =>
      `Your clinic has invited you to its app.\n\nOpen ${link}\nor enter this code: ${code}\n\nIt works once, within 7 days of the invite.\n`,
  },
  es: {
    subject: 'Tu código de invitación',
    text: (link, code) =>
      `Tu clínica te ha invitado a su aplicación.\n\nAbre ${link}\no escribe este código: ${code}\n\nSirve una sola vez, en los 7 días siguientes a la invitación.\n`,
  },
});

export interface Mailer {
  /** Writes the invite to the outbox, and returns the id to `deliver`. */
  sendInvite: (email: string, code: string) => Promise<string>;
}

/**
 * Works in the invite's own transaction, so that no invite is left without its mail. Leave
 * `attended` out when inviting many: the sweep then sends them.
 */
export function outboxMailer(
  work: Work,
  settings: Settings,
  terms: { expiresAt: Instant; attended?: boolean },
): Mailer {
  return {
    async sendInvite(email, code) {
      const { id: userId, role } = await work.db
        .selectFrom('users')
        .select(['id', 'role'])
        .where('email', '=', email)
        .executeTakeFirstOrThrow();
      const link = `${publicUrl(settings)}/invite?code=${code}`;
      // A patient has not chosen her language yet.
      const versions = role === 'patient' ? LANGUAGES.map((one) => wording[one]) : [wording.en];
      return queueMail(work, {
        ...terms,
        userId,
        topic: INVITE_MAIL,
        subject: versions.map(({ subject }) => subject).join(' / '),
        text: versions.map(({ text }) => text(link, code)).join('\n\n'),
      });
    },
  };
}
