import type { Medication } from '@ivf/domain/orders/records';
import type { PatientRow } from '../../platform/patient-row';
import { homeOf } from '../../platform/realtime/signals';
import type { Work } from '../../platform/work';
import { applyMedication } from './store';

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
  work.announce(
    { staffOf: patient.clinicId, ...homeOf(patient.id) },
    { type: 'medication.stopped', patientId: patient.id, medicationId: medication.id },
  );
  return stopped;
}
