import { catalogue } from '@ivf/domain/wording';

export const resourceWording = catalogue({
  en: {
    resources: 'Resources',
    search: 'Search articles',
    forYou: 'For you',
    none: 'Your clinic has not published any articles yet.',
    noMatch: 'No article matches. Try fewer words.',
    gone: 'This article is no longer published.',
    sample: 'Sample',
  },
  es: {
    resources: 'Recursos',
    search: 'Buscar artículos',
    forYou: 'Para ti',
    none: 'Tu clínica aún no ha publicado ningún artículo.',
    noMatch: 'Ningún artículo coincide. Prueba con menos palabras.',
    gone: 'Este artículo ya no está publicado.',
    sample: 'Ejemplo',
  },
});
