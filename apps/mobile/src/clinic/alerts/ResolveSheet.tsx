import { releaseNeeded, resolution, resolveAlert } from '@ivf/contract/alerts';
import { type Alert, ALERT_RULES } from '@ivf/domain/status/alerts';
import { type ReactNode, use } from 'react';
import { useAction } from '../../data/queries';
import { TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Stack } from '../../ui/layout';
import { SubjectContext } from '../../ui/Sheet';
import { Hint, Text } from '../../ui/Text';

const EFFECTS = {
  reviews: 'Resolving marks the dose or answer as reviewed, which ends this red.',
  ends: 'Resolving takes this reason off her status.',
  refused: releaseNeeded.detail,
  leaves: 'Her status stays as it is. The alert opens again only for a new cause.',
};

export function ResolveSheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactNode {
  const resolve = useAction(resolveAlert);
  // Within her record the sheet's heading names her.
  const who = [!use(SubjectContext) && alert.displayName, alert.phone].filter(Boolean).join(' · ');
  const form = useForm({ note: '' }, async ({ note }) => {
    const body = resolution.parse({ note, version: alert.version });
    await resolve.mutateAsync({ params: { id: alert.id }, body });
    onClose();
  });
  return (
    <FormSheet title="Resolve alert" form={form} submit="Resolve alert" onClose={onClose}>
      <Stack gap="xs">
        {who !== '' && <Text strong>{who}</Text>}
        <Text>{alert.reasons.join('\n')}</Text>
        <Hint>{EFFECTS[ALERT_RULES[alert.kind].resolving]}</Hint>
      </Stack>
      <TextField label="What was done" multiline autoFocus {...form.field('note')} />
    </FormSheet>
  );
}
