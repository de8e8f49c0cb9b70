import type { PlanDose } from '@ivf/domain/doses/records';
import { addDays } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { dateAt, wallClock } from '@ivf/domain/time/zones';
import { givenInstead } from '@ivf/domain/updates/confirming';
import type { Change, ChangeKind, Portion } from '@ivf/domain/updates/records';
import { stopNotice } from '@ivf/domain/updates/notice';
import { catalogue } from '@ivf/domain/wording';
import { useFormats } from './formats';
import { useWording } from './language';
import { useDrawText } from './useDrawText';
import { useTriggerTime } from './useTriggerTime';

const changeWording = catalogue({
  en: {
    today: 'today',
    tonight: 'tonight',
    tomorrow: 'tomorrow',
    on: (date: string) => date,
    from: (day: string) => `from ${day}`,
    between: (day: string, last: string) => `from ${day} through ${last}`,
    once: (day: string) => `${day} only`,
    onlyAt: (times: string) => `, for your dose at ${times}`,
    alsoAt: (times: string) => `, at ${times}, as well as your other doses`,
    leaveOut: (times: string, when: string) =>
      `Leave out your dose at ${times} ${when}. Keep taking the others.`,
    every: (days: number) => (days === 1 ? 'every day' : `every ${days} days`),
    interval: (every: string, day: string) => `Now ${every}, starting ${day}`,
    stop: 'Do not take any more.',
    start: (amount: string, when: string) => `New: ${amount} ${when}`,
    putOff: (amount: string, when: string) => `Do not start yet. It is now ${amount} ${when}`,
    extra: (amount: string, when: string) => `Added: ${amount} ${when}`,
    goesOn: (amount: string, when: string) => `Keep taking ${amount} ${when}`,
    back: (amount: string, when: string) => `Back in your plan: ${amount} ${when}`,
    through: (day: string) => `through ${day}`,
    instead: (old: string, when: string, other: string) =>
      `Follow your order for ${other}. The earlier one, for ${old}, does not apply ${when}.`,
    at: (amount: string, time: string) => `${amount} at ${time}`,
    hold: (when: string) => `No dose ${when}`,
    end: (when: string) => `No more doses ${when}`,
    details: (when: string) => `New instructions ${when}`,
    replaces: (name: string, when: string) => `Replaces ${name} ${when}`,
    trigger: (amount: string, when: string) => `Trigger: ${amount}, ${when}`,
  },
  es: {
    today: 'hoy',
    tonight: 'esta noche',
    tomorrow: 'mañana',
    on: (date) => `el ${date}`,
    from: (day) => `desde ${day}`,
    between: (day, last) => `desde ${day} hasta ${last}, inclusive`,
    once: (day) => `solo ${day}`,
    onlyAt: (times) => `, en tu dosis de las ${times}`,
    alsoAt: (times) => `, a las ${times}, además de tus otras dosis`,
    leaveOut: (times, when) => `Omite tu dosis de las ${times} ${when}. Sigue con las demás.`,
    every: (days) => (days === 1 ? 'todos los días' : `cada ${days} días`),
    interval: (every, day) => `Ahora ${every}, empezando ${day}`,
    stop: 'No lo tomes más.',
    start: (amount, when) => `Nuevo: ${amount} ${when}`,
    putOff: (amount, when) => `No empieces todavía. Ahora es ${amount} ${when}`,
    extra: (amount, when) => `Se añade: ${amount} ${when}`,
    goesOn: (amount, when) => `Sigue con ${amount} ${when}`,
    back: (amount, when) => `Vuelve a tu plan: ${amount} ${when}`,
    through: (day) => `hasta ${day}, inclusive`,
    instead: (old, when, other) =>
      `Sigue la indicación de ${other}. La anterior, de ${old}, no se aplica ${when}.`,
    at: (amount, time) => `${amount} a las ${time}`,
    hold: (when) => `Sin dosis ${when}`,
    end: (when) => `No hay más dosis ${when}`,
    details: (when) => `Nuevas instrucciones ${when}`,
    replaces: (name, when) => `Sustituye a ${name} ${when}`,
    trigger: (amount, when) => `Inyección de disparo: ${amount}, ${when}`,
  },
});

const EVENING = '17:00';
const TO_TAKE: ChangeKind[] = ['start', 'amount', 'extra', 'trigger'];

/** A change in the words that she reads, which are also what staff say to her on the phone. */
export function useChangeText(
  clock: 'clinic' | 'own',
  now: Instant,
  /** Hers, by which the end of one order is not told as the end of its drug. */
  doses: readonly PlanDose[],
): (change: Change) => { title: string; text: string } {
  const words = useWording(changeWording);
  const stopped = useWording(stopNotice);
  const formats = useFormats(clock);
  const triggerTime = useTriggerTime(now, clock);
  const drawText = useDrawText();
  const today = dateAt(now, formats.zone);

  function dayOf(at: Instant): string {
    const { date, time } = wallClock(at, formats.zone);
    if (date === today) return time < EVENING ? words.today : words.tonight;
    return date === addDays(today, 1) ? words.tomorrow : words.on(formats.date(date));
  }

  function spanOf({ kind, ...change }: Change, first: Instant): string {
    const until = change.until ?? (kind === 'extra' ? change.lastAt : null);
    const day = dayOf(first);
    if (until === null) return words.from(day);
    if (dateAt(until, formats.zone) !== dateAt(first, formats.zone))
      return words.between(day, dayOf(until));
    // "Only" would end a drug that goes on after a hold.
    return kind === 'hold' || (kind === 'extra' && change.until) ? day : words.once(day);
  }

  function instead(change: Change, gone: Portion & { at: Instant }, when: string): string | null {
    const say = (one: Portion, at: Instant): string =>
      words.at(formats.amount(one), formats.time(at));
    const others = givenInstead(change, doses).map((one) => say(one, one.scheduledAt));
    return others.length > 0 ? words.instead(say(gone, gone.at), when, others.join(', ')) : null;
  }

  function textOf(change: Change): string {
    const { kind, dose, was, formerName, everyDays } = change;
    if (kind === 'stop' || !dose) return words.stop;
    const amount = formats.amount(dose);
    const when = spanOf(change, dose.at);
    const times = change.onlyAt.map(formats.time).join(', ');
    switch (kind) {
      case 'amount': {
        const span = when + (times && words.onlyAt(times));
        if (!was || formats.amount(was) === amount) return `${amount} ${span}`;
        const old = formats.amount(was.unit === dose.unit ? { ...was, unit: '' } : was).trim();
        return `${old} → ${amount} ${span}`;
      }
      case 'time':
        return `${formats.time(was?.at ?? dose.at)} → ${formats.time(dose.at)} ${when}`;
      case 'trigger':
        return words.trigger(amount, formats.beside(dose.at, triggerTime(dose.at)));
      case 'details':
        return formerName === null ? words.details(when) : words.replaces(formerName, when);
      case 'start':
      case 'extra': {
        const span = everyDays > 1 ? `${when}, ${words.every(everyDays)}` : when;
        if (was) return words.putOff(amount, span);
        if (kind === 'start') return words.start(amount, span);
        if (times) return words.extra(amount, span) + words.alsoAt(times);
        // "Added" is for another time of day. Of whole days it would read as a second dose.
        if (change.until !== null) return words.back(amount, span);
        const isOneDay = change.lastAt && dayOf(change.lastAt) === dayOf(dose.at);
        return words.goesOn(amount, isOneDay ? words.through(dayOf(dose.at)) : span);
      }
      case 'interval': {
        const text = words.interval(words.every(everyDays), dayOf(dose.at));
        return was && was.at < dose.at ? `${words.hold(dayOf(was.at))}. ${text}` : text;
      }
      case 'hold':
        return times
          ? words.leaveOut(times, when)
          : (instead(change, dose, when) ?? words.hold(when));
      case 'end':
        return instead(change, dose, when) ?? words.end(when);
    }
  }

  return (change) => {
    const draw = change.dose && TO_TAKE.includes(change.kind) ? drawText(change.dose) : null;
    return {
      title: change.kind === 'stop' ? stopped(change.name) : change.name,
      text: draw === null ? textOf(change) : `${textOf(change)}. ${draw}`,
    };
  };
}
