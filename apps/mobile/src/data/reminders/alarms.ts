import { maySnooze } from '@ivf/domain/doses/questions';
import { discreetText } from '@ivf/domain/notices/records';
import { remindedFor } from '@ivf/domain/partners/sharing';
import type { Preferences, Role } from '@ivf/domain/people';
import type { Plan } from '@ivf/domain/plans/records';
import { arming } from '@ivf/domain/reminders/arming';
import type { Gathering } from '@ivf/domain/reminders/records';
import { gathered, remindersOf } from '@ivf/domain/reminders/reminders';
import { linkOf, type Reader, reminderText, reminderWording } from '@ivf/domain/reminders/text';
import type { Instant } from '@ivf/domain/time/instants';
import { v5 as uuidFromName } from 'uuid';
import type { Alarm } from './notifier';

type Settings = Preferences & Reader & { id: string; role: Role; exact: boolean };

export interface Wanted {
  alarms: Alarm[];
  /** The ids of alarms whose time has come. The system may be late with one, which then stays. */
  due: string[];
  /** The keys of the reminders in them. */
  armed: string[];
  armedUntil: Instant;
}

/** One tap must not log several drugs. */
function buttonsOf(gathering: Gathering, role: Role): Alarm['buttons'] {
  if (gathering[0].refType !== 'dose') return null;
  const snoozes = gathering.every((dose) => maySnooze(dose, role));
  if (gathering.length > 1) return snoozes ? 'snooze' : null;
  return snoozes ? 'takenOrSnooze' : 'taken';
}

function alarmOf(gathering: Gathering, settings: Settings): Omit<Alarm, 'id'> {
  const doses = gathering
    .filter(({ refType }) => refType === 'dose')
    .map(({ refId: id, version }) => ({ id, version }));
  return {
    ...(settings.hideNames
      ? discreetText[settings.language].reminder
      : reminderText(gathering, settings)),
    fireAt: gathering[0].fireAt,
    carried: { link: linkOf(gathering), doses },
    // With no name on it, she could not know what she was logging.
    buttons: settings.hideNames ? null : buttonsOf(gathering, settings.role),
    clock: gathering.some(({ alarm }) => alarm),
  };
}

export function wantedAlarms(plan: Plan, settings: Settings, now: Instant): Wanted {
  const partner = plan.partners.find(({ id }) => id === settings.id);
  const reminded = partner ? remindedFor(plan, partner) : plan;
  const reminders = remindersOf(reminded, settings, now);
  const { gatherings, armedUntil, topUpAt } = arming(reminders, now);
  const alarms = gatherings.map((gathering) => alarmOf(gathering, settings));
  if (topUpAt) {
    const { runningOut } = reminderWording[settings.language];
    alarms.push({
      ...runningOut,
      fireAt: topUpAt,
      carried: { link: '/today' },
      buttons: null,
      clock: false,
    });
  }
  // An alarm set before exact ones were allowed stays inexact, so it has to be set again.
  const idOf = (alarm: Omit<Alarm, 'id'>): string =>
    uuidFromName(JSON.stringify([alarm, settings.exact]), plan.patientId);
  const due = gathered(reminders.filter(({ fireAt }) => fireAt <= now));
  return {
    alarms: alarms.map((alarm) => ({ ...alarm, id: idOf(alarm) })),
    due: due.map((gathering) => idOf(alarmOf(gathering, settings))),
    armed: gatherings.flat().map(({ key }) => key),
    armedUntil,
  };
}
