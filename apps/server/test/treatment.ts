import { listAlerts } from '@ivf/contract/alerts';
import { getPlan } from '@ivf/contract/plan';
import { applyProtocol, approveProtocol, listProtocols, moveAnchor } from '@ivf/contract/protocols';
import { getStatus } from '@ivf/contract/status';
import { orderTrigger } from '@ivf/contract/triggers';
import { isOnPlan } from '@ivf/domain/doses/standing';
import { at } from './harness';

export const may = (moment) => at(`2027-05-${moment}`);
const OVIDREL = { name: 'Ovidrel', dose: 250, unit: 'mcg' };
export const refusal = (reply) => [
  reply.statusCode,
  reply.json().errors?.[0].field ?? reply.json().code,
];

/** A clinic on Monday 10 May, with ways to act on the cycle that was started last. */
export async function treatingClinic(server) {
  const clinic = await server.newClinic();
  const { nurse, patient } = clinic;
  let params = { id: clinic.cycle.id };
  const plan = () => server.call(patient, getPlan, {});
  const protocols = async () => (await server.call(nurse, listProtocols, { query: {} })).items;
  const doses = async (name) =>
    (await plan()).doses.filter((dose) => isOnPlan(dose) && (!name || dose.name === name));
  const apply = (protocolId, fields = {}) =>
    server.send(nurse, applyProtocol, {
      params: { id: patient.userId },
      body: { protocolId, startDate: '2027-05-10', ...fields },
    });
  return {
    ...clinic,
    ...{ plan, protocols, doses, apply },
    async start(name, fields) {
      const { id } = (await protocols()).find((one) => one.name === name);
      const doctor = await clinic.join('doctor', 'Dr Dee');
      await server.call(doctor, approveProtocol, { params: { id }, body: { version: 1 } });
      const cycle = (await apply(id, fields)).json();
      params = { id: cycle.id };
      return cycle;
    },
    span: async (name) =>
      (await doses(name))
        .filter((_, index, all) => index === 0 || index === all.length - 1)
        .map(({ date }) => date.slice(5)),
    visit: async (title) => (await plan()).events.findLast((event) => event.title === title),
    move: (anchor, day, estimated = false) =>
      server.send(nurse, moveAnchor, { params, body: { anchor, date: `2027-${day}`, estimated } }),
    trigger: (retrieval, fields = {}) =>
      server.send(nurse, orderTrigger, {
        params,
        body: { retrievalAt: may(retrieval), hoursBefore: 36, medications: [OVIDREL], ...fields },
      }),
    status: () => server.call(nurse, getStatus, { params: { id: patient.userId } }),
    alerts: async () =>
      (await server.call(nurse, listAlerts, { query: {} })).items.map(({ kind }) => kind),
  };
}
