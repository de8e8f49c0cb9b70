import { getMonitoring } from '@ivf/contract/monitoring';
import { type ReactNode, useState } from 'react';
import { useRoute } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { LoadState } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import type { Chart } from '../patient-detail/chart';
import { UpdateHistory } from '../updates/SentUpdates';
import { DaySheet } from './DaySheet';
import { ValuesSheet } from './ValuesSheet';

function Values({ chart, cycleId }: { chart: Chart; cycleId: string }): ReactNode {
  const query = useRoute(getMonitoring, { params: { id: cycleId } });
  const [entering, setEntering] = useState(false);
  const monitoring = query.data;
  return (
    <>
      <LoadState query={query} />
      {monitoring && (
        <>
          <Row wrap>
            {chart.editable && (
              <Button icon="add" label="Enter values" onPress={() => setEntering(true)} />
            )}
            {monitoring.measurements.length === 0 && (
              <Hint>No blood or scan values in this cycle yet.</Hint>
            )}
          </Row>
          <DaySheet chart={chart} monitoring={monitoring} />
          {entering && (
            <ValuesSheet
              {...{ cycleId, monitoring }}
              today={chart.today}
              onClose={() => setEntering(false)}
            />
          )}
        </>
      )}
    </>
  );
}

export function MonitoringPart(chart: Chart): ReactNode {
  return (
    <>
      {chart.cycle && <Values chart={chart} cycleId={chart.cycle.id} />}
      <UpdateHistory patientId={chart.plan.patientId} />
    </>
  );
}
