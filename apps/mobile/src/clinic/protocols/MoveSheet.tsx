import { moveAnchor } from '@ivf/contract/protocols';
import type { Cycle } from '@ivf/domain/plans/records';
import { isNear } from '@ivf/domain/plans/span';
import {
  type Anchor,
  type AnchorDate,
  movedAnchors,
  isSetByTrigger,
} from '@ivf/domain/protocols/anchors';
import { cautionsOfMove } from '@ivf/domain/protocols/cautions';
import type { Move } from '@ivf/domain/protocols/follow';
import type { AppliedProtocol } from '@ivf/domain/protocols/records';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { CheckField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Hint } from '../../ui/Text';
import { clearedBy } from '../editor/cautions';
import type { Chart } from '../patient-detail/chart';
import { HeldChoice, UNDECIDED } from '../results/held';
import { ANCHOR_NAMES } from './points';
import { MovePreview } from './steps';

interface Props {
  chart: Chart;
  cycle: Cycle;
  applied: AppliedProtocol;
  day: AnchorDate & { anchor: Anchor };
  onClose: () => void;
}

export function MoveSheet({ chart, cycle, applied, day, onClose }: Props): ReactNode {
  const save = useAction(moveAnchor);
  const { plan, now, today } = chart;
  const { anchor } = day;
  const bodyOf = ({ date, certain }: { date: string; certain: boolean }): object => ({
    anchor,
    date,
    estimated: !certain,
  });
  function moveTo(values: { date: string; certain: boolean }): Move {
    const { data: typed } = moveAnchor.body.safeParse(bodyOf(values));
    const set =
      typed && isNear(typed.date, today)
        ? { [anchor]: { date: typed.date, estimated: typed.estimated } }
        : {};
    const after = movedAnchors(applied.template.anchors, cycle.anchors, set, today);
    return { before: cycle.anchors, after, now, zone: plan.timezone };
  }
  const form = useForm(
    { date: day.date, certain: !day.estimated, ...UNDECIDED },
    async (values, confirm) => {
      const body = moveAnchor.body.parse({ ...bodyOf(values), heldResult: values.heldResult });
      if (!(await clearedBy(confirm, cautionsOfMove(applied, plan, moveTo(values))))) return;
      await save.mutateAsync({ params: { id: cycle.id }, body });
      onClose();
    },
  );
  const byTrigger = isSetByTrigger(cycle.anchors, anchor);
  return (
    <FormSheet
      title={ANCHOR_NAMES[anchor]}
      form={form}
      submit="Save these changes"
      onClose={onClose}
    >
      <PickerField mode="date" label="Date" {...form.field('date')} />
      {byTrigger && <Hint>This stays an estimate until you order the trigger.</Hint>}
      {anchor === 'insemination' && !day.estimated && (
        <Hint>She comes on this day with no trigger.</Hint>
      )}
      {day.estimated && !byTrigger && (
        <CheckField
          label={
            anchor === 'insemination'
              ? 'This day is now certain, and she needs no trigger'
              : 'This day is now certain'
          }
          {...form.field('certain')}
        />
      )}
      <MovePreview {...{ applied, plan }} move={moveTo(form.values)} />
      <HeldChoice plan={plan} refusal={save.error} {...form.field('heldResult')} />
    </FormSheet>
  );
}
