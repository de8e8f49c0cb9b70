import { logDose, reportDose } from '@ivf/contract/doses';
import { medicationStopped } from '@ivf/contract/medications';
import { doseForPartner } from '@ivf/domain/partners/sharing';
import { type Feature, handle } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { patientOf } from '../../platform/tokens';
import { ownerOf } from '../plans/owner';
import { addLog } from './log';
import { withState } from './store';
import { doseSchema } from './tables';

export const doses: Feature = {
  migrations: [doseSchema],
  routes: [
    handle(logDose, async (work, { params, body }) => {
      const { caller, now } = work;
      const dose = await addLog(work, await work.changePlan(patientOf(caller)), params.id, body);
      // Refused but kept: the clinic has to know that a stopped drug was taken.
      const hers = dose.logs.find(({ clientId }) => clientId === body.clientId);
      if (hers?.flags.includes('after_stop')) return new Refusal(medicationStopped);
      return withState(now)(caller.role === 'partner' ? doseForPartner(dose) : dose);
    }),

    handle(reportDose, async (work, { params, body }) => {
      const patient = await work.changePlan(await ownerOf(work, 'doses', params.id));
      return withState(work.now)(await addLog(work, patient, params.id, body));
    }),
  ],
};
