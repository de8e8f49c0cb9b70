import { importResults } from '@ivf/contract/imports';
import { plainDate } from '@ivf/contract/values';
import type { ResultField } from '@ivf/domain/imports/results';
import { type Finding, FINDING_NAMES } from '@ivf/domain/monitoring/records';
import { findingText } from '@ivf/domain/monitoring/typing';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { useApi } from '../../data/queries';
import { useNow } from '../../data/useNow';
import { useBack } from '../../navigation/routes';
import { useFormats } from '../../ui/formats';
import { PickerField } from '../../ui/forms/PickerField';
import { Screen } from '../../ui/Screen';
import { ImportSteps } from './ImportSteps';
import { useImport } from './useImport';

const { estradiol, lh, fsh, progesterone, hcg } = FINDING_NAMES;

const FIELD_NAMES: Record<ResultField, string> = {
  recordNumber: 'Record number',
  name: 'Her name',
  dateOfBirth: 'Date of birth',
  date: 'Sample date',
  test: 'Test name',
  result: 'Result',
  unit: 'Unit',
  estradiol,
  lh,
  fsh,
  progesterone,
  hcg,
};

const valueOf = (finding: Finding): string =>
  `${findingText(finding)} ${'unit' in finding ? finding.unit : 'mm'}`;

function SampleDate({
  initial,
  onChange,
}: {
  initial: string;
  onChange: (date: string) => void;
}): ReactNode {
  const [typed, setTyped] = useState(initial);
  return (
    <PickerField
      mode="date"
      label="Sample date"
      hint="No column is matched to the sample date, so every result gets this one."
      value={typed}
      onChange={(date) => {
        setTyped(date);
        if (plainDate.safeParse(date).success) onChange(date);
      }}
    />
  );
}

export function ResultImportScreen(): ReactNode {
  const api = useApi();
  const formats = useFormats();
  const now = useNow();
  const run = useImport((input) => api(importResults, input));
  return (
    <Screen title="Import lab results" onBack={useBack()}>
      <ImportSteps
        run={run}
        noun="result"
        about="A CSV or xlsx file from the laboratory, matched to patients by record number. It can have a row for each result or a column for each hormone. You see a preview first, and no patient is notified."
        fieldNames={FIELD_NAMES}
        show={({ line, name, recordNumber, date, finding, outcome, before }) => ({
          line,
          title: `${FINDING_NAMES[finding.kind]} ${valueOf(finding)}`,
          details: `${name} · ${recordNumber} · ${formats.date(date)}`,
          outcome: before
            ? `Replaces ${valueOf(before)}`
            : outcome === 'new'
              ? 'New'
              : 'Already recorded',
        })}
      >
        {!run.preview?.columns.some(({ field }) => field === 'date') && (
          <SampleDate
            initial={run.answers.date ?? dateAt(now, formats.zone)}
            onChange={(date) => run.answer({ date })}
          />
        )}
      </ImportSteps>
    </Screen>
  );
}
