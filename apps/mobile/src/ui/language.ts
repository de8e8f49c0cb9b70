import { inLanguage } from '@ivf/contract/messages';
import { type Catalogue, catalogue, type Language } from '@ivf/domain/wording';
import { createContext, use } from 'react';

export const LanguageContext = createContext<Language>('en');

export function useWording<Messages>(wording: Catalogue<Messages>): Messages {
  return wording[use(LanguageContext)];
}

/** Puts a refusal or a validation message into the reader's language. */
export function useMessages(): (message: string) => string {
  const language = use(LanguageContext);
  return (message) => inLanguage(message, language);
}

export const commonWording = catalogue({
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Retry',
    loading: 'Loading',
    locked: 'Locked',
    outdated: 'This app is out of date, and may show old doses. Update it now.',
    loadFailed: "Couldn't load, pull to retry",
    discardTitle: 'Discard what you entered?',
    discard: 'Discard',
    checkFields: 'Check the marked fields above.',
    atClinic: (time: string) => `${time} at the clinic`,
  },
  es: {
    back: 'Atrás',
    close: 'Cerrar',
    cancel: 'Cancelar',
    retry: 'Reintentar',
    loading: 'Cargando',
    locked: 'Bloqueada',
    outdated: 'Esta app está desactualizada y puede mostrar dosis antiguas. Actualízala ahora.',
    loadFailed: 'No se pudo cargar; desliza para reintentar',
    discardTitle: '¿Descartar lo que escribiste?',
    discard: 'Descartar',
    checkFields: 'Revisa los campos marcados arriba.',
    atClinic: (time) => `${time} en la clínica`,
  },
});
