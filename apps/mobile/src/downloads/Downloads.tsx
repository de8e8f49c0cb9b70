import {
  getCalendarFile,
  getDoseLogFile,
  getFhirRecord,
  getPaperCalendar,
} from '@ivf/contract/exports';
import type { FileData } from '@ivf/contract/files';
import { usualPaper } from '@ivf/domain/exports/paper-calendar';
import { currentCycle } from '@ivf/domain/plans/cycles';
import type { Plan } from '@ivf/domain/plans/records';
import { dateAt } from '@ivf/domain/time/zones';
import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { useApi } from '../data/queries';
import { useNow } from '../data/useNow';
import { saveFile } from '../device/files';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { CheckField, ChoiceField } from '../ui/forms/fields';
import { useWording } from '../ui/language';
import { Line, Section, Stack } from '../ui/layout';
import { Banner } from '../ui/notices';
import { Sheet } from '../ui/Sheet';
import { Hint } from '../ui/Text';
import { downloadWording } from './wording';

interface DownloadProps {
  label: string;
  main?: boolean;
  fetch: () => Promise<FileData>;
}

function Download({ label, main, fetch }: DownloadProps): ReactNode {
  const words = useWording(downloadWording);
  const saving = useMutation({ networkMode: 'always', mutationFn: () => fetch().then(saveFile) });
  return (
    <>
      <Button
        kind={main ? 'main' : 'plain'}
        label={label}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      {saving.isError && <Banner tone="red" text={words.failed} />}
    </>
  );
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Line>
        <Stack grow>{children}</Stack>
      </Line>
    </Section>
  );
}

function Calendars({ plan }: { plan: Plan }): ReactNode {
  const words = useWording(downloadWording);
  const api = useApi();
  const now = useNow();
  const usual = currentCycle(plan.cycles, dateAt(now, plan.timezone)) ?? plan.cycles.at(-1);
  const [id, setId] = useState(usual?.id);
  const [paper, setPaper] = useState(usualPaper(plan.timezone));
  const [full, setFull] = useState(false);
  if (!id) return null;
  const cycles = Object.fromEntries(plan.cycles.map((cycle) => [cycle.id, cycle.name]));
  const region = getLocales()[0].regionCode ?? undefined;
  return (
    <>
      {plan.cycles.length > 1 && (
        <ChoiceField label={words.cycle} options={cycles} value={id} onChange={setId} />
      )}
      <Part title={words.paper}>
        <Hint>{words.paperAbout}</Hint>
        <Chips label={words.paperSize} options={words.papers} value={paper} onChange={setPaper} />
        <Download
          main
          label={words.getPaper}
          fetch={() => api(getPaperCalendar, { params: { id }, query: { paper, region } })}
        />
      </Part>
      <Part title={words.calendar}>
        <Hint>{words.calendarAbout}</Hint>
        <CheckField label={words.fullTitles} value={full} onChange={setFull} />
        <Download
          label={words.getCalendar}
          fetch={() =>
            api(getCalendarFile, { params: { id }, query: { titles: full ? 'full' : 'discreet' } })
          }
        />
      </Part>
    </>
  );
}

/** The button that offers a plan's files, to the patient and to staff alike. */
export function Downloads({ plan }: { plan: Plan }): ReactNode {
  const words = useWording(downloadWording);
  const api = useApi();
  const [open, setOpen] = useState(false);
  const params = { id: plan.patientId };
  return (
    <>
      <Button kind="quiet" icon="print" iconOnly label={words.open} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={words.open} onClose={() => setOpen(false)}>
          <Calendars plan={plan} />
          <Part title={words.records}>
            <Download label={words.getLog} fetch={() => api(getDoseLogFile, { params })} />
            <Download label={words.getRecord} fetch={() => api(getFhirRecord, { params })} />
          </Part>
        </Sheet>
      )}
    </>
  );
}
