import { tooManyRequests } from '@ivf/contract/problems';
import type { Route } from '@ivf/contract/route';
import { audit } from '../../platform/audit';
import { actionOf, type Exchange } from '../../platform/feature';
import { invalidField, Refusal } from '../../platform/refusal';
import { asCaller, asSystem, type CallerWork } from '../../platform/work';
import { takeTurn } from '../accounts/guesses';
import { isPassword } from '../accounts/passwords';

/** Runs `task` free of row security, which shows no request a session or a secret. */
export function onAccount<T>(
  { services, caller }: Exchange,
  route: Route,
  access: 'unrecorded' | 'recorded',
  task: (work: CallerWork) => Promise<T>,
): Promise<T> {
  const { evenIfLocked } = route;
  const deed = { action: actionOf(route), writes: access === 'recorded', evenIfLocked };
  return asCaller(services, caller(), deed, (work) => work.privileged(() => task(work)));
}

/** Throws unless it is the caller's password. Guesses are counted for each session. */
export async function confirmPassword(
  exchange: Exchange,
  route: Route,
  password: string,
  field = 'password',
): Promise<void> {
  const { services } = exchange;
  const caller = exchange.caller();
  const held = await onAccount(exchange, route, 'unrecorded', ({ db }) =>
    db
      .selectFrom('credentials')
      .select('passwordHash')
      .where('userId', '=', caller.userId)
      .executeTakeFirst(),
  );
  const matches = await isPassword(held?.passwordHash, password);
  const refusal = await asSystem(services, async (work) => {
    const turn = await takeTurn(work, `session ${caller.sessionId}`);
    if (turn.paused)
      return new Refusal(tooManyRequests, {
        detail: 'Too many wrong passwords. Wait a few minutes.',
      });
    if (matches) return turn.succeed();
    await turn.fail();
    await audit(work, { action: 'gave a wrong password' }, caller);
    return invalidField(field, 'That is not your password');
  });
  if (refusal) throw refusal;
}
