import { catalogue } from '@ivf/domain/wording';

export const downloadWording = catalogue({
  en: {
    open: 'Print or export',
    cycle: 'Cycle',
    paper: 'Paper calendar',
    paperAbout: 'Every dose and visit, a week on each row. Print it again when the plan changes.',
    paperSize: 'Paper size',
    papers: { a4: 'A4', letter: 'Letter' },
    getPaper: 'Download PDF',
    calendar: 'Calendar app',
    calendarAbout:
      'The visits and the trigger. It does not update by itself: add it again when the plan changes.',
    fullTitles: 'Show visit and drug names in the calendar',
    getCalendar: 'Download calendar file',
    records: 'Records',
    getLog: 'Dose log (CSV)',
    getRecord: 'Health record (FHIR)',
    failed: 'The file could not be fetched. Check the connection and try again.',
  },
  es: {
    open: 'Imprimir o exportar',
    cycle: 'Ciclo',
    paper: 'Calendario en papel',
    paperAbout: 'Cada dosis y cita, una semana por fila. Imprímelo de nuevo si cambia el plan.',
    paperSize: 'Tamaño del papel',
    papers: { a4: 'A4', letter: 'Carta' },
    getPaper: 'Descargar PDF',
    calendar: 'App de calendario',
    calendarAbout:
      'Las citas y la inyección de disparo. No se actualiza solo: añádelo de nuevo si cambia el plan.',
    fullTitles: 'Mostrar los nombres de citas y medicamentos en el calendario',
    getCalendar: 'Descargar archivo de calendario',
    records: 'Registros',
    getLog: 'Registro de dosis (CSV)',
    getRecord: 'Historia clínica (FHIR)',
    failed: 'No se pudo obtener el archivo. Revisa la conexión e inténtalo de nuevo.',
  },
});
