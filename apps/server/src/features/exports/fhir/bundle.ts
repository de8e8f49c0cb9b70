import { cycleStatus } from '@ivf/domain/plans/cycles';
import { addMinutes } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import type { Appointment, Bundle, CarePlan, Patient, Resource } from '@medplum/fhirtypes';
import type { ReadRevision } from '../../questionnaires/reading';
import { type Subject, VISIT_MIN } from '../subject';
import { coded, to, unlessEmpty, urlOf } from './codes';
import { observationOf, questionnaireResponses } from './findings';
import { journeyObservations } from './journey';
import { administrations, medicationRequests } from './medications';

const PLAN_STATUSES = {
  planned: 'draft',
  active: 'active',
  completed: 'completed',
  cancelled: 'revoked',
} as const;
const VISIT_STATUSES = { scheduled: 'booked', done: 'fulfilled', cancelled: 'cancelled' } as const;

function demographics({ patient, clinic, language, plan }: Subject): Patient {
  const { id, displayName, recordNumber, dateOfBirth, email, phone } = patient;
  const type = coded('http://terminology.hl7.org/CodeSystem/v2-0203', 'MR');
  return {
    resourceType: 'Patient',
    id,
    identifier: recordNumber
      ? [{ type, system: urlOf(clinic.id), value: recordNumber }]
      : undefined,
    name: [{ text: displayName }],
    telecom: [
      { system: 'email', value: email },
      ...(phone ? [{ system: 'phone' as const, value: phone }] : []),
    ],
    birthDate: dateOfBirth ?? undefined,
    communication: [{ language: coded('urn:ietf:bcp:47', language) }],
    contact: unlessEmpty(plan.partners.map((partner) => ({ name: { text: partner.displayName } }))),
    managingOrganization: { display: clinic.name },
  };
}

function carePlans({ plan, now }: Subject): CarePlan[] {
  return plan.cycles.map((cycle) => {
    const ofCycle = <Item extends { cycleId: string }>(items: Item[]): Item[] =>
      items.filter(({ cycleId }) => cycleId === cycle.id);
    const end = cycle.closedAt && dateAt(cycle.closedAt, plan.timezone);
    return {
      resourceType: 'CarePlan',
      id: cycle.id,
      status: PLAN_STATUSES[cycleStatus(cycle, dateAt(now, plan.timezone))],
      intent: 'plan',
      title: cycle.name,
      subject: to(plan.patientId),
      period: { start: cycle.startDate, end: end && end >= cycle.startDate ? end : undefined },
      activity: unlessEmpty(
        [...ofCycle(plan.medications), ...ofCycle(plan.events)].map(({ id }) => ({
          reference: to(id),
        })),
      ),
      note: unlessEmpty(
        ofCycle(plan.notes).map(({ authorName, date, text }) => ({
          authorString: authorName,
          time: date,
          text,
        })),
      ),
    };
  });
}

function appointments({ plan }: Subject): Appointment[] {
  return plan.events.map(
    ({ id, kind, title, at, status, estimated, location, preparation, instructions }) => ({
      resourceType: 'Appointment',
      id,
      status: estimated && status === 'scheduled' ? 'proposed' : VISIT_STATUSES[status],
      serviceCategory: [{ text: kind }],
      description: title,
      start: at,
      end: addMinutes(at, VISIT_MIN),
      patientInstruction: [preparation, instructions].filter(Boolean).join('\n\n') || undefined,
      participant: [
        { actor: to(plan.patientId), status: 'accepted' },
        ...(location ? [{ actor: { display: location }, status: 'accepted' as const }] : []),
      ],
    }),
  );
}

export function bundleOf(subject: Subject, revisions: readonly ReadRevision[]): Bundle {
  const { patientId, assignments, measurements } = subject.plan;
  const resources: Resource[] = [
    demographics(subject),
    ...carePlans(subject),
    ...medicationRequests(subject),
    ...administrations(subject),
    ...appointments(subject),
    ...measurements.map((measurement) => observationOf(patientId, measurement)),
    ...journeyObservations(subject),
    ...assignments.flatMap((assignment) =>
      questionnaireResponses(patientId, assignment, revisions),
    ),
  ];
  return {
    resourceType: 'Bundle',
    type: 'collection',
    timestamp: subject.now,
    entry: resources.map((resource) => ({ fullUrl: resource.id && urlOf(resource.id), resource })),
  };
}
