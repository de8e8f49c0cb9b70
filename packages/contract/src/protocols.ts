import { CLINICIANS, STAFF } from '@ivf/domain/people';
import { EVENT_KINDS } from '@ivf/domain/plans/records';
import type { AppliedProtocol, Protocol, Template } from '@ivf/domain/protocols/records';
import { z } from 'zod';
import { anchor, anchorDate, anchors, point } from './anchors';
import { cycleClosed, cycleReply } from './cycles';
import { resultHeld, whileHeld } from './held-results';
import { pageOf, pageQuery } from './lists';
import { dosing, drugFields } from './medications';
import { problem } from './problems';
import { route } from './route';
import { drugTexts, hoursBefore, triggerDrugs } from './triggers';
import { id, idParams, instant, plainDate, text, wallTime } from './values';

export const protocolChanged = problem(
  'protocol_changed',
  409,
  'Someone changed this protocol meanwhile. Open it again to see the new version.',
);
export const protocolUnapproved = problem(
  'protocol_unapproved',
  409,
  'A doctor must approve this protocol before it is used.',
);

const AFTER_DAYS = 'Give 1 to 120 days';

export const protocolDrug = drugFields.extend({
  ...drugTexts,
  start: point,
  end: point.nullable(),
  steps: z
    .array(dosing.extend({ afterDays: z.int(AFTER_DAYS).min(1, AFTER_DAYS).max(120, AFTER_DAYS) }))
    .max(30)
    .optional(),
});

export const protocolVisit = z.object({
  kind: z.enum(EVENT_KINDS),
  title: text(200),
  on: point,
  time: wallTime,
  preparation: text(2000).nullish(),
});

export const template = z.object({
  anchors: z.array(z.object({ anchor, after: point, estimated: z.boolean() })).max(8),
  drugs: z.array(protocolDrug).max(30),
  visits: z.array(protocolVisit).max(40),
  questionnaires: z
    .array(z.object({ questionnaireId: id, on: point, until: point.nullable() }))
    .max(20),
  articles: z.array(z.object({ articleId: id, on: point })).max(40),
  trigger: z.object({ hoursBefore, medications: triggerDrugs }).nullable(),
}) satisfies z.ZodType<Template>;

const protocol = z.object({
  id,
  name: z.string(),
  version: z.int(),
  isSample: z.boolean(),
  template,
  approvedAt: instant.nullable(),
  approvedByName: z.string().nullable(),
}) satisfies z.ZodType<Protocol>;

const protocolFields = z.object({ name: text(100), template });
const version = z.int32().min(1);

export const listProtocols = route({
  method: 'GET',
  path: '/protocols',
  summary: "List the clinic's protocols by name",
  who: STAFF,
  query: pageQuery,
  reply: pageOf(protocol),
});

export const getProtocol = route({
  method: 'GET',
  path: '/protocols/:id',
  summary: 'Read a protocol',
  who: STAFF,
  params: idParams,
  reply: protocol,
});

export const createProtocol = route({
  method: 'POST',
  path: '/protocols',
  summary: 'Write a protocol, or copy one; a doctor has to approve it',
  who: CLINICIANS,
  body: protocolFields,
  reply: protocol,
  creates: true,
});

export const updateProtocol = route({
  method: 'PUT',
  path: '/protocols/:id',
  summary: 'Change a protocol, which takes its approval away; cycles under way keep their copy',
  who: CLINICIANS,
  params: idParams,
  body: protocolFields.extend({ baseVersion: version }),
  reply: protocol,
  problems: [protocolChanged],
});

export const approveProtocol = route({
  method: 'POST',
  path: '/protocols/:id/approve',
  summary: 'Approve the version of a protocol that was read',
  who: ['doctor'],
  params: idParams,
  body: z.object({ version }),
  reply: protocol,
  repeatable: true,
  problems: [protocolChanged],
});

export const retireProtocol = route({
  method: 'DELETE',
  path: '/protocols/:id',
  summary: 'Take a protocol off the list; cycles under way keep their copy',
  who: CLINICIANS,
  params: idParams,
});

export const applyProtocol = route({
  method: 'POST',
  path: '/patients/:id/protocol',
  summary: 'Start a cycle from an approved protocol',
  who: CLINICIANS,
  params: idParams,
  body: z.object({
    protocolId: id,
    startDate: plainDate,
    name: text(100).optional(),
    version: version.optional().describe('The version that was previewed'),
    anchors: anchors.optional().describe('Key days to put elsewhere than the protocol does'),
    template: template.optional().describe("The protocol's template, adjusted for her"),
    followsCycleId: id.nullish().describe('For a frozen transfer, the cycle that made the embryos'),
    ...whileHeld,
  }),
  reply: cycleReply,
  creates: true,
  problems: [protocolUnapproved, protocolChanged, resultHeld],
});

const appliedProtocol = z.object({
  name: z.string(),
  template,
  medicationIds: z.array(id.nullable()),
  eventIds: z.array(id.nullable()),
}) satisfies z.ZodType<AppliedProtocol>;

export const getAppliedProtocol = route({
  method: 'GET',
  path: '/cycles/:id/protocol',
  summary: "Read a cycle's protocol: its own copy, if it has one",
  who: STAFF,
  params: idParams,
  reply: z.object({ protocol: appliedProtocol.nullable() }),
  refreshOn: ['plan.changed'],
});

export const moveAnchor = route({
  method: 'POST',
  path: '/cycles/:id/anchors',
  summary: 'Move or set a key day, with all that hangs on it and is still ahead',
  who: CLINICIANS,
  params: idParams,
  body: anchorDate.extend({ anchor, ...whileHeld }),
  reply: cycleReply,
  repeatable: true,
  problems: [cycleClosed, resultHeld],
});
