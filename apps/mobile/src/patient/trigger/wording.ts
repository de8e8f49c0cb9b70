import { catalogue } from '@ivf/domain/wording';

export const triggerWording = catalogue({
  en: {
    title: 'Your trigger injection',
    repeat: 'Your second trigger injection',
    inTime: (hours: number, minutes: number) =>
      hours > 0 ? `In ${hours} h ${minutes} min` : `In ${minutes} min`,
    now: 'It is due now',
    procedure: (name: string, when: string) => `${name}: ${when}`,
    stopped: (name: string, when: string) =>
      `Your trigger is no longer in your plan, but this is still booked: ${name}, ${when}. Please ask your clinic before you come.`,
    injected: (when: string) =>
      `You logged a trigger injection on ${when}, and your plan has another. Phone your clinic before you inject it.`,
    pick: 'To confirm, pick the time of your trigger',
    pickFirst: 'To confirm, pick the time of your first trigger injection',
    moved: (when: string) => `This has moved. The old time was ${when}.`,
    redosed: (was: string) => `The amount has changed. It was ${was}.`,
    wrong: (when: string) => `That is not the time. Your trigger is ${when}.`,
  },
  es: {
    title: 'Tu inyección de disparo',
    repeat: 'Tu segunda inyección de disparo',
    inTime: (hours, minutes) =>
      hours > 0 ? `Dentro de ${hours} h ${minutes} min` : `Dentro de ${minutes} min`,
    now: 'Toca ahora',
    procedure: (name, when) => `${name}: ${when}`,
    stopped: (name, when) =>
      `Tu inyección de disparo ya no está en tu plan, pero esta cita sigue reservada: ${name}, ${when}. Pregunta a tu clínica antes de acudir.`,
    injected: (when) =>
      `Registraste una inyección de disparo el ${when}, y tu plan tiene otra. Llama a tu clínica antes de ponértela.`,
    pick: 'Para confirmar, elige la hora de tu inyección',
    pickFirst: 'Para confirmar, elige la hora de tu primera inyección',
    moved: (when) => `Ha cambiado. La hora anterior era el ${when}.`,
    redosed: (was) => `La cantidad ha cambiado. Antes era ${was}.`,
    wrong: (when) => `Esa no es la hora. Tu inyección es ${when}.`,
  },
});
