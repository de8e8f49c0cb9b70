import { type AuditEntry, type AuditSearch, exportAudit, searchAudit } from '@ivf/contract/audit';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { useAction, useList } from '../../data/queries';
import { saveFile } from '../../device/files';
import { type RootParams, useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { PickerField } from '../../ui/forms/PickerField';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { PersonFilter } from './PersonFilter';
import { byVisit } from './visits';

/** The export has each of them. */
const LISTED_PARTS = 2;
const VERBS = { view: 'viewed', change: 'changed', event: 'about' };

function whoOf({
  actorId,
  actorName,
  patientId,
  patientName,
  subjectName,
  kind,
}: AuditEntry): string {
  const actor = actorId === null ? 'The server' : (actorName ?? 'An erased account');
  const subject = patientId === null ? subjectName : (patientName ?? 'an erased patient');
  return subject === null || (actorId !== null && actorId === patientId)
    ? actor
    : `${actor} · ${VERBS[kind]} ${subject}`;
}

export function AuditScreen({ route }: { route: { params?: RootParams['Audit'] } }): ReactNode {
  const formats = useFormats();
  const go = useGo();
  const download = useAction(exportAudit);
  const [days, setDays] = useState({ from: '', to: '' });
  const [names, setNames] = useState<Record<string, string>>({});
  const { patientId, actorId } = route.params ?? {};
  // A date that is half typed narrows nothing yet.
  const dateOf = (typed: string): string | undefined =>
    exportAudit.query.shape.from.safeParse(typed).data;
  const from = dateOf(days.from);
  const to = dateOf(days.to);
  const backwards = !!from && !!to && to < from;
  const query: AuditSearch = { patientId, actorId, from, to: backwards ? undefined : to };
  const list = useList(searchAudit, { query });
  const entries = list.data ?? [];
  const dayOf = ({ at }: AuditEntry): string => dateAt(at, formats.zone);

  const filter = (
    key: 'patientId' | 'actorId',
    label: string,
    found?: string | null,
  ): ReactNode => {
    const id = query[key];
    return (
      <PersonFilter
        label={label}
        staff={key === 'actorId'}
        chosen={id && (names[id] ?? found ?? 'One person')}
        onChoose={(person) => {
          if (person) setNames({ ...names, [person.id]: person.displayName });
          go.setParams({ [key]: person?.id });
        }}
      />
    );
  };

  const exportCsv = (): void =>
    download.mutate({ query }, { onSuccess: (file) => void saveFile(file) });
  return (
    <Screen
      title="Audit trail"
      onBack={useBack()}
      onRefresh={list.refetch}
      action={<Button label="Export" busy={download.isPending} onPress={exportCsv} />}
    >
      <Row wrap>
        {filter('patientId', 'Patient', entries[0]?.patientName)}
        {filter('actorId', 'Done by', entries[0]?.actorName)}
        <PickerField
          grow
          mode="date"
          label="From"
          value={days.from}
          onChange={(day) => setDays({ ...days, from: day })}
        />
        <PickerField
          grow
          mode="date"
          label="To"
          value={days.to}
          error={backwards ? 'The end is before the start' : undefined}
          onChange={(day) => setDays({ ...days, to: day })}
        />
      </Row>
      {download.error && <Banner tone="red" text={download.error.message} />}
      <LoadState query={list} />
      {list.data?.length === 0 && (
        <Section>
          <Empty text="Nothing matches. Try more days, or clear a filter." />
        </Section>
      )}
      {[...new Set(entries.map(dayOf))].map((day) => (
        <Section key={day} title={`${formats.date(day)} ${day.slice(0, 4)}`}>
          {byVisit(entries.filter((entry) => dayOf(entry) === day)).map(({ entry, what }) => (
            <Line key={entry.id}>
              <Hint style={{ flexShrink: 0 }}>{formats.time(entry.at)}</Hint>
              <Stack gap="none" grow>
                <Text size="small" strong>
                  {whoOf(entry)}
                </Text>
                <Hint>
                  {what.length > LISTED_PARTS
                    ? `Read ${what.length} parts of her record`
                    : what.join(' · ')}
                </Hint>
              </Stack>
            </Line>
          ))}
        </Section>
      ))}
      {list.hasNextPage && (
        <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
    </Screen>
  );
}
