import { AT_HOME, PATIENT_AND_STAFF, STAFF } from '@ivf/domain/people';
import type { Plan } from '@ivf/domain/plans/records';
import { z } from 'zod';
import { suggestion } from './articles';
import { assignment } from './assignments';
import { quickReport, siteChoice, stock } from './at-home';
import { clinicEvent, cycle, nurseNote } from './cycles';
import { dose, planDose } from './doses';
import { heldResult, resultChoice } from './held-results';
import { medication } from './medications';
import { measurement } from './monitoring';
import { partner } from './partners';
import { cycleOutcome, embryoReport } from './results';
import { route } from './route';
import { trigger } from './triggers';
import { update } from './updates';
import { id, idParams, plainDate } from './values';

const plan = z.object({
  patientId: id,
  epoch: id,
  revision: z.int(),
  clinicRevision: z.int(),
  timezone: z.string(),
  cycles: z.array(cycle),
  medications: z.array(medication),
  triggers: z.array(trigger),
  doses: z.array(planDose),
  events: z.array(clinicEvent),
  notes: z.array(nurseNote),
  assignments: z.array(assignment),
  suggestions: z.array(suggestion),
  updates: z.array(update),
  measurements: z.array(measurement),
  embryoReports: z.array(embryoReport),
  outcomes: z.array(cycleOutcome),
  heldResults: z.array(heldResult),
  resultChoice: resultChoice.nullable(),
  partners: z.array(partner),
  sites: z.array(siteChoice),
  stocks: z.array(stock),
  quickReports: z.array(quickReport),
}) satisfies z.ZodType<Plan>;

export const getPlan = route({
  method: 'GET',
  path: '/plan',
  summary: "The caller's whole plan, from which the app derives Today and the Timeline",
  who: AT_HOME,
  reply: plan,
  tagOf: ({ patientId, epoch, revision }: Pick<Plan, 'patientId' | 'epoch' | 'revision'>) =>
    `"${patientId}.${epoch}.${revision}"`,
  offline: true,
  refreshOn: ['plan.changed'],
});

export const getPatientPlan = route({
  method: 'GET',
  path: '/patients/:id/plan',
  summary: "A patient's whole plan, with the notes hidden from her",
  who: STAFF,
  params: idParams,
  reply: plan,
  refreshOn: ['plan.changed', 'record.changed'],
});

export const getToday = route({
  method: 'GET',
  path: '/today',
  summary: "Today's doses, tonight's included, and events",
  who: ['patient'],
  reply: z.object({
    date: plainDate,
    doses: z.array(dose.omit({ logs: true, history: true })),
    events: z.array(clinicEvent),
    /** Unread chat messages. */
    unreadCount: z.int(),
  }),
});

export const getTimeline = route({
  method: 'GET',
  path: '/cycles/:id/timeline',
  summary: 'A cycle day by day',
  who: PATIENT_AND_STAFF,
  params: idParams,
  reply: z.object({
    days: z.array(
      z.object({
        date: plainDate,
        cycleDay: z.int().nullable(),
        doses: z.array(dose),
        events: z.array(clinicEvent),
        notes: z.array(nurseNote),
      }),
    ),
  }),
});
