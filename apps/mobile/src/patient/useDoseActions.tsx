import { isEarly, snoozeOutlastsWindow, takenTooClose } from '@ivf/domain/doses/questions';
import type { Dose, PlanDose } from '@ivf/domain/doses/records';
import { logToCorrect } from '@ivf/domain/doses/standing';
import { partnerMayLog } from '@ivf/domain/partners/sharing';
import { type Instant, toInstant } from '@ivf/domain/time/instants';
import { type ReactNode, useState } from 'react';
import type { Logging } from '../data/log-body';
import { useLogDose } from '../data/plan';
import { useUser } from '../data/session';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { type Confirm, useConfirm } from '../ui/useConfirm';
import { patientWording } from './wording';

export interface DoseActions {
  /** Asks whatever must be asked first. False if she backed out, or it could not be stored. */
  log: (dose: PlanDose, logging: Logging, ask?: Confirm) => Promise<boolean>;
  mayUndo: (dose: PlanDose) => boolean;
  /** The questions and any failure, for the screen to render. */
  prompts: ReactNode;
}

export function useDoseActions(doses: readonly Dose[]): DoseActions {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const store = useLogDose();
  const [confirm, dialog] = useConfirm();
  const { id: authorId, role } = useUser();
  const [failed, setFailed] = useState(false);

  function questions(
    dose: Dose,
    { state, snoozeMin }: Logging,
    at: Instant,
  ): Parameters<Confirm>[0][] {
    if (snoozeMin !== undefined && snoozeOutlastsWindow(dose, snoozeMin, at)) {
      return [
        {
          title: words.snoozeTitle,
          lines: [words.snoozePast(formats.time(dose.dueUntil))],
          yes: words.snoozeAnyway,
        },
      ];
    }
    if (state !== 'taken') return [];
    const otherAt = takenTooClose(dose, doses, at)?.loggedAt;
    const lines = [
      ...(otherAt ? [words.tooSoon(formats.moment(otherAt))] : []),
      ...(isEarly(dose, at)
        ? [
            words.early(formats.moment(dose.scheduledAt)),
            ...(dose.critical ? [words.critical] : []),
          ]
        : []),
    ];
    return lines.length > 0
      ? [{ title: otherAt ? words.tooSoonTitle : words.earlyTitle, lines, yes: words.tookIt }]
      : [];
  }

  return {
    async log(dose, logging, ask = confirm) {
      for (const question of questions(dose, logging, logging.loggedAt ?? toInstant(Date.now()))) {
        if (!(await ask(question))) return false;
      }
      const stored = await store(dose, logging).then(
        () => true,
        () => false,
      );
      setFailed(!stored);
      return stored;
    },
    mayUndo: (dose) =>
      role === 'patient'
        ? logToCorrect(dose) !== undefined
        : partnerMayLog(dose, { state: 'due', authorId, supersedes: dose.logClientId }),
    prompts: (
      <>
        {failed && <Banner tone="red" text={words.notStored} />}
        {dialog}
      </>
    ),
  };
}
