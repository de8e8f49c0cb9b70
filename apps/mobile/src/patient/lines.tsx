import type { Dose } from '@ivf/domain/doses/records';
import { stateAt } from '@ivf/domain/doses/state';
import type { ClinicEvent } from '@ivf/domain/plans/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { useGo } from '../navigation/routes';
import { useFormats } from '../ui/formats';
import { Icon } from '../ui/Icon';
import { useWording } from '../ui/language';
import { Line, Row, Stack } from '../ui/layout';
import { Badge } from '../ui/notices';
import { Hint, Text } from '../ui/Text';
import { Estimate, estimateWording, TIME_COLUMN } from './estimates';
import { patientWording } from './wording';

interface Day {
  /** The date that the row is listed under. One that falls on another says so. */
  date: PlainDate;
  now: Instant;
}

function Timed({
  at,
  date,
  title,
  detail,
  children,
}: {
  at: Instant;
  date: PlainDate;
  title: string;
  detail: string;
  /** Goes under a name that leaves it no room. */
  children?: ReactNode;
}): ReactNode {
  const formats = useFormats('own');
  const own = dateAt(at, formats.zone);
  const atClinic = formats.atClinic(at);
  return (
    <>
      <Stack gap="none" style={{ minWidth: TIME_COLUMN }}>
        <Text size="small" strong>
          {formats.time(at)}
        </Text>
        {own !== date && <Hint>{formats.date(own)}</Hint>}
      </Stack>
      <Row grow wrap>
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text strong>{title}</Text>
          <Hint>{atClinic ? `${detail} · ${atClinic}` : detail}</Hint>
        </Stack>
        {children}
      </Row>
    </>
  );
}

function DoseLine({ dose, date, now }: Day & { dose: Dose }): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const go = useGo();
  const state = stateAt(dose, now);
  const word = words.states[state];
  return (
    <Line onPress={() => go.navigate('Dose', { id: dose.id })}>
      <Timed at={dose.scheduledAt} date={date} title={dose.name} detail={formats.amount(dose)}>
        {state === 'taken' || state === 'missed' ? (
          <Badge tone={state === 'taken' ? 'green' : 'amber'} word={word} />
        ) : (
          <Hint>{word}</Hint>
        )}
      </Timed>
    </Line>
  );
}

function EventLine({ event, date }: Day & { event: ClinicEvent }): ReactNode {
  const words = useWording(patientWording);
  const { mayMove } = useWording(estimateWording);
  const go = useGo();
  return (
    <Line onPress={() => go.navigate('Event', { id: event.id })}>
      {event.estimated ? (
        <Estimate title={event.title} detail={mayMove} />
      ) : (
        <Timed
          at={event.at}
          date={date}
          title={event.title}
          detail={event.preparation ?? words.kinds[event.kind]}
        />
      )}
      <Icon name={event.status === 'done' ? 'done' : 'forward'} colour="muted" />
    </Line>
  );
}

/** Doses and events as rows, in order of time. */
export function DayLines({
  doses = [],
  events = [],
  ...day
}: Day & { doses?: Dose[]; events?: ClinicEvent[] }): ReactNode {
  const timeOf = (one: Dose | ClinicEvent): number =>
    Date.parse('at' in one ? one.at : one.scheduledAt);
  return [...doses, ...events]
    .sort((one, other) => timeOf(one) - timeOf(other))
    .map((one) =>
      'at' in one ? (
        <EventLine key={one.id} event={one} {...day} />
      ) : (
        <DoseLine key={one.id} dose={one} {...day} />
      ),
    );
}
