import { type Fault, faultsOf } from '../orders/faults';
import { daysBetween } from '../time/dates';
import { type Anchor, dateOf, firstAnchors, type Point } from './anchors';
import { regimenFor } from './follow';
import type { Template } from './records';

/** Faults do not depend on the day that a cycle starts. */
export const ANY_DAY = '2000-01-01';
const LONGEST_RUN_DAYS = 60;

function anchorFaults({ anchors, drugs, visits, questionnaires, articles }: Template): Fault[] {
  const known: Anchor[] = ['start'];
  for (const { anchor, after } of anchors) {
    if (known.includes(anchor) || !known.includes(after.anchor)) {
      return [
        { field: 'anchors', message: 'List each key day once, after the day that it follows' },
      ];
    }
    known.push(anchor);
  }
  const points: Record<string, (Point | null)[]> = {
    drugs: drugs.flatMap(({ start, end }) => [start, end]),
    visits: visits.map(({ on }) => on),
    questionnaires: questionnaires.flatMap(({ on, until }) => [on, until]),
    articles: articles.map(({ on }) => on),
  };
  return Object.entries(points)
    .filter(([, some]) => some.some((point) => point && !known.includes(point.anchor)))
    .map(([field]) => ({ field, message: 'One of these hangs on a day that the protocol lacks' }));
}

/** What is wrong between the parts of a template that are each valid. */
export function templateFaults(template: Template): Fault[] {
  const faults = anchorFaults(template);
  if (faults.length > 0) return faults;
  const anchors = firstAnchors(template.anchors, ANY_DAY);
  const runs = template.questionnaires.map(({ on, until }) =>
    daysBetween(dateOf(anchors, on).date, dateOf(anchors, until ?? on).date),
  );
  const badRun = runs.some((days) => days < 0 || days >= LONGEST_RUN_DAYS);
  // A cycle holds each questionnaire once, so a second run would take the place of the first.
  const ids = template.questionnaires.map(({ questionnaireId }) => questionnaireId);
  const repeated = new Set(ids).size < ids.length;
  return [
    ...(repeated
      ? [
          {
            field: 'questionnaires',
            message: 'List each questionnaire once. To ask one twice, make a second like it',
          },
        ]
      : []),
    ...template.drugs.flatMap((drug) =>
      faultsOf({ route: drug.route, method: drug.method, ...regimenFor(drug, anchors) }).map(
        ({ message }) => ({
          field: 'drugs',
          message: `${drug.name}: ${message}`,
        }),
      ),
    ),
    ...(badRun
      ? [{ field: 'questionnaires', message: `Ask daily for 1 to ${LONGEST_RUN_DAYS} days` }]
      : []),
  ];
}
