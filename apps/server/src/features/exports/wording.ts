import { catalogue } from '@ivf/domain/wording';

export const calendarWording = catalogue({
  en: {
    calendar: 'Calendar',
    born: (date: string) => `Born ${date}`,
    record: (number: string) => `Record ${number}`,
    urgent: (phone: string) => `Urgent: ${phone}`,
    day: (day: number) => `Day ${day}`,
    trigger: 'TRIGGER',
    exactTime: 'EXACT TIME',
    triggerHeading: 'Trigger: take it at exactly this time',
    nothing: 'Nothing is planned in this cycle yet.',
    medications: 'Your medications',
    untilTold: 'Continue until your clinic tells you to stop, also after this calendar ends.',
    visits: 'Your visits',
    printed: (when: string, zone: string) =>
      `Printed ${when}. Times are the clinic's (${zone}). Your plan can change: the app has the latest.`,
    page: (page: number, of: number) => `Page ${page} of ${of}`,
    appointment: 'Appointment',
    timedReminder: 'Reminder: exact time',
  },
  es: {
    calendar: 'Calendario',
    born: (date) => `Nacimiento: ${date}`,
    record: (number) => `Historia ${number}`,
    urgent: (phone) => `Urgencias: ${phone}`,
    day: (day) => `Día ${day}`,
    trigger: 'DISPARO',
    exactTime: 'HORA EXACTA',
    triggerHeading: 'Inyección de disparo: póntela exactamente a esta hora',
    nothing: 'Aún no hay nada previsto en este ciclo.',
    medications: 'Tus medicamentos',
    untilTold: 'Sigue hasta que tu clínica te diga que pares, aunque termine este calendario.',
    visits: 'Tus citas',
    printed: (when, zone) =>
      `Impreso el ${when}. Horas de la clínica (${zone}). Tu plan puede cambiar: la app tiene lo último.`,
    page: (page, of) => `Página ${page} de ${of}`,
    appointment: 'Cita',
    timedReminder: 'Recordatorio: hora exacta',
  },
});
