import { catalogue } from '@ivf/domain/wording';

export const mailWording = catalogue({
  en: {
    resetSubject: 'Reset your password',
    reset: (link: string, code: string, minutes: number) =>
      `To choose a new password, open ${link}\nor enter this code in the app: ${code}\n\nIt works once, within ${minutes} minutes. If you did not ask for it, do nothing.\n`,
    changedSubject: 'Your password was changed',
    changed:
      'The password of your account was changed, and your other devices were signed out. A device that is signed out gets no new reminders.\n\nIf this was not you, call your clinic now.\n',
  },
  es: {
    resetSubject: 'Restablece tu contraseña',
    reset: (link, code, minutes) =>
      `Para elegir una contraseña nueva, abre ${link}\no escribe este código en la app: ${code}\n\nSirve una sola vez, durante ${minutes} minutos. Si no lo pediste, no hagas nada.\n`,
    changedSubject: 'Tu contraseña ha cambiado',
    changed:
      'Se cambió la contraseña de tu cuenta y se cerró la sesión en tus otros dispositivos. Un dispositivo sin sesión no recibe recordatorios nuevos.\n\nSi no fuiste tú, llama ya a tu clínica.\n',
  },
});
