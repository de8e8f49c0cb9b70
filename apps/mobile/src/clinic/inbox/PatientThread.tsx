import { getPatient } from '@ivf/contract/patients';
import type { ReactNode } from 'react';
import { Thread } from '../../chat/Thread';
import { useRoute } from '../../data/queries';
import { type RootParams, useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { identityOf } from '../patients/identity';

export function PatientThread({ id, onBack }: { id: string; onBack: () => void }): ReactNode {
  const patient = useRoute(getPatient, { params: { id } }).data;
  const go = useGo();
  const record = (
    <Button kind="quiet" label="Her record" onPress={() => go.navigate('Patient', { id })} />
  );
  return (
    <Screen title={patient?.displayName ?? 'Messages'} onBack={onBack} action={record} wide fixed>
      {patient && <Hint selectable>{identityOf(patient)}</Hint>}
      <Thread id={id} />
    </Screen>
  );
}

export function ThreadScreen({ route }: { route: { params: RootParams['Thread'] } }): ReactNode {
  return <PatientThread id={route.params.id} onBack={useBack()} />;
}
