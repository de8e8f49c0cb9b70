import { reportEmbryos } from '@ivf/contract/results';
import type { Plan } from '@ivf/domain/plans/records';
import {
  EGG_COUNTS,
  type EggCounts,
  type Embryo,
  standingReport,
} from '@ivf/domain/results/embryos';
import { wantsCall } from '@ivf/domain/results/holding';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useAction } from '../../data/queries';
import { useEmbryoText } from '../../results/Funnel';
import { resultWording } from '../../results/wording';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { ItemList, type ItemSheetProps } from '../protocols/ItemList';

const WORDS = resultWording.en;
const numberIn = (typed: string): number | null => (typed.trim() === '' ? null : Number(typed));
const textOf = (count: number | null | undefined): string => String(count ?? '');

function OneEmbryo({
  item,
  next,
  onSave,
  onClose,
}: ItemSheetProps<Embryo> & { next: number }): ReactNode {
  const initial = {
    number: textOf(item?.number ?? next),
    day: textOf(item?.day),
    grade: item?.grade ?? '',
    fate: item?.fate ?? 'growing',
    genetics: item?.genetics ?? '',
  };
  const form = useForm(initial, ({ number, day, grade, fate, genetics }) => {
    const typed = {
      number: numberIn(number),
      day: numberIn(day),
      grade: grade.trim() || null,
      fate,
      genetics: genetics || null,
    };
    onSave(reportEmbryos.body.shape.embryos.element.parse(typed));
  });
  return (
    <FormSheet title="Embryo" form={form} submit="Keep embryo" onClose={onClose}>
      <Row wrap gap="m">
        <TextField grow label="Number" inputMode="numeric" {...form.field('number')} />
        <TextField grow label="Day" inputMode="numeric" autoFocus {...form.field('day')} />
        <TextField
          grow
          label="Grade"
          hint="Such as 4AB"
          autoCapitalize="characters"
          {...form.field('grade')}
        />
      </Row>
      <ChoiceField label="It is now" options={WORDS.fates} {...form.field('fate')} />
      <ChoiceField
        label="Genetic test"
        options={{ '': 'Not tested', ...WORDS.genetics }}
        {...form.field('genetics')}
      />
    </FormSheet>
  );
}

/** Starts from the last report, so that a day's update is only what changed. */
export function EmbryoSheet({
  plan,
  cycleId,
  onClose,
}: {
  plan: Plan;
  cycleId: string;
  onClose: () => void;
}): ReactNode {
  const report = useAction(reportEmbryos);
  const describe = useEmbryoText();
  const [before] = useState(standingReport(plan, cycleId));
  const typedCounts = EGG_COUNTS.map((step) => [step, textOf(before?.counts[step])]);
  const initial = {
    ...(Object.fromEntries(typedCounts) as Record<keyof EggCounts, string>),
    embryos: before?.embryos ?? [],
    comment: '',
    nextUpdateOn: '',
    called: false,
  };
  const form = useForm(initial, async (values) => {
    const { data: body, error } = reportEmbryos.body.safeParse({
      ...values,
      counts: Object.fromEntries(EGG_COUNTS.map((step) => [step, numberIn(values[step])])),
      nextUpdateOn: values.nextUpdateOn || null,
      basedOn: before?.id ?? null,
    });
    // Each count is a field of its own here.
    if (error)
      throw new z.ZodError(
        error.issues.map((one) => ({ ...one, path: one.path.filter((part) => part !== 'counts') })),
      );
    await report.mutateAsync({ params: { id: cycleId }, body });
    onClose();
  });
  const embryos = form.field('embryos');
  const waits = wantsCall(plan.resultChoice);
  const next = Math.max(0, ...embryos.value.map(({ number }) => number)) + 1;

  return (
    <FormSheet
      title="Update eggs and embryos"
      form={form}
      submit={waits && !form.values.called ? 'Save and hold for a call' : 'Save and show her'}
      onClose={onClose}
    >
      <Hint>Leave blank what is not known yet.</Hint>
      <Row wrap gap="m">
        {EGG_COUNTS.map((step) => (
          <TextField
            key={step}
            grow
            label={WORDS.steps[step]}
            inputMode="numeric"
            {...form.field(step)}
          />
        ))}
      </Row>
      <ItemList
        title="Embryos"
        noun="embryo"
        items={embryos.value}
        describe={describe}
        onChange={embryos.onChange}
        error={embryos.error}
      >
        {(sheet) => <OneEmbryo {...sheet} next={next} />}
      </ItemList>
      <PickerField mode="date" label="Next update (optional)" {...form.field('nextUpdateOn')} />
      <TextField label="A line for her (optional)" multiline {...form.field('comment')} />
      {waits && <CheckField label="I have called her with this news" {...form.field('called')} />}
    </FormSheet>
  );
}
