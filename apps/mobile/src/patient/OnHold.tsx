import { heldOn } from '@ivf/domain/orders/course';
import type { Plan } from '@ivf/domain/plans/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import { catalogue } from '@ivf/domain/wording';
import type { ReactNode } from 'react';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Line, Stack } from '../ui/layout';
import { Hint, Text } from '../ui/Text';

const wording = catalogue({
  en: { held: (last: string) => `On hold through ${last}` },
  es: { held: (last) => `En pausa hasta el ${last}, inclusive` },
});

/** At the hour of a dose that is not there, she can see that leaving it out is right. */
export function OnHold({ plan, date }: { plan: Plan; date: PlainDate }): ReactNode {
  const words = useWording(wording);
  const formats = useFormats();
  return heldOn(plan, date).map(({ id, name, to }) => (
    <Line key={id}>
      <Stack gap="none" grow>
        <Text strong colour="muted">
          {name}
        </Text>
        <Hint>{words.held(formats.date(to))}</Hint>
      </Stack>
    </Line>
  ));
}
