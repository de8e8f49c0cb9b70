import { catalogue } from '@ivf/domain/wording';
import type { ReactNode } from 'react';
import { useUser } from '../data/session';
import { dial } from '../device/dial';
import { Button } from '../ui/Button';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import type { Tone } from '../ui/theme';

const wording = catalogue({ en: { call: 'Call' }, es: { call: 'Llamar' } });

interface Props {
  tone?: Tone;
  /** Given the clinic's urgent number, if it has one. */
  text: (phone: string | null) => string;
}

/** Asks her to phone the clinic, with a button that dials. */
export function PhoneClinic({ tone = 'red', text }: Props): ReactNode {
  const { call } = useWording(wording);
  const { urgentPhone } = useUser().clinic;
  const action = !!urgentPhone && (
    <Button kind="quiet" label={call} onPress={() => dial(urgentPhone)} />
  );
  return <Banner tone={tone} text={text(urgentPhone)} action={action} />;
}
