import {
  type DataRequestKind,
  downloadMyData,
  getMyDataRequest,
  makeDataRequest,
  takeBackDataRequest,
} from '@ivf/contract/privacy';
import { dateAt } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { saveFile } from '../../device/files';
import { useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { useMessages, useWording } from '../../ui/language';
import { Section, Stack } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { privacyWording } from './wording';

const KINDS = makeDataRequest.body.shape.kind.options;

export function YourDataScreen(): ReactNode {
  const say = useMessages();
  const words = useWording(privacyWording);
  const formats = useFormats('own');
  const standing = useRoute(getMyDataRequest, {});
  const download = useAction(downloadMyData);
  const make = useAction(makeDataRequest);
  const takeBack = useAction(takeBackDataRequest);
  const [confirm, dialog] = useConfirm();
  const request = standing.data?.request;
  const error = download.error ?? make.error ?? takeBack.error;

  async function ask(kind: DataRequestKind): Promise<void> {
    const { action, about } = words[kind];
    if (await confirm({ title: action, lines: [about, words.keepGoing], yes: action })) {
      make.mutate({ body: { kind } });
    }
  }

  return (
    <Screen title={words.title} onBack={useBack()}>
      <Text>{words.intro}</Text>
      {error && <Banner tone="red" text={say(error.message)} />}
      <Stack gap="s">
        <Button
          kind="main"
          label={words.download}
          busy={download.isPending}
          onPress={() => download.mutate({}, { onSuccess: (file) => void saveFile(file) })}
        />
        <Hint>{words.downloadAbout}</Hint>
      </Stack>
      <LoadState query={standing} />
      {request && (
        <Banner
          text={`${words[request.kind].made(formats.date(dateAt(request.requestedAt, formats.zone)))} ${words.keepGoing}`}
        />
      )}
      {standing.data && (
        <Section>
          {request && (
            <LinkLine
              title={words.takeBack}
              about={words.takeBackAbout}
              onPress={() => takeBack.mutate({})}
            />
          )}
          {KINDS.filter((kind) => kind !== request?.kind).map((kind) => (
            <LinkLine
              key={kind}
              title={words[kind].action}
              about={words[kind].about}
              onPress={() => void ask(kind)}
            />
          ))}
        </Section>
      )}
      <Hint>{words.kept}</Hint>
      {dialog}
    </Screen>
  );
}
