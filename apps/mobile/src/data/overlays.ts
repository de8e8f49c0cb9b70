import type { chooseSite, countStock, sendQuickReport } from '@ivf/contract/at-home';
import type { logDose } from '@ivf/contract/doses';
import type { chooseCallFirst } from '@ivf/contract/held-results';
import type { ParsedOf, Route } from '@ivf/contract/route';
import { type Author, withLog } from '@ivf/domain/doses/logging';
import type { Plan } from '@ivf/domain/plans/records';
import { drugKey } from '@ivf/domain/supplies/records';
import type { Instant } from '@ivf/domain/time/instants';
import { heldBack } from '@ivf/domain/triggers/given-up';
import { afterLog } from '@ivf/domain/updates/confirming';

/** When a queued write is laid over her plan, and by whom it was made. */
export interface Writing extends Author {
  now: Instant;
}

/**
 * Her plan as it will be once the server has the write. It must change nothing in a plan that
 * already holds it, so that a refresh never undoes or doubles what she did.
 */
export type Overlay<R extends Route> = (plan: Plan, input: ParsedOf<R>, writing: Writing) => Plan;

export const overLog: Overlay<typeof logDose> = (plan, { params, body }, writing) => {
  const dose = plan.doses.find(({ id }) => id === params.id);
  const order = plan.medications.find(({ id }) => id === dose?.medicationId);
  if (!dose || !order) return plan;
  const logged = withLog(dose, body, { ...writing, order, zone: plan.timezone, doses: plan.doses });
  const doses = plan.doses.map((one) => (one === dose ? logged : one));
  const held = heldBack({ ...plan, doses }, writing.now);
  return {
    ...plan,
    doses: doses.map((one) => held.find(({ id }) => id === one.id) ?? one),
    updates: plan.updates.map((update) => afterLog(update, logged, writing.now)),
  };
};

export const overReport: Overlay<typeof sendQuickReport> = (plan, { body }, { now, ...author }) =>
  plan.quickReports.some(({ clientId }) => clientId === body.clientId)
    ? plan
    : { ...plan, quickReports: [...plan.quickReports, { ...body, ...author, receivedAt: now }] };

export const overStock: Overlay<typeof countStock> = (plan, { body }, { now }) => {
  const stock = { ...body, countedAt: body.countedAt ?? now };
  const held = plan.stocks.find((one) => drugKey(one) === drugKey(stock));
  if (held && held.countedAt > stock.countedAt) return plan;
  return { ...plan, stocks: [...plan.stocks.filter((one) => one !== held), stock] };
};

export const overSite: Overlay<typeof chooseSite> = (plan, { params, body }, { now }) => {
  const choice = { doseId: params.id, site: body.site, chosenAt: body.chosenAt ?? now };
  const held = plan.sites.find(({ doseId }) => doseId === choice.doseId);
  if (held && held.chosenAt > choice.chosenAt) return plan;
  return { ...plan, sites: [...plan.sites.filter((one) => one !== held), choice] };
};

export const overCallFirst: Overlay<typeof chooseCallFirst> = (plan, { body }, { now }) => {
  const resultChoice = { ...body, chosenAt: body.chosenAt ?? now };
  return plan.resultChoice && plan.resultChoice.chosenAt > resultChoice.chosenAt
    ? plan
    : { ...plan, resultChoice };
};
