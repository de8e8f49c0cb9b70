import { catalogue } from '@ivf/domain/wording';

export const privacyWording = catalogue({
  en: {
    title: 'Your data',
    intro: 'Your clinic keeps your plan, dose logs, answers and messages in this app.',
    download: 'Download my data',
    downloadAbout: 'One zip file with all that you can see here, photos included.',
    keepGoing:
      'Your plan and reminders go on until your clinic closes your account. Do not change your medication without calling them.',
    withdraw_consent: {
      action: 'Withdraw my consent',
      about: 'Your clinic closes your account and keeps your medical record.',
      made: (date: string) => `You withdrew your consent on ${date}. Your clinic has been told.`,
    },
    delete: {
      action: 'Ask to delete my account',
      about:
        'Your clinic closes your account and erases your data, unless the law makes it keep your medical record.',
      made: (date: string) => `You asked for deletion on ${date}. Your clinic has been told.`,
    },
    takeBack: 'Take back my request',
    takeBackAbout:
      'You agree again that your clinic stores your data in this app and uses it for care.',
    kept: 'After erasure, a log of who opened your record stays, without your name. Copies stay in backups until those expire.',
  },
  es: {
    title: 'Tus datos',
    intro: 'Tu clínica guarda en esta app tu plan, tus dosis, tus respuestas y tus mensajes.',
    download: 'Descargar mis datos',
    downloadAbout: 'Un archivo zip con todo lo que puedes ver aquí, fotos incluidas.',
    keepGoing:
      'Tu plan y tus recordatorios siguen hasta que tu clínica cierre tu cuenta. No cambies tu medicación sin llamarla.',
    withdraw_consent: {
      action: 'Retirar mi consentimiento',
      about: 'Tu clínica cierra tu cuenta y conserva tu historia clínica.',
      made: (date) => `Retiraste tu consentimiento el ${date}. Tu clínica ya lo sabe.`,
    },
    delete: {
      action: 'Pedir que eliminen mi cuenta',
      about:
        'Tu clínica cierra tu cuenta y borra tus datos, salvo que la ley la obligue a conservar tu historia clínica.',
      made: (date) => `Pediste la eliminación el ${date}. Tu clínica ya lo sabe.`,
    },
    takeBack: 'Retirar mi solicitud',
    takeBackAbout:
      'Aceptas de nuevo que tu clínica guarde tus datos en esta app y los use para la atención.',
    kept: 'Tras el borrado queda un registro de quién abrió tu historia, sin tu nombre. Las copias de seguridad se conservan hasta que caducan.',
  },
});
