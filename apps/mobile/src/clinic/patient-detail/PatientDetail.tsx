import { getPatient, type Patient, updatePatient } from '@ivf/contract/patients';
import { getPatientPlan } from '@ivf/contract/plan';
import { isClinician } from '@ivf/domain/people';
import { currentCycle } from '@ivf/domain/plans/cycles';
import type { Plan } from '@ivf/domain/plans/records';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { useUser } from '../../data/session';
import { useNow } from '../../data/useNow';
import { Downloads } from '../../downloads/Downloads';
import { useGo } from '../../navigation/routes';
import { dial } from '../../device/dial';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { LoadState, Screen } from '../../ui/Screen';
import { SubjectContext } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { MonitoringPart } from '../monitoring/MonitoringPart';
import { IdentityFields, identityOf } from '../patients/identity';
import { DataRequestBanner, PatientAccount } from '../privacy/PatientAccount';
import { KeyDays } from '../protocols/KeyDays';
import { Answers } from '../questionnaires/Answers';
import { ResultsPart } from '../results/ResultsPart';
import { PatientStatus } from '../status/PatientStatus';
import { AtHome } from './AtHome';
import { Cycles } from './Cycles';
import { DoseLog } from './DoseLog';
import { Events } from './Events';
import { Medications } from './Medications';
import { Notes } from './Notes';

const PARTS = {
  plan: 'Plan',
  monitoring: 'Monitoring',
  results: 'Results',
  log: 'Dose log',
  answers: 'Answers',
  home: 'At home',
  notes: 'Notes',
  cycles: 'Cycles',
};

function Treatment({ plan }: { plan: Plan }): ReactNode {
  const { role } = useUser();
  const now = useNow();
  const [part, setPart] = useState<keyof typeof PARTS>('plan');
  const [cycleId, setCycleId] = useState<string | null>(null);
  const today = dateAt(now, plan.timezone);
  const cycle = plan.cycles.find(({ id }) => id === cycleId) ?? currentCycle(plan.cycles, today);
  const chart = { plan, cycle, now, today, editable: isClinician(role) && !cycle?.closedAs };
  const cycles = Object.fromEntries(plan.cycles.map(({ id, name }) => [id, name]));
  return (
    <>
      <Chips label="Part of the record" options={PARTS} value={part} onChange={setPart} />
      {part !== 'cycles' && plan.cycles.some((one) => one !== cycle) && (
        <Chips label="Cycle" options={cycles} value={cycle?.id ?? null} onChange={setCycleId} />
      )}
      {part === 'plan' && (
        <>
          <KeyDays chart={chart} mayStart={isClinician(role)} onStarted={setCycleId} />
          <Medications {...chart} />
          <Events {...chart} />
        </>
      )}
      {part === 'monitoring' && <MonitoringPart {...chart} />}
      {part === 'results' && <ResultsPart {...chart} editable={isClinician(role)} />}
      {part === 'home' && <AtHome {...chart} />}
      {part === 'log' && <DoseLog {...chart} />}
      {part === 'answers' && <Answers {...chart} />}
      {part === 'notes' && <Notes {...chart} />}
      {part === 'cycles' && <Cycles {...chart} editable={isClinician(role)} />}
    </>
  );
}

function UpdateButton({ plan }: { plan: Plan }): ReactNode {
  const { role } = useUser();
  const now = useNow();
  const go = useGo();
  const cycle = currentCycle(plan.cycles, dateAt(now, plan.timezone));
  if (!isClinician(role) || !cycle || cycle.closedAs) return null;
  return (
    <Button
      label="Afternoon update"
      onPress={() => go.navigate('Update', { id: plan.patientId })}
    />
  );
}

function IdentitySheet({ patient, onClose }: { patient: Patient; onClose: () => void }): ReactNode {
  const update = useAction(updatePatient);
  const { id, displayName, dateOfBirth, recordNumber, phone } = patient;
  const form = useForm(
    {
      displayName,
      dateOfBirth: dateOfBirth ?? '',
      recordNumber: recordNumber ?? '',
      phone: phone ?? '',
    },
    (values) =>
      update
        .mutateAsync({
          params: { id },
          body: { ...values, dateOfBirth: values.dateOfBirth || null },
        })
        .then(onClose),
  );
  return (
    <FormSheet title="Patient details" form={form} submit="Save" onClose={onClose}>
      <IdentityFields field={form.field} />
    </FormSheet>
  );
}

export function PatientDetail({
  patientId,
  onBack,
}: {
  patientId: string;
  onBack: () => void;
}): ReactNode {
  const patient = useRoute(getPatient, { params: { id: patientId } }).data;
  const plan = useRoute(getPatientPlan, { params: { id: patientId } });
  const [editing, setEditing] = useState(false);
  const phone = patient?.phone;
  return (
    <SubjectContext value={patient?.displayName}>
      <Screen
        wide
        title={patient?.displayName ?? 'Patient'}
        onBack={onBack}
        onRefresh={plan.refetch}
        action={
          <Row>
            {plan.data && <Downloads plan={plan.data} />}
            {patient && <Button kind="quiet" label="Details" onPress={() => setEditing(true)} />}
          </Row>
        }
      >
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Hint selectable>{patient && identityOf(patient)}</Hint>
          {!!phone && <Button kind="quiet" label="Call her" onPress={() => dial(phone)} />}
          {plan.data && <UpdateButton plan={plan.data} />}
        </Row>
        <LoadState query={plan} />
        {patient && <DataRequestBanner patientId={patientId} />}
        {patient && <PatientStatus patientId={patientId} />}
        {plan.data && <Treatment plan={plan.data} />}
        {patient && <PatientAccount patient={patient} />}
        {editing && patient && (
          <IdentitySheet patient={patient} onClose={() => setEditing(false)} />
        )}
      </Screen>
    </SubjectContext>
  );
}
