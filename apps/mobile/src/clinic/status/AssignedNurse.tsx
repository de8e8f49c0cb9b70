import { getOnCall } from '@ivf/contract/on-call';
import { assignNurse } from '@ivf/contract/status';
import type { PatientStatus } from '@ivf/domain/status/status';
import { type ReactNode, useState } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Banner } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';

/** Each nurse's and doctor's name, by id. */
export function useClinicians(): Record<string, string> {
  const clinicians = useRoute(getOnCall, {}).data?.clinicians ?? [];
  return Object.fromEntries(clinicians.map(({ id, displayName }) => [id, displayName]));
}

export function AssignedNurse({
  status: { patientId, nurseId },
}: {
  status: PatientStatus;
}): ReactNode {
  const names = useClinicians();
  const assign = useAction(assignNurse);
  const [open, setOpen] = useState(false);
  const name = nurseId && names[nurseId];
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        kind="quiet"
        label={name ? `Nurse: ${name}` : 'Assign a nurse'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Her nurse" onClose={close}>
          <Chips<string>
            label="Her nurse"
            options={{ '': 'Nobody', ...names }}
            value={nurseId ?? ''}
            onChange={(id) =>
              assign.mutate(
                { params: { id: patientId }, body: { nurseId: id || null } },
                { onSuccess: close },
              )
            }
          />
          {assign.error && <Banner tone="red" text={`Not saved. ${assign.error.message}`} />}
        </Sheet>
      )}
    </>
  );
}
