import { getPatientPlan } from '@ivf/contract/plan';
import { getAppliedProtocol } from '@ivf/contract/protocols';
import type { Cycle, Plan } from '@ivf/domain/plans/records';
import { dayToMove } from '@ivf/domain/quick-reports/period';
import type { Alert } from '@ivf/domain/status/alerts';
import type { AlertKind } from '@ivf/domain/status/concern';
import { dateAt } from '@ivf/domain/time/zones';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useRoute } from '../../data/queries';
import { useNow } from '../../data/useNow';
import { Button } from '../../ui/Button';
import { LoadState } from '../../ui/Screen';
import { Sheet, SubjectContext } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { MoveSheet } from '../protocols/MoveSheet';
import { ReleaseSheet } from '../results/held';

interface Props {
  plan: Plan;
  onClose: () => void;
}

function MoveFromPeriod({
  plan,
  offer,
  onClose,
}: Props & { offer: NonNullable<ReturnType<typeof dayToMove<Cycle>>> }): ReactNode {
  const { cycle, anchor, to } = offer;
  const now = useNow();
  const applied = useRoute(getAppliedProtocol, { params: { id: cycle.id } }).data?.protocol;
  const chart = { plan, cycle, now, today: dateAt(now, plan.timezone), editable: true };
  return applied && <MoveSheet {...{ chart, cycle, applied, onClose }} day={{ anchor, ...to }} />;
}

function PeriodSheet({ plan, onClose }: Props): ReactNode {
  const period = plan.quickReports.findLast(({ kind }) => kind === 'period')?.date;
  const offer = period ? dayToMove(plan.cycles, period) : undefined;
  if (offer) return <MoveFromPeriod {...{ plan, offer, onClose }} />;
  return (
    <Sheet title="Nothing to move" onClose={onClose}>
      <Text>
        No cycle of hers waits for her period. Open her record to start one from a protocol.
      </Text>
    </Sheet>
  );
}

type Task = ComponentType<Props>;

const TASKS: Partial<Record<AlertKind, [label: string, Task]>> = {
  held_result: ['Release result', ReleaseSheet],
  period_started: ['Move her plan', PeriodSheet],
};

function WithPlan({
  patientId,
  task: TaskSheet,
  onClose,
}: {
  patientId: string;
  task: Task;
  onClose: () => void;
}): ReactNode {
  const query = useRoute(getPatientPlan, { params: { id: patientId } });
  return query.data && query.isFetchedAfterMount ? (
    <TaskSheet plan={query.data} onClose={onClose} />
  ) : (
    <LoadState query={query} />
  );
}

/** The button for what an alert asks of staff, where that can be done in the app. */
export function AlertTask({
  alert: { kind, patientId, displayName },
}: {
  alert: Alert;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const [label, task] = TASKS[kind] ?? [];
  if (!label || !task) return null;
  return (
    <>
      <Button label={label} spoken={`${label}: ${displayName}`} onPress={() => setOpen(true)} />
      {open && (
        <SubjectContext value={displayName}>
          <WithPlan {...{ patientId, task }} onClose={() => setOpen(false)} />
        </SubjectContext>
      )}
    </>
  );
}
