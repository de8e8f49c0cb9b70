import { releaseResults, resultHeld, type WhileHeld } from '@ivf/contract/held-results';
import type { Plan } from '@ivf/domain/plans/records';
import { HELD_NAMES, type HeldResult } from '@ivf/domain/results/holding';
import { type ReactNode, useState } from 'react';
import { isProblem } from '../../data/errors';
import { useAction } from '../../data/queries';
import { ChoiceField } from '../../ui/forms/fields';
import { type Bound, FormSheet, useForm } from '../../ui/forms/useForm';
import { Banner } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { LastHcg } from './LastHcg';

function heldNames(held: readonly HeldResult[]): string {
  return [...new Set(held.map(({ kind }) => HELD_NAMES[kind]))].join(' and ');
}

const CHOICES = {
  release: 'I have called her: release it with this',
  keep: 'Go ahead, and keep it held',
};

/** For the values of a form with a `HeldChoice`. */
export const UNDECIDED: { heldResult: WhileHeld } = { heldResult: undefined };

interface ChoiceProps extends Bound<WhileHeld> {
  plan: Plan;
  /** The form's last refusal: it may itself hold the result. */
  refusal?: unknown;
}

/** Shows only while a result is held that this change could give away. */
export function HeldChoice({ plan, refusal, value, onChange }: ChoiceProps): ReactNode {
  const unseen = plan.heldResults.filter(({ openedAt }) => !openedAt);
  if (unseen.length === 0 && !value && !isProblem(refusal, resultHeld)) return null;
  return (
    <>
      <Banner
        tone="amber"
        text={`She has not yet heard her ${heldNames(unseen) || 'result'}, and this change could tell her. Call her first, then do both together.`}
      />
      <ChoiceField
        label="Her held result"
        options={CHOICES}
        value={value ?? null}
        onChange={onChange}
      />
    </>
  );
}

export function ReleaseSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactNode {
  const release = useAction(releaseResults);
  // Only those that she was called about, whatever the laboratory adds meanwhile.
  const [held] = useState(plan.heldResults);
  const form = useForm({}, () =>
    release
      .mutateAsync({
        params: { id: plan.patientId },
        body: { resultIds: held.map(({ id }) => id) },
      })
      .then(onClose),
  );
  return (
    <FormSheet
      title={`Release her ${heldNames(held)}?`}
      form={form}
      submit="I have called her: release"
      onClose={onClose}
    >
      <LastHcg plan={plan} />
      <Text>
        She gets a notice and sees it in the app, as does a partner with whom she shares results.
      </Text>
    </FormSheet>
  );
}
