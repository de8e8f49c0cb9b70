import { SNOOZE_MINUTES } from '@ivf/domain/doses/questions';
import { isLogged } from '@ivf/domain/doses/standing';
import { termsShown } from '@ivf/domain/doses/outcome';
import type { ReactNode } from 'react';
import { usePlan } from '../data/plan';
import { useTaps } from '../navigation/useTaps';
import { useDoseActions } from './useDoseActions';

/** Acts on Taken and Snooze, with the same questions as the dose's own screen, which opens behind them. */
export function ReminderButtons(): ReactNode {
  const doses = usePlan().plan?.doses;
  const { log, prompts } = useDoseActions(doses ?? []);
  useTaps(doses !== undefined, async ({ button, carried }) => {
    for (const { id, version } of button ? (carried.doses ?? []) : []) {
      const dose = doses?.find((one) => one.id === id);
      if (!dose || isLogged(dose)) continue;
      // She acted on what the notification said, which a later order may have changed.
      const shown = { ...dose, ...termsShown(dose, version) };
      await log(
        shown,
        button === 'taken'
          ? { state: 'taken' }
          : { state: 'snoozed', snoozeMin: SNOOZE_MINUTES[0] },
      );
    }
  });
  return prompts;
}
