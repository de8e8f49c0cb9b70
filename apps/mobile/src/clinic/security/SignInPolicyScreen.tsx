import type { ReplyOf } from '@ivf/contract/route';
import { getSignInPolicy, setSignInPolicy } from '@ivf/contract/security';
import { type ReactNode, useState } from 'react';
import { PasswordField } from '../../account/security/PasswordField';
import { useAction, useRoute } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { CheckField, ChoiceField } from '../../ui/forms/fields';
import { useForm } from '../../ui/forms/useForm';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';

const IDLE = { 5: '5 min', 15: '15 min', 30: '30 min', 60: '1 hour', never: 'Never' };

type Policy = ReplyOf<typeof getSignInPolicy>;

function PolicyForm({
  policy,
  onSaved,
}: {
  policy: Policy;
  onSaved: (saved: Policy) => void;
}): ReactNode {
  const save = useAction(setSignInPolicy);
  const initial = { ...policy, idleLockMin: String(policy.idleLockMin ?? 'never'), password: '' };
  const form = useForm(initial, async (values) => {
    const idleLockMin = values.idleLockMin === 'never' ? null : Number(values.idleLockMin);
    onSaved(
      await save.mutateAsync({ body: setSignInPolicy.body.parse({ ...values, idleLockMin }) }),
    );
  });
  return (
    <>
      <CheckField label="Staff need a code from an authenticator app" {...form.field('staffMfa')} />
      <Hint>Whoever has no authenticator yet must set one up before seeing any patient.</Hint>
      <ChoiceField<string>
        label="Lock an idle screen after"
        hint="Pages still reach whoever is on call."
        options={IDLE}
        {...form.field('idleLockMin')}
      />
      <PasswordField label="Your password" {...form.field('password')} />
      {form.footer('Save')}
    </>
  );
}

export function SignInPolicyScreen(): ReactNode {
  const policy = useRoute(getSignInPolicy, {});
  // Each save starts a new form, so that her password does not stay in it.
  const [saves, setSaves] = useState<Policy[]>([]);
  return (
    <Screen title="Sign-in rules" onBack={useBack()}>
      <LoadState query={policy} />
      {saves.length > 0 && <Banner tone="green" text="Saved" />}
      {policy.data && (
        <PolicyForm
          key={saves.length}
          policy={saves.at(-1) ?? policy.data}
          onSaved={(saved) => setSaves([...saves, saved])}
        />
      )}
    </Screen>
  );
}
