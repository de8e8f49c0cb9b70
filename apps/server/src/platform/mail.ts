import { createTransport } from 'nodemailer';
import { publicUrl, type Settings } from './settings';

export type MailRelay = (mail: { to: string; subject: string; text: string }) => Promise<void>;

// Short, because a manager waits to hear whether her invite went.
const TIMEOUTS = { connectionTimeout: 3000, greetingTimeout: 3000, socketTimeout: 5000 };

export function openRelay(settings: Settings): MailRelay | null {
  if (!settings.SMTP_URL) return null;
  const from = settings.MAIL_FROM ?? `no-reply@${new URL(publicUrl(settings)).hostname}`;
  const transport = createTransport({ url: settings.SMTP_URL, ...TIMEOUTS }, { from });
  return async (mail) => {
    await transport.sendMail(mail);
  };
}
