import {
  applyProtocol,
  getAppliedProtocol,
  moveAnchor,
  protocolChanged,
  protocolUnapproved,
} from '@ivf/contract/protocols';
import {
  type AnchorRule,
  type Anchors,
  anchorFault,
  firstAnchors,
  inOrder,
  movedAnchors,
  outOfOrder,
} from '@ivf/domain/protocols/anchors';
import { unapplied } from '@ivf/domain/protocols/follow';
import { phaseWording } from '@ivf/domain/protocols/phases';
import { dateAt } from '@ivf/domain/time/zones';
import { handle } from '../../platform/feature';
import { invalidField, Refusal } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { openCycle, withStatus } from '../plans/cycles';
import { checkNear } from '../plans/diary';
import { changeOpenCycle, ownerOf } from '../plans/owner';
import { guardHeld } from '../results/holding';
import { dropLapsedTrigger } from '../triggers/lapsed';
import { appliedProtocolOf, follow } from './follow';
import { checkTemplate, readProtocol } from './library';

function checkAnchors(
  work: Work,
  field: string,
  rules: readonly AnchorRule[],
  anchors: Anchors,
): void {
  for (const { date } of inOrder(anchors)) checkNear(work, field, date);
  const rule = outOfOrder(rules, anchors);
  const names = phaseWording.en.anchors;
  if (rule)
    throw invalidField(
      field,
      `${names[rule.anchor]} cannot come before ${names[rule.after.anchor]}`,
    );
}

export const protocolCycleRoutes = [
  handle(applyProtocol, async (work, { params, body }) => {
    const patient = await work.changePlan(params.id);
    const protocol = await readProtocol(work, body.protocolId);
    if ((body.version ?? protocol.version) !== protocol.version) throw new Refusal(protocolChanged);
    if (!protocol.approvedAt) throw new Refusal(protocolUnapproved);
    const {
      startDate,
      name = protocol.name,
      template = protocol.template,
      followsCycleId = null,
    } = body;
    checkTemplate(template);
    if (followsCycleId && (await ownerOf(work, 'cycles', followsCycleId)) !== patient.id) {
      throw invalidField('followsCycleId', 'Choose a cycle of the same patient');
    }
    checkNear(work, 'startDate', startDate);
    const anchors = firstAnchors(template.anchors, startDate, body.anchors);
    checkAnchors(work, 'anchors', template.anchors, anchors);
    await guardHeld(work, patient, body.heldResult);
    const cycle = await openCycle(work, patient, { name, startDate, followsCycleId });
    return withStatus(
      work,
      patient,
      await follow(work, patient, cycle, unapplied(protocol.name, template), anchors),
    );
  }),

  handle(getAppliedProtocol, async (work, { params }) => {
    await work.patient(await ownerOf(work, 'cycles', params.id));
    return { protocol: await appliedProtocolOf(work.db, params.id) };
  }),

  handle(moveAnchor, async (work, { params, body: { anchor, heldResult, ...to } }) => {
    const { patient, cycle: stored } = await changeOpenCycle(work, params.id);
    const cycle = anchor === 'insemination' ? await dropLapsedTrigger(work, stored) : stored;
    const fault = anchorFault(cycle.anchors, anchor, to);
    if (fault) throw invalidField('anchor', fault);
    const applied = await appliedProtocolOf(work.db, cycle.id);
    const rules = applied?.template.anchors ?? [];
    const anchors = movedAnchors(
      rules,
      cycle.anchors,
      { [anchor]: to },
      dateAt(work.now, patient.timezone),
    );
    checkAnchors(work, 'date', rules, anchors);
    await guardHeld(work, patient, heldResult);
    return withStatus(work, patient, await follow(work, patient, cycle, applied, anchors));
  }),
];
