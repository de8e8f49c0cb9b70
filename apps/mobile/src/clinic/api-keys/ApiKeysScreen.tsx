import { type ApiKey, listApiKeys, revokeApiKey } from '@ivf/contract/api-keys';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { useAction, useList } from '../../data/queries';
import { useConnection } from '../../data/session';
import { useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { NewKeySheet, SCOPE_NAMES } from './NewKeySheet';

function KeyLine({ apiKey, onRevoke }: { apiKey: ApiKey; onRevoke: () => unknown }): ReactNode {
  const formats = useFormats();
  const go = useGo();
  const { id, name, ending, scopes, createdAt, createdByName, lastUsedAt, revokedAt } = apiKey;
  const use = lastUsedAt ? `Last used ${formats.moment(lastUsedAt)}` : 'Never used';
  return (
    <Line>
      <Stack gap="xs" grow>
        <Text strong colour={revokedAt ? 'muted' : 'ink'}>
          {name} · …{ending}
        </Text>
        <Hint>{scopes.map((scope) => SCOPE_NAMES[scope]).join('; ')}</Hint>
        <Hint>
          Made by {createdByName}, {formats.moment(createdAt)} ·{' '}
          {revokedAt ? `Revoked ${formats.moment(revokedAt)}` : use}
        </Hint>
        <Row wrap>
          <Button
            kind="quiet"
            label="Activity"
            spoken={`Activity of ${name}`}
            onPress={() => go.navigate('Audit', { actorId: id })}
          />
          {!revokedAt && (
            <Button kind="quiet" label="Revoke" spoken={`Revoke ${name}`} onPress={onRevoke} />
          )}
        </Row>
      </Stack>
    </Line>
  );
}

export function ApiKeysScreen(): ReactNode {
  const list = useList(listApiKeys, { query: {} });
  const revoking = useAction(revokeApiKey);
  const { serverUrl } = useConnection();
  const [confirm, dialog] = useConfirm();
  const [adding, setAdding] = useState(false);
  const [made, setMade] = useState<{ name: string; key: string } | null>(null);

  async function revoke({ id, name }: ApiKey): Promise<void> {
    const lines = ['Whatever uses it stops working at once. This cannot be undone.'];
    if (await confirm({ title: `Revoke ${name}?`, lines, yes: 'Revoke key' })) {
      revoking.mutate({ params: { id } }, { onSuccess: () => setMade(null) });
    }
  }

  return (
    <Screen
      title="API keys"
      onBack={useBack()}
      action={<Button icon="add" label="New key" onPress={() => setAdding(true)} />}
    >
      <Hint>
        A key lets your records system work here without a person signing in. What it reads and
        changes goes into the audit trail under its name.
      </Hint>
      {made && (
        <>
          <Banner text="Copy this key now. It is not shown again." />
          <Section>
            <Fact label={made.name} value={made.key} />
          </Section>
          <Button kind="main" label="Copy key" onPress={() => setStringAsync(made.key)} />
        </>
      )}
      {revoking.error && <Banner tone="red" text={revoking.error.message} />}
      <LoadState query={list} />
      <Section>
        {list.data?.length === 0 && (
          <Empty text="No keys yet. Make one for each system that connects." />
        )}
        {list.data?.map((one) => (
          <KeyLine key={one.id} apiKey={one} onRevoke={() => revoke(one)} />
        ))}
      </Section>
      {list.hasNextPage && (
        <Button kind="quiet" label="Show more" onPress={() => list.fetchNextPage()} />
      )}
      <Button
        kind="quiet"
        label="Open the API reference"
        onPress={() => Linking.openURL(`${serverUrl}/api/docs`)}
      />
      {adding && <NewKeySheet onMade={setMade} onClose={() => setAdding(false)} />}
      {dialog}
    </Screen>
  );
}
