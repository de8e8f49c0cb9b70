import { getMonitoring } from '@ivf/contract/monitoring';
import { getPatient } from '@ivf/contract/patients';
import { getPatientPlan } from '@ivf/contract/plan';
import { currentCycle } from '@ivf/domain/plans/cycles';
import { dateAt } from '@ivf/domain/time/zones';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useRoute } from '../../data/queries';
import { useNow } from '../../data/useNow';
import { type RootParams, useBack } from '../../navigation/routes';
import { Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { SubjectContext } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { useWidth } from '../../ui/theme';
import { Unclaimed } from '../alerts/Unclaimed';
import { DaySheet } from '../monitoring/DaySheet';
import type { Chart } from '../patient-detail/chart';
import { identityOf } from '../patients/identity';
import { KeyDays } from '../protocols/KeyDays';
import { PatientStatus } from '../status/PatientStatus';
import { NextPatient } from './NextPatient';
import { UpdateForm } from './UpdateForm';

/** The form starts from what is on screen, which must not be an old copy. */
function fresh<Data>({ data, isFetchedAfterMount }: UseQueryResult<Data>): Data | undefined {
  return isFetchedAfterMount ? data : undefined;
}

function Update({ chart, cycleId }: { chart: Chart; cycleId: string }): ReactNode {
  const query = useRoute(getMonitoring, { params: { id: cycleId } });
  const [published, setPublished] = useState(false);
  const { patientId } = chart.plan;
  const monitoring = fresh(query);
  const beside = useWidth() === 'desktop';
  if (!monitoring) return <LoadState query={query} />;

  // On a phone what comes next goes on top, in place of the long form below.
  const column = published ? 'column-reverse' : 'column';
  return (
    <Stack gap="xl" style={{ flexDirection: beside ? 'row' : column }}>
      <Stack gap="l" style={beside && { flex: 3 }}>
        <PatientStatus patientId={patientId} />
        <KeyDays chart={chart} mayStart={false} onStarted={() => undefined} />
        <DaySheet chart={chart} monitoring={monitoring} />
      </Stack>
      <Stack gap="l" style={beside && { flex: 2 }}>
        {published && <Banner tone="green" text="Published. She is asked to confirm it." />}
        {!published && (
          <UpdateForm {...{ chart, cycleId, monitoring }} onPublished={() => setPublished(true)} />
        )}
        <NextPatient after={patientId} done={published} />
        <Unclaimed />
      </Stack>
    </Stack>
  );
}

/** The afternoon update: her days and values beside all that the nurse has to decide. */
export function UpdateScreen({
  route: { params },
}: {
  route: { params: RootParams['Update'] };
}): ReactNode {
  const patient = useRoute(getPatient, { params }).data;
  const query = useRoute(getPatientPlan, { params });
  const now = useNow();
  const plan = fresh(query);
  const today = plan && dateAt(now, plan.timezone);
  const cycle = today && currentCycle(plan.cycles, today);
  return (
    <Screen
      wide
      title={patient ? `Update for ${patient.displayName}` : 'Update'}
      onBack={useBack()}
    >
      {patient && <Hint selectable>{identityOf(patient)}</Hint>}
      <LoadState query={query} />
      {cycle ? (
        <SubjectContext value={patient?.displayName}>
          <Update
            key={cycle.id}
            cycleId={cycle.id}
            chart={{ plan, cycle, now, today, editable: true }}
          />
        </SubjectContext>
      ) : (
        plan && <Banner text="She has no open cycle. Start one from her record." />
      )}
    </Screen>
  );
}
