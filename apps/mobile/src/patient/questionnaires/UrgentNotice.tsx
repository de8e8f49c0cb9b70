import type { ReactNode } from 'react';
import { useUser } from '../../data/session';
import { dial } from '../../device/dial';
import { Button } from '../../ui/Button';
import { useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { questionnaireWording } from './wording';

export function UrgentNotice(): ReactNode {
  const [words, { urgentPhone }] = [useWording(questionnaireWording), useUser().clinic];
  const call = urgentPhone && (
    <Button kind="quiet" label={words.call} onPress={() => dial(urgentPhone)} />
  );
  return <Banner tone="red" text={words.urgent(urgentPhone)} action={call} />;
}
