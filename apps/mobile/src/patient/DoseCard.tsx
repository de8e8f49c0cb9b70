import type { Dose } from '@ivf/domain/doses/records';
import { orderWording } from '@ivf/domain/orders/wording';
import type { ReactNode } from 'react';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { radius, space, useColours } from '../ui/theme';
import { useDrawText } from '../ui/useDrawText';
import { patientWording } from './wording';

/** At twice the size a number this long would break across lines, and read as another. */
const LONG_AMOUNT = 10_000;
/** As a title, a name this long would push the button off a small phone. */
const LONG_NAME = 30;

/** The one filled thing on the screen, with the amount in the largest type. */
export function DoseCard({
  dose,
  lead,
  children,
}: {
  dose: Dose;
  lead: string;
  children?: ReactNode;
}): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const colours = useColours();
  const { methods } = useWording(orderWording);
  const draw = useDrawText()(dose);
  const details = [
    dose.method ? methods[dose.method] : words.routes[dose.route],
    words.until(formats.time(dose.dueUntil)),
  ];
  return (
    <Stack
      gap="l"
      style={{ backgroundColor: colours.accent, borderRadius: radius.surface, padding: space.xl }}
    >
      <Stack gap="xs">
        <Text strong colour="onAccent">
          {[lead, formats.atClinic(dose.scheduledAt)].filter(Boolean).join(' · ')}
        </Text>
        <Text
          size={dose.dose < LONG_AMOUNT ? 'amount' : 'longAmount'}
          colour="onAccent"
          maxFontSizeMultiplier={2}
        >
          {formats.amount(dose)}
        </Text>
        <Text size={dose.name.length < LONG_NAME ? 'title' : 'heading'} colour="onAccent">
          {dose.name}
        </Text>
        {draw !== null && (
          <Text size="heading" colour="onAccent">
            {draw}
          </Text>
        )}
        <Text colour="onAccent">{details.join(' · ')}</Text>
        {dose.critical && (
          <Text strong colour="onAccent">
            {words.critical}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
