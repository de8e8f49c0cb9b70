import { openingAt } from '@ivf/domain/opening-hours';
import { addDays, weekdayOf } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { Thread } from '../chat/Thread';
import { useThread } from '../chat/useThread';
import { chatWording } from '../chat/wording';
import { useUser } from '../data/session';
import { useNow } from '../data/useNow';
import { dial } from '../device/dial';
import { Button } from '../ui/Button';
import { Fact } from '../ui/Fact';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Row, Section } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { Hint } from '../ui/Text';
import { OfflineSince } from './freshness';

export function ChatScreen(): ReactNode {
  const words = useWording(chatWording);
  const formats = useFormats('own');
  const now = useNow();
  const { id, clinic } = useUser();
  const [showHours, setShowHours] = useState(false);
  const { hours, timezone, urgentPhone } = clinic;
  const opening = hours && openingAt(hours, now, timezone);
  const when =
    opening &&
    (opening.open
      ? words.openUntil(formats.time(opening.until))
      : words.closedUntil(formats.beside(opening.until)));
  const week = Array.from({ length: 7 }, (_, day) => addDays(dateAt(now, timezone), day));

  const actions = (
    <Row gap="none">
      {hours && (
        <Button
          kind="quiet"
          icon="time"
          iconOnly
          label={words.hours}
          onPress={() => setShowHours(true)}
        />
      )}
      {!!urgentPhone && (
        <Button
          kind="quiet"
          icon="phone"
          iconOnly
          label={words.call}
          onPress={() => dial(urgentPhone)}
        />
      )}
    </Row>
  );
  const { query } = useThread(id);
  return (
    <Screen title={words.chat} action={actions} fixed>
      <Hint>{[when, words.urgent(urgentPhone)].filter(Boolean).join(' ')}</Hint>
      <OfflineSince query={query} />
      <Thread id={id} />
      {showHours && (
        <Sheet title={words.hours} onClose={() => setShowHours(false)}>
          <Section>
            {week.map((date) => {
              const day = hours?.[weekdayOf(date)];
              return (
                <Fact
                  key={date}
                  label={formats.date(date)}
                  value={
                    day
                      ? `${formats.wallTime(day.opens)} – ${formats.wallTime(day.closes)}`
                      : words.closed
                  }
                />
              );
            })}
          </Section>
        </Sheet>
      )}
    </Screen>
  );
}
