import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import type { Exchange } from '../../platform/feature';
import type { Tokens } from '../../platform/tokens';
import type { Work } from '../../platform/work';

const KNOWN_MIN = 365 * DAY_MIN;

/** Where a sign-in comes from. */
export interface Visitor {
  address: string;
  device: string;
}

// The first match counts: Edge also claims to be Chrome, and Chrome to be Safari.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPad: /iPad/,
  iOS: /iPhone|CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

export function visitorOf({ reply: { request } }: Exchange): Visitor {
  const agent = request.headers['user-agent'] ?? '';
  const [browser = 'App', system] = [BROWSERS, SYSTEMS].map(
    (names) => Object.entries(names).find(([, pattern]) => pattern.test(agent))?.[0],
  );
  return { address: request.ip, device: system ? `${browser} on ${system}` : 'Other device' };
}

const sealOf = (tokens: Tokens, email: string, { address }: Visitor): string =>
  tokens.seal(`address ${email} ${address}`);

/** She has proved who she is from this address, so any pause on it ends. */
export async function rememberAddress(
  { db, now }: Work,
  tokens: Tokens,
  { id: userId, email }: { id: string; email: string },
  visitor: Visitor,
): Promise<void> {
  const seal = sealOf(tokens, email, visitor);
  await db
    .deleteFrom('knownAddresses')
    .where('userId', '=', userId)
    .where('seenAt', '<', addMinutes(now, -KNOWN_MIN))
    .execute();
  await db
    .insertInto('knownAddresses')
    .values({ seal, userId, seenAt: now })
    .onConflict((conflict) => conflict.column('seal').doUpdateSet({ seenAt: now }))
    .execute();
  await db.deleteFrom('failedAttempts').where('key', '=', seal).execute();
}

/**
 * Wrong guesses count against the account, wherever they come from. But each address that she has
 * signed in from has a count of its own, so that a stranger cannot shut her out.
 */
export async function guessKeyOf(
  { db }: Work,
  tokens: Tokens,
  email: string,
  visitor: Visitor,
): Promise<string> {
  const known = await db
    .selectFrom('knownAddresses')
    .select('seal')
    .where('seal', '=', sealOf(tokens, email, visitor))
    .executeTakeFirst();
  return known?.seal ?? tokens.seal(`account ${email}`);
}
