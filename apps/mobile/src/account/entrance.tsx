import type { SignedIn } from '@ivf/contract/auth';
import type { ReactNode } from 'react';
import type { Api } from '../data/client';
import { UnreachableError } from '../data/errors';
import { startSession } from '../data/session';
import { keeper } from '../device/held-session';
import { TextField } from '../ui/forms/fields';
import { type Bound, type Form, useForm } from '../ui/forms/useForm';
import { useWording } from '../ui/language';
import { accountWording } from './wording';

/** A form that ends with someone signed in. */
export function useEntrance<Values extends { server: string }>(
  initial: Values,
  enter: (api: Api, body: Values & { cookie: boolean }) => Promise<SignedIn>,
): Form<Values> {
  const words = useWording(accountWording);
  return useForm(initial, (values) =>
    startSession(values.server, (api, cookie) => enter(api, { ...values, cookie })).catch(
      (error: unknown) => {
        throw error instanceof UnreachableError ? new Error(words.unreachable) : error;
      },
    ),
  );
}

export function ServerField(field: Bound<string> & { hint?: string }): ReactNode {
  const words = useWording(accountWording);
  return (
    keeper.pageOrigin === null && (
      <TextField label={words.server} inputMode="url" autoCapitalize="none" {...field} />
    )
  );
}

export function NewPasswordField(field: Bound<string>): ReactNode {
  const words = useWording(accountWording);
  return (
    <TextField
      label={words.newPassword}
      hint={words.passwordHint}
      secureTextEntry
      autoCapitalize="none"
      autoComplete="new-password"
      {...field}
    />
  );
}
