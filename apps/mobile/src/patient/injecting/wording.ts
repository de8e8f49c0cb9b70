import { catalogue } from '@ivf/domain/wording';

export const injectingWording = catalogue({
  en: {
    guide: 'Step by step',
    where: 'Where it goes',
    sites: {
      belly_lower_left: 'Lower belly, left',
      belly_lower_right: 'Lower belly, right',
      belly_upper_left: 'Beside the navel, left',
      belly_upper_right: 'Beside the navel, right',
      thigh_left: 'Left thigh',
      thigh_right: 'Right thigh',
      buttock_left: 'Left buttock',
      buttock_right: 'Right buttock',
    },
    left: 'Left',
    right: 'Right',
    views: { front: 'Front, as in a mirror', back: 'From behind' },
    chosen: (site: string) => `This dose: ${site}`,
    suggested: (site: string) => `Rested longest: ${site}`,
    last: (site: string, when: string) => `Last used: ${site}, ${when}`,
    howTo:
      'Tap the site that you use. Numbers show the latest ones, 1 being the last. Use only sites that your nurse showed you.',
  },
  es: {
    guide: 'Paso a paso',
    where: 'Dónde se pone',
    sites: {
      belly_lower_left: 'Bajo vientre, izquierda',
      belly_lower_right: 'Bajo vientre, derecha',
      belly_upper_left: 'Junto al ombligo, izquierda',
      belly_upper_right: 'Junto al ombligo, derecha',
      thigh_left: 'Muslo izquierdo',
      thigh_right: 'Muslo derecho',
      buttock_left: 'Glúteo izquierdo',
      buttock_right: 'Glúteo derecho',
    },
    left: 'Izquierda',
    right: 'Derecha',
    views: { front: 'De frente, como en un espejo', back: 'De espaldas' },
    chosen: (site) => `Esta dosis: ${site}`,
    suggested: (site) => `La más descansada: ${site}`,
    last: (site, when) => `Última usada: ${site}, ${when}`,
    howTo:
      'Toca la zona que uses. Los números muestran las más recientes; el 1 es la última. Usa solo las zonas que te enseñó tu enfermera.',
  },
});
