import type { Medication } from '@ivf/domain/orders/records';
import { isFinished } from '@ivf/domain/orders/schedule';
import { dateAt } from '@ivf/domain/time/zones';
import { catalogue } from '@ivf/domain/wording';
import type { PatientRow, Work } from '../../platform/work';
import { notify } from '../notifications/notify';
import { applyMedication } from './store';

const stopNotice = catalogue({
  en: (name: string) => `Your clinic stopped ${name}`,
  es: (name) => `Tu clínica suspendió ${name}`,
});

export async function stop(
  work: Work,
  patient: PatientRow,
  medication: Medication,
  reason: string,
): Promise<Medication> {
  if (medication.status === 'stopped') return medication;
  const stopped: Medication = {
    ...medication,
    status: 'stopped',
    stoppedAt: work.now,
    stopReason: reason,
  };
  await applyMedication(work, patient, stopped);
  // Closing a cycle also stops courses that she finished long ago, which is no news to her.
  if (isFinished(medication.schedule, dateAt(work.now, patient.timezone))) return stopped;

  const { id: patientId, clinicId } = patient;
  const [en, es] = [stopNotice.en(medication.name), stopNotice.es(medication.name)];
  const text = { en: { title: en, body: en }, es: { title: es, body: es } };
  notify(work, [patientId], { kind: 'plan', text, link: '/today', pinned: true });
  await work.announce(
    { staffOf: clinicId, userId: patientId },
    { type: 'medication.stopped', patientId, medicationId: medication.id },
  );
  return stopped;
}
