import { approveProtocol, getProtocol, retireProtocol } from '@ivf/contract/protocols';
import { isClinician } from '@ivf/domain/people';
import { cautionsOfTemplate } from '@ivf/domain/protocols/cautions';
import type { Protocol, Template } from '@ivf/domain/protocols/records';
import { type ReactNode, useState } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { useUser } from '../../data/session';
import { type RootParams, useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { clearedBy } from '../editor/cautions';
import { TriggerDrugList } from '../triggers/TriggerDrugList';
import { AnchorList } from './AnchorList';
import { DrugList } from './DrugList';
import { pointText } from './points';
import { ProtocolEditor } from './ProtocolEditor';
import { ArticleList, QuestionnaireList } from './ReadingLists';
import { VisitList } from './VisitList';

function Contents({
  anchors,
  drugs,
  trigger,
  visits,
  questionnaires,
  articles,
}: Template): ReactNode {
  const days = { anchors: [], when: pointText };
  return (
    <>
      <AnchorList anchors={[]} value={anchors} />
      <DrugList {...days} value={drugs} />
      {trigger && <TriggerDrugList value={trigger.medications} />}
      {trigger && (
        <Hint>{`The trigger order starts from these, ${trigger.hoursBefore} hours before.`}</Hint>
      )}
      <VisitList {...days} value={visits} />
      <QuestionnaireList {...days} value={questionnaires} />
      <ArticleList {...days} value={articles} />
    </>
  );
}

function Approval({ approvedAt, approvedByName, isSample }: Protocol): ReactNode {
  const formats = useFormats();
  if (approvedAt)
    return (
      <Banner
        tone="green"
        text={`Approved by ${approvedByName ?? ''}, ${formats.moment(approvedAt)}`}
      />
    );
  const what = isSample ? 'A sample, written by a model and checked by no clinician.' : 'A draft.';
  return <Banner tone="amber" text={`${what} A doctor must approve it before it is used.`} />;
}

function SavedProtocol({ id, onOpen }: { id: string; onOpen: (id: string) => void }): ReactNode {
  const params = { id };
  const back = useBack();
  const { role } = useUser();
  const query = useRoute(getProtocol, { params });
  const approve = useAction(approveProtocol);
  const retire = useAction(retireProtocol);
  const [editing, setEditing] = useState<{ protocol: Protocol; copying: boolean }>();
  const [confirm, dialog] = useConfirm();
  const protocol = query.data;
  const failure = approve.error ?? retire.error;
  const close = (): void => setEditing(undefined);

  async function remove({ name }: Protocol): Promise<void> {
    const lines = ['It can no longer be applied. Cycles under way do not change.'];
    if (await confirm({ title: `Remove ${name}?`, lines, yes: 'Remove protocol' })) {
      retire.mutate({ params }, { onSuccess: back });
    }
  }

  async function check({ template, version }: Protocol): Promise<void> {
    if (await clearedBy(confirm, cautionsOfTemplate(template)))
      approve.mutate({ params, body: { version } });
  }

  if (editing)
    return (
      <ProtocolEditor {...editing} onClose={close} onSaved={editing.copying ? onOpen : close} />
    );
  return (
    <Screen title={protocol?.name ?? 'Protocol'} onBack={back} onRefresh={query.refetch}>
      <LoadState query={query} />
      {protocol && <Approval {...protocol} />}
      {protocol && isClinician(role) && (
        <Row wrap>
          {role === 'doctor' && !protocol.approvedAt && (
            <Button
              kind="main"
              label="Approve"
              busy={approve.isPending}
              onPress={() => check(protocol)}
            />
          )}
          <Button label="Edit" onPress={() => setEditing({ protocol, copying: false })} />
          <Button label="Copy" onPress={() => setEditing({ protocol, copying: true })} />
          <Button kind="quiet" label="Remove" onPress={() => remove(protocol)} />
        </Row>
      )}
      {failure && <Banner tone="red" text={failure.message} />}
      {protocol && <Contents {...protocol.template} />}
      {dialog}
    </Screen>
  );
}

export function ProtocolScreen({
  route: { params },
}: {
  route: { params: RootParams['Protocol'] };
}): ReactNode {
  const go = useGo();
  const back = useBack();
  const open = (id: string): void => go.navigate('Protocol', { id });
  if (params.id === 'new') return <ProtocolEditor onSaved={open} onClose={back} />;
  return <SavedProtocol key={params.id} id={params.id} onOpen={open} />;
}
