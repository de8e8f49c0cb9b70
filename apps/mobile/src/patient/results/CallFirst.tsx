import { openResults } from '@ivf/contract/held-results';
import type { Plan } from '@ivf/domain/plans/records';
import { wantsCall } from '@ivf/domain/results/holding';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useConnection } from '../../data/session';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/forms/fields';
import { useMessages, useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { Prompt } from '../../ui/Prompt';
import { useConfirm } from '../../ui/useConfirm';
import { useWrite } from '../useWrite';
import { herResultWording } from './wording';

function useChoose(): [(callFirst: boolean) => void, ReactNode] {
  const { device } = useConnection();
  const [save, failure] = useWrite();
  return [
    (callFirst) => save('callFirst', { body: { callFirst, chosenAt: device.now() } }),
    failure,
  ];
}

export function AskCallFirst(): ReactNode {
  const words = useWording(herResultWording);
  const [choose, failure] = useChoose();
  return (
    <Prompt title={words.askTitle} text={words.askAbout} failure={failure}>
      <Button kind="main" label={words.callFirst} onPress={() => choose(true)} />
      <Button label={words.showAtOnce} onPress={() => choose(false)} />
    </Prompt>
  );
}

/** The button is there whether or not anything is held, so that it gives nothing away. */
export function CallFirstSetting({
  plan,
  onOpened,
}: {
  plan: Plan;
  onOpened: () => void;
}): ReactNode {
  const words = useWording(herResultWording);
  const say = useMessages();
  const [choose, failure] = useChoose();
  const open = useAction(openResults);
  const [confirm, dialog] = useConfirm();

  async function openNow(): Promise<void> {
    if (await confirm({ title: words.openTitle, lines: [words.openAbout], yes: words.openNow }))
      open.mutate({}, { onSuccess: ({ opened }) => opened > 0 && onOpened() });
  }

  return (
    <>
      {plan.resultChoice ? (
        <ChoiceField
          label={words.choice}
          options={{ call: words.callFirst, show: words.showAtOnce }}
          value={plan.resultChoice.callFirst ? 'call' : 'show'}
          onChange={(choice) => choose(choice === 'call')}
        />
      ) : (
        <AskCallFirst />
      )}
      {failure}
      {wantsCall(plan.resultChoice) && (
        <Button kind="quiet" label={words.open} busy={open.isPending} onPress={openNow} />
      )}
      {open.data?.opened === 0 && <Banner text={words.noneWaiting} />}
      {open.error && <Banner tone="amber" text={say(open.error.message)} />}
      {dialog}
    </>
  );
}
