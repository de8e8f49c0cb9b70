import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useGo } from '../navigation/routes';
import { Row, Stack } from '../ui/layout';
import { useColours, useWidth } from '../ui/theme';
import { PatientDetail } from './patient-detail/PatientDetail';

interface Props {
  children: (open: (patientId: string) => void, openId: string | null) => ReactNode;
}

/** Who is open beside this screen's list. It is in the address, so that a reload keeps her. */
export function useOpenPatient(): [string | null, (patientId: string | null) => void] {
  const go = useGo();
  const params = useRoute().params as { patient?: string } | undefined;
  const choose = (patient: string | null): void => go.setParams({ patient: patient ?? undefined });
  return [params?.patient ?? null, choose];
}

/** A list whose patients open beside it on a desktop, and over it on anything smaller. */
export function WithPatient({ children }: Props): ReactNode {
  const go = useGo();
  const colours = useColours();
  const beside = useWidth() === 'desktop';
  const [openId, choose] = useOpenPatient();
  // She stays open when the window narrows, with whatever was being typed.
  const covered = !beside && openId !== null;
  return (
    <Row grow gap="none" style={{ alignItems: 'stretch' }}>
      <Stack grow style={covered && { display: 'none' }}>
        {children(beside ? choose : (id) => go.navigate('Patient', { id }), openId)}
      </Stack>
      {openId !== null && (
        <Stack style={{ flex: 1.6, borderLeftWidth: 1, borderColor: colours.hairline }}>
          <PatientDetail key={openId} patientId={openId} onBack={() => choose(null)} />
        </Stack>
      )}
    </Row>
  );
}
