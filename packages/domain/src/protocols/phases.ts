import type { Cycle } from '../plans/records';
import type { Concern } from '../status/concern';
import { daysBetween, type PlainDate } from '../time/dates';
import { instantAt, type Zone } from '../time/zones';
import { catalogue } from '../wording';
import { type Anchor, inOrder } from './anchors';

/** A phase lasts from its anchor's day to the next one's. */
export const PHASES = [
  'preparation',
  'stimulation',
  'trigger',
  'retrieval',
  'insemination',
  'progesterone',
  'transfer',
] as const;
export type Phase = (typeof PHASES)[number];

export interface Stage {
  phase: Phase;
  /** Since the day on which the phase began. */
  days: number;
}

type Anchored = Pick<Cycle, 'startDate' | 'anchors'>;

/** Null before the cycle starts, and for one with no anchors. An estimate never starts a phase. */
export function stageOf({ startDate, anchors }: Anchored, date: PlainDate): Stage | null {
  const all = inOrder(anchors);
  const reached = all.filter((one) => !one.estimated && one.date <= date);
  // After a retrieval the embryos' age is the count that matters, also while she takes progesterone.
  const counted = PHASES.filter((phase) => phase !== 'progesterone' || !anchors.retrieval);
  for (const { anchor, date: since } of reached.reverse()) {
    const phase = counted.find((one) => one === anchor);
    if (phase) return { phase, days: daysBetween(since, date) };
  }
  if (all.length === 0 || date < startDate) return null;
  return { phase: 'preparation', days: daysBetween(startDate, date) };
}

/** For a day ahead. Past the next estimate nobody knows the count, so there is none. */
export function expectedStage(cycle: Anchored, date: PlainDate): Stage | null {
  const unsure = inOrder(cycle.anchors).some((one) => one.estimated && one.date < date);
  return unsure ? null : stageOf(cycle, date);
}

export function phaseOf(cycle: Anchored, date: PlainDate): Phase | null {
  return stageOf(cycle, date)?.phase ?? null;
}

/** A drug waits for each of these, so one that stays an estimate leaves her without it. */
const START_DRUGS: readonly Anchor[] = ['stimulation', 'progesterone'];

/** Amber from noon on its estimated day, if it is the next key day or a later one is already set. */
export function unsetAnchorConcerns(
  cycles: readonly Pick<Cycle, 'anchors' | 'closedAs'>[],
  zone: Zone,
): Concern[] {
  return cycles.flatMap(({ anchors, closedAs }) => {
    const days = closedAs ? [] : inOrder(anchors);
    const next = days.find(({ estimated }) => estimated);
    const lastSet = days.findLastIndex(({ estimated }) => !estimated);
    return days
      .filter((day, index) => day.estimated && (day === next || index < lastSet))
      .filter(({ anchor }) => START_DRUGS.includes(anchor))
      .map(({ anchor, date }): Concern => ({
        level: 'amber',
        reason: `${phaseWording.en.anchors[anchor]} is still an estimate`,
        since: instantAt(date, '12:00', zone),
        until: null,
        alert: null,
      }));
  });
}

const after = (what: string, on: string) => (days: number) =>
  days === 0 ? on : `${days} ${days === 1 ? 'day' : 'days'} after ${what}`;
const tras = (what: string, on: string) => (days: number) =>
  days === 0 ? on : `${days} ${days === 1 ? 'día' : 'días'} después de ${what}`;

/** Both sides use these words. Stimulation and progesterone count from 1; the others from 0. */
export const phaseWording = catalogue<{
  anchors: Record<Anchor, string>;
  stages: Record<Phase, (days: number) => string>;
}>({
  en: {
    anchors: {
      start: 'Cycle day 1',
      stimulation: 'Stimulation day 1',
      surge: 'LH surge',
      trigger: 'Trigger',
      retrieval: 'Egg retrieval',
      insemination: 'Insemination',
      progesterone: 'Progesterone start',
      transfer: 'Transfer',
    },
    stages: {
      preparation: (days) => `Preparation, day ${days + 1}`,
      stimulation: (days) => `Stimulation day ${days + 1}`,
      trigger: after('the trigger', 'Trigger day'),
      retrieval: after('retrieval', 'Retrieval day'),
      insemination: after('insemination', 'Insemination day'),
      progesterone: (days) => `Progesterone day ${days + 1}`,
      transfer: after('transfer', 'Transfer day'),
    },
  },
  es: {
    anchors: {
      start: 'Día 1 del ciclo',
      stimulation: 'Día 1 de estimulación',
      surge: 'Pico de LH',
      trigger: 'Inyección de disparo',
      retrieval: 'Punción ovárica',
      insemination: 'Inseminación',
      progesterone: 'Inicio de la progesterona',
      transfer: 'Transferencia',
    },
    stages: {
      preparation: (days) => `Preparación, día ${days + 1}`,
      stimulation: (days) => `Día ${days + 1} de estimulación`,
      trigger: tras('la inyección de disparo', 'Día de la inyección de disparo'),
      retrieval: tras('la punción', 'Día de la punción'),
      insemination: tras('la inseminación', 'Día de la inseminación'),
      progesterone: (days) => `Día ${days + 1} de progesterona`,
      transfer: tras('la transferencia', 'Día de la transferencia'),
    },
  },
});
