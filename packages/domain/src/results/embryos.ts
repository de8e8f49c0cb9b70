import type { Fault } from '../orders/faults';
import type { Cycle, Plan } from '../plans/records';
import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { gardnerGrade } from './grades';

/** What the laboratory counts. The later steps of the funnel follow from its list of embryos. */
export const EGG_COUNTS = ['eggs', 'mature', 'frozenEggs', 'fertilised', 'blastocysts'] as const;
/** Null until it is known. Zero is possible at each step. */
export type EggCounts = Record<(typeof EGG_COUNTS)[number], number | null>;

export const FATES = ['growing', 'frozen', 'transferred', 'stopped', 'not_used'] as const;
export const GENETICS = ['waiting', 'euploid', 'mosaic', 'aneuploid', 'no_result'] as const;

export interface Embryo {
  /** The laboratory's own. */
  number: number;
  /** Its age when it was graded; the retrieval is day 0. */
  day: number | null;
  grade: string | null;
  /** Null: not tested. */
  genetics: (typeof GENETICS)[number] | null;
  fate: (typeof FATES)[number];
}

/** All that is known of one retrieval's eggs. Each report takes the place of the one before. */
export interface EmbryoReport {
  id: string;
  /** Of the retrieval, also when an embryo is thawed in a later cycle. */
  cycleId: string;
  counts: EggCounts;
  embryos: Embryo[];
  comment: string | null;
  nextUpdateOn: PlainDate | null;
  reportedAt: Instant;
  held: boolean;
}

type Counted = Pick<EmbryoReport, 'counts' | 'embryos'>;
export type FunnelStep = keyof EggCounts | 'tested' | 'frozen' | 'transferred';

/** The steps that are known so far, in order. */
export function funnelOf({ counts, embryos }: Counted): { step: FunnelStep; count: number }[] {
  const tally = (which: (embryo: Embryo) => boolean): number | null =>
    embryos.filter(which).length || null;
  const steps: [FunnelStep, number | null][] = [
    ...EGG_COUNTS.map((step): [FunnelStep, number | null] => [step, counts[step]]),
    ['tested', tally(({ genetics }) => genetics !== null)],
    ['frozen', tally(({ fate }) => fate === 'frozen')],
    ['transferred', tally(({ fate }) => fate === 'transferred')],
  ];
  return steps.flatMap(([step, count]) => (count === null ? [] : { step, count }));
}

export function leavesNoEmbryo(report: Counted | undefined): boolean {
  if (!report) return false;
  const { counts, embryos } = report;
  return embryos.length > 0
    ? embryos.every(({ fate }) => fate === 'stopped')
    : [counts.eggs, counts.mature, counts.fertilised, counts.blastocysts].includes(0);
}

/** No step holds more than the one that it came from: that is a slip of the finger. */
export function countFaults({ counts, embryos }: Counted): Fault[] {
  const ripe = counts.mature ?? counts.eggs;
  const inseminated = ripe === null ? null : Math.max(0, ripe - (counts.frozenEggs ?? 0));
  const made = counts.fertilised ?? inseminated;
  const limits: [string, number | null, number | null][] = [
    ['counts.mature', counts.mature, counts.eggs],
    ['counts.frozenEggs', counts.frozenEggs, ripe],
    ['counts.fertilised', counts.fertilised, inseminated],
    ['counts.blastocysts', counts.blastocysts, made],
    ['embryos', embryos.length, made],
  ];
  const graded = embryos.filter((embryo) => gardnerGrade(embryo)).length;
  const faults = limits.flatMap(([field, count, most]) =>
    most !== null && (count ?? 0) > most
      ? { field, message: `The step before leaves at most ${most}` }
      : [],
  );
  return counts.blastocysts !== null && graded > counts.blastocysts
    ? [
        ...faults,
        {
          field: 'counts.blastocysts',
          message: `The list has ${graded} with a blastocyst’s grade`,
        },
      ]
    : faults;
}

type Reported = Pick<Plan, 'cycles' | 'embryoReports'>;

export function standingReport(
  { embryoReports }: Reported,
  cycleId: string,
): EmbryoReport | undefined {
  return embryoReports.findLast((report) => report.cycleId === cycleId);
}

/** What carries over into this cycle: each earlier retrieval that it follows, or that left something frozen. */
export function carriedOver(plan: Reported, into: Cycle): { cycle: Cycle; report: EmbryoReport }[] {
  return plan.cycles.flatMap((cycle) => {
    const report = standingReport(plan, cycle.id);
    if (!report || cycle.id === into.id || cycle.startDate > into.startDate) return [];
    const frozen =
      !!report.counts.frozenEggs || report.embryos.some(({ fate }) => fate === 'frozen');
    return frozen || cycle.id === into.followsCycleId ? { cycle, report } : [];
  });
}

export function hasNewGenetics(
  before: Pick<EmbryoReport, 'embryos'> | undefined,
  { embryos }: Pick<EmbryoReport, 'embryos'>,
): boolean {
  return embryos.some(
    ({ number, genetics }) =>
      genetics !== null &&
      genetics !== 'waiting' &&
      genetics !== before?.embryos.find((one) => one.number === number)?.genetics,
  );
}
