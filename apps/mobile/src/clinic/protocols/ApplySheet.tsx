import { applyProtocol, listProtocols } from '@ivf/contract/protocols';
import { plainDate } from '@ivf/contract/values';
import { cautionsOf } from '@ivf/domain/orders/cautions';
import { scheduleOf } from '@ivf/domain/orders/schedule';
import { isNear } from '@ivf/domain/plans/span';
import {
  type Anchors,
  dateOf,
  firstAnchors,
  inOrder,
  type Point,
} from '@ivf/domain/protocols/anchors';
import { regimenFor, stepsToFollow, unapplied } from '@ivf/domain/protocols/follow';
import type { Protocol } from '@ivf/domain/protocols/records';
import { type ReactNode, useState } from 'react';
import { useAction, useList } from '../../data/queries';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row, Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Banner } from '../../ui/notices';
import { Empty, LoadState } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { clearedBy } from '../editor/cautions';
import type { Chart } from '../patient-detail/chart';
import { OtherCycles } from '../patient-detail/OtherCycles';
import { HeldChoice, UNDECIDED } from '../results/held';
import { DrugList } from './DrugList';
import { ANCHOR_NAMES } from './points';
import { ArticleList, QuestionnaireList } from './ReadingLists';
import { lateStarts } from './steps';
import { VisitList } from './VisitList';

interface Props {
  chart: Chart;
  onApplied: (cycleId: string) => void;
  onClose: () => void;
}

const NONE_CHOSEN: Anchors = {};

function Preview({
  chart,
  protocol,
  onApplied,
  onClose,
}: Props & { protocol: Protocol }): ReactNode {
  const apply = useAction(applyProtocol);
  const formats = useFormats();
  const { plan, today, now } = chart;
  const { anchors: rules, trigger, ...lists } = protocol.template;
  const has = (anchor: string): boolean => rules.some((rule) => rule.anchor === anchor);
  const sources =
    has('transfer') && !has('retrieval')
      ? plan.cycles.filter(({ anchors }) => anchors.retrieval?.estimated === false)
      : [];
  const isWhole = (date: string): boolean =>
    plainDate.safeParse(date).success && isNear(date, today);

  const form = useForm(
    {
      ...lists,
      ...UNDECIDED,
      name: protocol.name,
      startDate: today,
      anchors: NONE_CHOSEN,
      followsCycleId: sources.at(-1)?.id ?? '',
    },
    async (
      { name, startDate, anchors: chosen, followsCycleId, heldResult, ...adjusted },
      confirm,
    ) => {
      const body = applyProtocol.body.parse({
        protocolId: protocol.id,
        version: protocol.version,
        name,
        startDate,
        anchors: chosen,
        template: { ...protocol.template, ...adjusted },
        followsCycleId: followsCycleId || null,
        heldResult,
      });
      const dated = firstAnchors(rules, startDate, chosen);
      const cautions = adjusted.drugs.flatMap((drug) => {
        const schedule = scheduleOf({ ...regimenFor(drug, dated), endDate: null });
        return cautionsOf({ rxcui: null, ...drug, schedule }, plan.medications, today);
      });
      if (!(await clearedBy(confirm, cautions))) return;
      onApplied((await apply.mutateAsync({ params: { id: plan.patientId }, body })).id);
      onClose();
    },
  );

  // A date that is still being typed moves nothing.
  const { startDate, anchors: chosen, drugs } = form.values;
  const whole = Object.fromEntries(
    inOrder(chosen)
      .filter(({ date }) => isWhole(date))
      .map(({ anchor, ...day }) => [anchor, day]),
  );
  const anchors = firstAnchors(rules, isWhole(startDate) ? startDate : today, whole);
  const when = (point: Point): string => {
    const { date, estimated } = dateOf(anchors, point);
    return estimated ? `about ${formats.date(date)}` : formats.date(date);
  };
  const days = { anchors: inOrder(anchors).map(({ anchor }) => anchor), when };
  const moment = { now, zone: plan.timezone };
  const steps = stepsToFollow(unapplied(protocol.name, { ...protocol.template, drugs }), plan, {
    ...moment,
    before: {},
    after: anchors,
  });
  return (
    <FormSheet
      title={`Preview: ${protocol.name}`}
      form={form}
      submit="Apply protocol"
      onClose={onClose}
    >
      <Row wrap gap="m">
        <TextField grow label="Cycle name" {...form.field('name')} />
        <PickerField grow mode="date" label={ANCHOR_NAMES.start} {...form.field('startDate')} />
      </Row>
      <Row wrap gap="m">
        {inOrder(anchors)
          .slice(1)
          .map(({ anchor, date, estimated }, index) => (
            <PickerField
              key={anchor}
              grow
              mode="date"
              label={ANCHOR_NAMES[anchor]}
              hint={estimated ? 'An estimate' : undefined}
              error={index === 0 ? form.field('anchors').error : undefined}
              value={chosen[anchor]?.date ?? date}
              onChange={(typed) =>
                form.field('anchors').onChange({ ...chosen, [anchor]: { date: typed, estimated } })
              }
            />
          ))}
      </Row>
      {sources.length > 0 && (
        <ChoiceField
          label="Embryos from"
          options={{
            ...Object.fromEntries(sources.map(({ id, name }) => [id, name])),
            '': 'Elsewhere',
          }}
          {...form.field('followsCycleId')}
        />
      )}
      {lateStarts(steps, moment, formats).map((text) => (
        <Banner key={text} tone="amber" text={text} />
      ))}
      <OtherCycles {...chart} cycle={null} />
      <DrugList {...days} {...form.field('drugs')} />
      <Hint>
        {`A drug that starts on an estimate waits until you set that day. One that ends on an estimate goes on until then.${trigger ? ' The trigger is no dose until you order it.' : ''}`}
      </Hint>
      <VisitList {...days} {...form.field('visits')} />
      <QuestionnaireList {...days} {...form.field('questionnaires')} />
      <ArticleList {...days} {...form.field('articles')} />
      <HeldChoice plan={plan} refusal={apply.error} {...form.field('heldResult')} />
    </FormSheet>
  );
}

/** Starts a cycle: choose a protocol, then adjust its preview. */
export function ApplySheet(props: Props): ReactNode {
  const list = useList(listProtocols, { query: {} });
  const [protocol, choose] = useState<Protocol>();
  if (protocol) return <Preview {...props} protocol={protocol} />;
  const approved = list.data?.filter(({ approvedAt }) => approvedAt) ?? [];
  const waiting = (list.data?.length ?? 0) - approved.length;
  return (
    <Sheet title="Start from a protocol" onClose={props.onClose}>
      <LoadState query={list} />
      <Section>
        {list.data && approved.length === 0 && <Empty text="No protocol is approved yet." />}
        {approved.map((one) => (
          <LinkLine key={one.id} title={one.name} onPress={() => choose(one)} />
        ))}
      </Section>
      {list.hasNextPage && (
        <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
      {waiting > 0 && (
        <Hint>{`${waiting} more under Clinic, Protocols ${waiting === 1 ? 'awaits' : 'await'} a doctor’s approval.`}</Hint>
      )}
    </Sheet>
  );
}
