import { catalogue } from '@ivf/domain/wording';

export const herResultWording = catalogue({
  en: {
    results: 'Results',

    cycle: 'Cycle',
    nothingYet: 'Results appear here when your clinic shares them.',
    embryos: 'Eggs and embryos',
    from: (cycle: string) => `From ${cycle}`,
    asOf: (when: string) => `Updated ${when}`,
    nextUpdate: 'Next update',
    comment: 'From your clinic',
    values: 'Blood tests and scans',
    noRanges:
      'What a number means depends on your treatment, so the app shows no ranges. Ask your team about any of them.',
    askTitle: 'How would you like to hear big news?',
    askAbout:
      'This is about pregnancy tests, embryo news and genetic results. You can change your answer later.',
    choice: 'Pregnancy tests, embryo news and genetic results',
    callFirst: 'Call me first',
    showAtOnce: 'Show me at once',
    open: 'Don’t wait for the call',
    openTitle: 'Open any waiting result now?',
    openAbout:
      'If a result is waiting, you will see it before anyone has explained it. Your team will still call you.',
    openNow: 'Open it now',
    opened: 'The result that was waiting is now on this page. Your team will still call you.',
    noneWaiting: 'No result is waiting at the moment. All that you can read is on this page.',
    pregnant: 'Pregnancy',
    age: (weeks: number, days: number) => `${weeks} weeks, ${days} ${days === 1 ? 'day' : 'days'}`,
    due: (date: string) => `Estimated due date: ${date}`,
    sorry: 'We are so sorry',
    outcomes: {
      negative: 'Your pregnancy test was negative.',
      loss: 'Your pregnancy has ended.',
    },
    sorryAbout: 'Take the time that you need. Your team is here whenever you want to talk.',
    support: 'If you would like to read',
    nextUp: 'What comes next',
    embryoNews: 'News of your embryos',
  },
  es: {
    results: 'Resultados',

    cycle: 'Ciclo',
    nothingYet: 'Los resultados aparecen aquí cuando tu clínica los comparte.',
    embryos: 'Óvulos y embriones',
    from: (cycle) => `De ${cycle}`,
    asOf: (when) => `Actualizado: ${when}`,
    nextUpdate: 'Próximas noticias',
    comment: 'De tu clínica',
    values: 'Análisis y ecografías',
    noRanges:
      'Lo que significa un número depende de tu tratamiento, por eso la app no muestra rangos. Pregunta a tu equipo por cualquiera de ellos.',
    askTitle: '¿Cómo prefieres recibir las noticias importantes?',
    askAbout:
      'Se trata de las pruebas de embarazo, las noticias de los embriones y los resultados genéticos. Puedes cambiar tu respuesta más adelante.',
    choice: 'Pruebas de embarazo, noticias de los embriones y resultados genéticos',
    callFirst: 'Llámenme primero',
    showAtOnce: 'Verlo enseguida',
    open: 'No esperar a la llamada',
    openTitle: '¿Abrir ahora cualquier resultado pendiente?',
    openAbout:
      'Si hay un resultado esperando, lo verás antes de que nadie te lo explique. Tu equipo te llamará igualmente.',
    openNow: 'Abrirlo ahora',
    opened: 'El resultado que esperaba ya está en esta página. Tu equipo te llamará igualmente.',
    noneWaiting:
      'Ahora mismo no hay ningún resultado esperando. Todo lo que puedes leer está en esta página.',
    pregnant: 'Embarazo',
    age: (weeks, days) => `${weeks} semanas y ${days} ${days === 1 ? 'día' : 'días'}`,
    due: (date) => `Fecha probable de parto: ${date}`,
    sorry: 'Lo sentimos mucho',
    outcomes: {
      negative: 'Tu prueba de embarazo ha dado negativo.',
      loss: 'Tu embarazo no ha seguido adelante.',
    },
    sorryAbout: 'Tómate el tiempo que necesites. Tu equipo está aquí cuando quieras hablar.',
    support: 'Por si quieres leer',
    nextUp: 'Lo que viene',
    embryoNews: 'Noticias de tus embriones',
  },
});
