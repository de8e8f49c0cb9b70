import { listStaff } from '@ivf/contract/staff';
import { type ReactNode, useState } from 'react';
import { useList } from '../../data/queries';
import { useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { LoadState, Screen } from '../../ui/Screen';
import { STAFF_ROLES, StaffSheet } from './StaffSheet';

export function StaffScreen(): ReactNode {
  const list = useList(listStaff, { query: { limit: 200 } });
  const go = useGo();
  const [openId, setOpenId] = useState<string>();
  const staff = list.data ?? [];
  const open = staff.find(({ id }) => id === openId);
  const groups = [
    { members: staff.filter(({ deactivatedAt }) => !deactivatedAt) },
    { members: staff.filter(({ deactivatedAt }) => deactivatedAt), title: 'Deactivated' },
  ].filter(({ members }) => members.length > 0);
  return (
    <Screen
      title="Staff"
      onBack={useBack()}
      onRefresh={list.refetch}
      action={
        <Button
          icon="add"
          label="Invite"
          onPress={() => go.navigate('Invite', { role: 'nurse' })}
        />
      }
    >
      <LoadState query={list} />
      {groups.map(({ title, members }) => (
        <Section key={title ?? ''} title={title}>
          {members.map(({ id, displayName, role, hasAuthenticator }) => (
            <LinkLine
              key={id}
              title={displayName}
              about={`${STAFF_ROLES[role]} · ${hasAuthenticator ? 'Authenticator app' : 'Password only'}`}
              onPress={() => setOpenId(id)}
            />
          ))}
        </Section>
      ))}
      {list.hasNextPage && (
        <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
      {open && <StaffSheet member={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
