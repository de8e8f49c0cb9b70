import { currentCycle } from '@ivf/domain/plans/cycles';
import { type TimelineDay, timelineOf } from '@ivf/domain/plans/timeline';
import { expectedStage, phaseWording } from '@ivf/domain/protocols/phases';
import { isBadNews } from '@ivf/domain/results/outcomes';
import { dateAt } from '@ivf/domain/time/zones';
import { lapsedTrigger } from '@ivf/domain/triggers/lapsed';
import { countedDate, nightOf } from '@ivf/domain/triggers/night';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { usePlan } from '../data/plan';
import { useNow } from '../data/useNow';
import { Downloads } from '../downloads/Downloads';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Fact } from '../ui/Fact';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Section, Stack } from '../ui/layout';
import { LoadState, Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { WhenSized } from '../ui/WhenSized';
import { ExpectedTrigger, TriggerTonight } from './estimates';
import { OfflineSince } from './freshness';
import { DayLines } from './lines';
import { patientWording } from './wording';

type Filter = keyof typeof patientWording.en.filters;

function filtered(days: TimelineDay[], filter: Filter): TimelineDay[] {
  return days
    .map((day) => ({
      ...day,
      doses: filter === 'all' || filter === 'doses' ? day.doses : [],
      events: day.events.filter(({ kind }) => filter === 'all' || kind === filter),
    }))
    .filter(({ doses, events, notes }) => doses.length + events.length + notes.length > 0);
}

export function TimelineScreen(): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const now = useNow();
  const { plan, query } = usePlan();
  const { stages } = useWording(phaseWording);
  const [filter, setFilter] = useState<Filter>('all');
  const [noted, setNoted] = useState<TimelineDay | null>(null);
  const today = dateAt(now, plan?.timezone ?? formats.zone);
  const days = useMemo(() => (plan ? filtered(timelineOf(plan), filter) : []), [plan, filter]);
  const past = days.filter(({ date }) => date < today).length;

  function renderDay({ item: day }: { item: TimelineDay }): ReactNode {
    const cycle = plan && currentCycle(plan.cycles, day.date);
    const lapsed = plan && lapsedTrigger(plan, cycle?.id, now);
    const unsure = lapsed && day.date >= nightOf(lapsed.scheduledAt, plan.timezone);
    const stage = cycle && !unsure && expectedStage(cycle, countedDate(plan, cycle.id, day.date));
    // After bad news nothing is counted.
    const over = plan?.outcomes.some(
      (one) =>
        one.cycleId === cycle?.id &&
        isBadNews(one) &&
        dateAt(one.recordedAt, plan.timezone) <= day.date,
    );
    const title = [
      day.date === today ? words.today : formats.date(day.date),
      !over &&
        (stage ? stages[stage.phase](stage.days) : day.cycleDay && words.cycleDay(day.cycleDay)),
    ];
    const note = day.notes.length > 0 && (
      <Button
        icon="note"
        iconOnly
        label={words.notesOn(formats.date(day.date))}
        onPress={() => setNoted(day)}
      />
    );
    return (
      <Section title={title.filter(Boolean).join(' · ')} action={note}>
        <DayLines {...day} now={now} />
        {plan && <ExpectedTrigger plan={plan} date={day.date} />}
        {plan && <TriggerTonight plan={plan} date={day.date} now={now} />}
      </Section>
    );
  }

  return (
    <Screen title={words.timeline} fixed action={plan && <Downloads plan={plan} />}>
      <Chips label={words.show} options={words.filters} value={filter} onChange={setFilter} />
      <LoadState query={query} />
      <OfflineSince query={query} />
      {plan && days.length === 0 && <Text colour="muted">{words.nothingPlanned}</Text>}
      {days.length > 0 && (
        <WhenSized>
          <FlashList
            key={`${filter} ${today}`}
            data={days}
            // A row that is used again keeps its place in the page, and a screen reader would meet the days out of order.
            maxItemsInRecyclePool={0}
            keyExtractor={({ date }) => date}
            initialScrollIndex={Math.min(past, days.length - 1)}
            renderItem={(row) => (
              <Stack style={{ paddingBottom: space.xl }}>{renderDay(row)}</Stack>
            )}
            refreshing={false}
            onRefresh={() => void query.refetch()}
          />
        </WhenSized>
      )}
      {noted && (
        <Sheet title={words.notes} onClose={() => setNoted(null)}>
          <Section>
            {noted.notes.map(({ id, authorName, text }) => (
              <Fact key={id} label={authorName} value={text} />
            ))}
          </Section>
        </Sheet>
      )}
    </Screen>
  );
}
