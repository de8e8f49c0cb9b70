import { inviteImported, listUninvited } from '@ivf/contract/imports';
import type { ReplyOf } from '@ivf/contract/route';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useAction, useList } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { CheckField } from '../../ui/forms/fields';
import { Line, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState } from '../../ui/Screen';

const AT_ONCE = 200;

/** The step after an import: choosing who is invited. */
export function Uninvited(): ReactNode {
  const list = useList(listUninvited, { query: { limit: AT_ONCE } });
  const invite = useAction(inviteImported);
  const [ticked, setTicked] = useState<string[]>([]);
  const patients = list.data ?? [];
  const patientIds = patients
    .map(({ id }) => id)
    .filter((id) => ticked.includes(id))
    .slice(0, AT_ONCE);
  const all = patientIds.length === Math.min(patients.length, AT_ONCE);
  // A code is shown only once, so those of an earlier batch stay.
  const [made, setMade] = useState<ReplyOf<typeof inviteImported>>();
  const keep = (batch: NonNullable<typeof made>): void =>
    setMade({ ...batch, items: [...(made?.items ?? []), ...batch.items] });
  const codes = made?.items.map(({ email, code }) => `${email} ${code}`).join('\n') ?? '';

  return (
    <>
      {made?.mailed && <Banner tone="green" text={`Invites on their way: ${made.items.length}.`} />}
      {made && !made.mailed && (
        <>
          <Banner tone="amber" text="Invite not sent, copy code instead" />
          <Section>
            {made.items.map(({ id, displayName, code }) => (
              <Fact key={id} label={displayName} value={code} />
            ))}
          </Section>
          <Button label="Copy codes" onPress={() => setStringAsync(codes)} />
        </>
      )}
      <LoadState query={list} />
      {patients.length > 0 && (
        <>
          <Section
            title="Not invited yet"
            action={
              <Button
                kind="quiet"
                label={all ? 'Select none' : 'Select all'}
                onPress={() => setTicked(all ? [] : patients.map(({ id }) => id))}
              />
            }
          >
            <Line>
              <Stack gap="none" grow>
                {patients.map(({ id, displayName, email }) => (
                  <CheckField
                    key={id}
                    label={displayName === email ? email : `${displayName} · ${email}`}
                    value={patientIds.includes(id)}
                    onChange={(on) =>
                      setTicked(on ? [...patientIds, id] : patientIds.filter((one) => one !== id))
                    }
                  />
                ))}
              </Stack>
            </Line>
          </Section>
          {list.hasNextPage && (
            <Button kind="quiet" label="Show more" onPress={() => list.fetchNextPage()} />
          )}
          {invite.error && <Banner tone="red" text={invite.error.message} />}
          {patientIds.length > 0 && (
            <Button
              label={`Invite ${patientIds.length} selected`}
              busy={invite.isPending}
              onPress={() => invite.mutate({ body: { patientIds } }, { onSuccess: keep })}
            />
          )}
        </>
      )}
    </>
  );
}
