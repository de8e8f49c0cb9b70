import { catalogue } from '@ivf/domain/wording';
import type { ReactNode } from 'react';
import { useWording } from '../ui/language';
import { Line, Section, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

const wording = catalogue({
  en: {
    title: 'This cycle has been cancelled',
    about:
      'Its medications have stopped, and its visits will not take place. Your team is here to talk about what comes next.',
  },
  es: {
    title: 'Este ciclo se ha cancelado',
    about:
      'Los medicamentos de este ciclo se han suspendido y las citas no tendrán lugar. Tu equipo está aquí para hablar de los próximos pasos.',
  },
});

export function CancelledCard(): ReactNode {
  const words = useWording(wording);
  return (
    <Section>
      <Line>
        <Stack gap="xs" grow>
          <Text size="heading">{words.title}</Text>
          <Text>{words.about}</Text>
        </Stack>
      </Line>
    </Section>
  );
}
