import type { Instant } from '@ivf/domain/time/instants';
import { triggerTimeText } from '@ivf/domain/triggers/wording';
import { use } from 'react';
import { useFormats } from './formats';
import { LanguageContext } from './language';

/** Says a trigger's time so that it cannot be misread after midnight. */
export function useTriggerTime(
  now: Instant,
  clock: 'clinic' | 'own' = 'clinic',
): (at: Instant) => string {
  const language = use(LanguageContext);
  const formats = useFormats(clock);
  return (at) => triggerTimeText(at, now, { ...formats, language });
}
