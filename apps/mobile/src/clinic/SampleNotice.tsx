import type { ReactNode } from 'react';
import { useUser } from '../data/session';
import { Button } from '../ui/Button';
import { Banner } from '../ui/notices';

interface Props {
  /** Left out while there are unsaved changes, since a doctor approves only what is stored. */
  onApprove?: () => void;
  error: Error | null;
}

export function SampleNotice({ onApprove, error }: Props): ReactNode {
  const approve = useUser().role === 'doctor' && onApprove && (
    <Button kind="quiet" label="Approve" onPress={onApprove} />
  );
  return (
    <>
      <Banner
        text="A sample that no clinician has checked. Patients see it marked so until one of your doctors approves it."
        action={approve}
      />
      {error && <Banner tone="red" text={`Not approved. ${error.message}`} />}
    </>
  );
}
