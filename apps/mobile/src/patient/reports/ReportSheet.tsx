import { sendQuickReport } from '@ivf/contract/at-home';
import { text } from '@ivf/contract/values';
import { isEarly } from '@ivf/domain/doses/questions';
import { isLogged, isOnPlan } from '@ivf/domain/doses/standing';
import type { Plan } from '@ivf/domain/plans/records';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useQueued } from '../../data/plan';
import { useConnection } from '../../data/session';
import { useNow } from '../../data/useNow';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { useMessages, useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { PhoneClinic } from '../PhoneClinic';
import { reportWording } from './wording';

const RECENT_DOSES = 4;

/** She has to choose, since a mistake with her trigger pages whoever is on call. */
const chosenDose = z.object({ doseId: text(40).transform((id) => (id === 'other' ? null : id)) });

interface Props {
  kind: 'period' | 'mistake';
  plan: Plan;
  onClose: () => void;
}

export function ReportSheet({ kind, plan, onClose }: Props): ReactNode {
  const words = useWording(reportWording);
  const formats = useFormats('own');
  const now = useNow();
  const say = useMessages();
  const { write, device } = useConnection();
  const queued = useQueued();
  const [clientId] = useState(device.randomId);
  const today = dateAt(now, formats.zone);

  const form = useForm({ date: today, doseId: '', text: '' }, async ({ date, doseId, text }) => {
    const about = kind === 'period' ? { date } : chosenDose.parse({ doseId });
    const body = sendQuickReport.body.parse({ clientId, kind, text, ...about });
    if (body.date && body.date > today) throw new Error('Give today or an earlier day');
    await write('report', { body });
  });

  const recent = plan.doses
    .filter((dose) => isOnPlan(dose) && (isLogged(dose) || !isEarly(dose, now)))
    .slice(-RECENT_DOSES)
    .reverse();
  const doses = Object.fromEntries(
    recent.map((dose) => [dose.id, `${dose.name}, ${formats.moment(dose.scheduledAt)}`]),
  );
  const urgent = kind === 'mistake' && <PhoneClinic tone="amber" text={words.cannotWait} />;

  const outcome = queued.find((one) => one.clientId === clientId)?.outcome;
  if (outcome) {
    return (
      <Sheet title={words[kind]} onClose={onClose}>
        {outcome.state === 'sent' && <Banner tone="green" text={words.sent} />}
        {outcome.state === 'pending' && <Banner text={words.waiting} />}
        {outcome.state === 'failed' && <Banner tone="red" text={say(outcome.problem.detail)} />}
        {urgent}
        <Button kind="main" label={words.done} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <FormSheet title={words[kind]} form={form} submit={words.send} onClose={onClose}>
      {urgent}
      {kind === 'period' ? (
        <PickerField mode="date" label={words.firstDay} {...form.field('date')} />
      ) : (
        <ChoiceField<string>
          label={words.whichDose}
          options={{ ...doses, other: words.otherDose }}
          {...form.field('doseId')}
        />
      )}
      <TextField
        label={kind === 'period' ? words.anythingElse : words.whatHappened}
        multiline
        {...form.field('text')}
      />
    </FormSheet>
  );
}
