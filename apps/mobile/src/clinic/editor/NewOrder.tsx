import { createMedication } from '@ivf/contract/medications';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { type Chart, useCycleId } from '../patient-detail/chart';
import { OrderSheet } from './OrderSheet';

export function NewOrder({ chart, onClose }: { chart: Chart; onClose: () => void }): ReactNode {
  const create = useAction(createMedication);
  const cycleId = useCycleId(chart);
  return (
    <OrderSheet
      {...{ chart, onClose }}
      submit="Save medication"
      onSave={async (body) =>
        create.mutateAsync({ params: { id: await cycleId(body.startDate) }, body })
      }
    />
  );
}
