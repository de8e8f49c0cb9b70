import { getMonitoring } from '@ivf/contract/monitoring';
import { getPatient } from '@ivf/contract/patients';
import { getPatientPlan } from '@ivf/contract/plan';
import { currentCycle } from '@ivf/domain/plans/cycles';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { useRoute } from '../../data/queries';
import { useNow } from '../../data/useNow';
import { type RootParams, useBack } from '../../navigation/routes';
import { Row, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useWidth } from '../../ui/theme';
import { DaySheet } from '../monitoring/DaySheet';
import type { Chart } from '../patient-detail/chart';
import { identityOf } from '../patients/identity';
import { KeyDays } from '../protocols/KeyDays';
import { NextPatient } from './NextPatient';
import { WaitingUpdates } from './SentUpdates';
import { UpdateForm } from './UpdateForm';

interface FrameProps {
  patientId: string;
  /** Asks before anything typed is lost. */
  leave?: (then: () => void) => void;
  children: ReactNode;
}

function Frame({ patientId, leave = (then) => then(), children }: FrameProps): ReactNode {
  const [patient, back] = [useRoute(getPatient, { params: { id: patientId } }).data, useBack()];
  return (
    <Screen
      wide
      title={patient ? `Update for ${patient.displayName}` : 'Update'}
      onBack={() => leave(back)}
    >
      {patient && <Hint selectable>{identityOf(patient)}</Hint>}
      {children}
    </Screen>
  );
}

function Update({ chart, cycleId }: { chart: Chart; cycleId: string }): ReactNode {
  const query = useRoute(getMonitoring, { params: { id: cycleId } });
  const [[published, setPublished], [attempt, setAttempt]] = [useState(false), useState(0)];
  const [{ patientId }, monitoring, beside] = [chart.plan, query.data, useWidth() === 'desktop'];
  if (!monitoring) {
    return (
      <Frame patientId={patientId}>
        <LoadState query={query} />
      </Frame>
    );
  }

  const record = (
    <>
      <KeyDays chart={chart} mayStart={false} onStarted={() => undefined} />
      <DaySheet chart={chart} monitoring={monitoring} />
      <WaitingUpdates patientId={patientId} />
    </>
  );
  const layOut = (work: ReactNode, leave?: FrameProps['leave']): ReactNode => (
    <Frame {...{ patientId, leave }}>
      <Row gap="xl" style={{ flexDirection: beside ? 'row' : 'column', alignItems: 'stretch' }}>
        <Stack gap="l" style={beside && { flex: 3 }}>
          {record}
        </Stack>
        <Stack gap="l" style={beside && { flex: 2 }}>
          {work}
        </Stack>
      </Row>
    </Frame>
  );

  if (published) {
    return (
      <Frame patientId={patientId}>
        <NextPatient after={patientId} />
        {record}
      </Frame>
    );
  }
  return (
    <UpdateForm
      key={attempt}
      {...{ chart, cycleId, monitoring }}
      onPublished={() => setPublished(true)}
      onRestart={() => setAttempt(attempt + 1)}
    >
      {layOut}
    </UpdateForm>
  );
}

/** The afternoon update: her days and values beside all that the nurse has to decide. */
export function UpdateScreen({ route }: { route: { params: RootParams['Update'] } }): ReactNode {
  const [query, now] = [useRoute(getPatientPlan, { params: { id: route.params.id } }), useNow()];
  // The form starts from what is on screen, which must not be an old copy.
  const plan = query.isFetchedAfterMount ? query.data : undefined;
  const today = plan && dateAt(now, plan.timezone);
  const cycle = today && currentCycle(plan.cycles, today);
  if (cycle) {
    return (
      <Update
        key={cycle.id}
        cycleId={cycle.id}
        chart={{ plan, cycle, now, today, editable: true }}
      />
    );
  }
  return (
    <Frame patientId={route.params.id}>
      <LoadState query={query} />
      {plan && <Banner text="She has no open cycle. Start one from her record." />}
    </Frame>
  );
}
