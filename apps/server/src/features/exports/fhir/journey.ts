import { funnelOf, standingReport } from '@ivf/domain/results/embryos';
import { pregnancyOn } from '@ivf/domain/results/outcomes';
import { drugKey } from '@ivf/domain/supplies/records';
import type { Observation } from '@medplum/fhirtypes';
import { v5 as uuidFromName } from 'uuid';
import type { Subject } from '../subject';
import { coded, quantity, to, unlessEmpty } from './codes';

type Found = Omit<Observation, 'resourceType' | 'status' | 'subject'>;

/** For a record with no id of its own: the same in every export. */
const idFor = (name: string, parentId: string): string => uuidFromName(name, parentId);

function embryology({ plan }: Subject): Found[] {
  return plan.cycles.flatMap(({ id: cycleId }) => {
    const report = standingReport(plan, cycleId);
    if (!report) return [];
    const common = { basedOn: [to(cycleId)], effectiveDateTime: report.reportedAt };
    const embryos = report.embryos.map(({ number, fate, day, grade, genetics }) => ({
      ...common,
      id: idFor(`embryo ${number}`, cycleId),
      code: { text: `Embryo ${number}` },
      valueString: fate,
      component: unlessEmpty(
        Object.entries({ day, grade, genetics }).flatMap(([text, value]) =>
          value === null ? [] : { code: { text }, valueString: String(value) },
        ),
      ),
    }));
    const counts = {
      ...common,
      id: idFor('eggs', cycleId),
      code: { text: 'Eggs and embryos' },
      component: unlessEmpty(
        funnelOf(report).map(({ step, count }) => ({ code: { text: step }, valueInteger: count })),
      ),
      hasMember: unlessEmpty(embryos.map(({ id }) => to(id))),
      note: report.comment ? [{ text: report.comment }] : undefined,
    };
    return [counts, ...embryos];
  });
}

function outcomes({ plan }: Subject): Found[] {
  return plan.outcomes.map(({ cycleId, kind, transfer, comment, recordedAt }) => ({
    id: idFor('outcome', cycleId),
    basedOn: [to(cycleId)],
    code: { text: 'Outcome of the cycle' },
    effectiveDateTime: recordedAt,
    valueString: kind,
    component: transfer
      ? [
          {
            code: coded('http://loinc.org', '11778-8', 'Estimated due date'),
            valueDateTime: pregnancyOn(transfer.date, transfer).dueDate,
          },
        ]
      : undefined,
    note: comment ? [{ text: comment }] : undefined,
  }));
}

function toldFromHome({ plan: { patientId, quickReports, stocks } }: Subject): Found[] {
  return [
    ...quickReports.map(({ clientId, kind, date, text, authorName, receivedAt }) => ({
      id: idFor(clientId, patientId),
      code: { text: 'Quick report' },
      effectiveDateTime: date ?? receivedAt,
      performer: [authorName ? { display: authorName } : to(patientId)],
      valueString: kind,
      note: text ? [{ text }] : undefined,
    })),
    ...stocks.flatMap((stock) =>
      stock.amount === null
        ? []
        : {
            id: idFor(drugKey(stock), patientId),
            code: { text: `${stock.name} at home` },
            effectiveDateTime: stock.countedAt,
            performer: [to(patientId)],
            valueQuantity: quantity(stock.amount, stock.unit),
          },
    ),
  ];
}

export function journeyObservations(subject: Subject): Observation[] {
  return [...embryology(subject), ...outcomes(subject), ...toldFromHome(subject)].map((found) => ({
    resourceType: 'Observation',
    status: 'final',
    subject: to(subject.plan.patientId),
    ...found,
  }));
}
