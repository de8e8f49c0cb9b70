import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { invalidField } from '../../platform/refusal';

/** OWASP's minimum for Argon2id. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const LEAKED = new Set(dictionary.passwords);
const RUNS = [
  '0123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
  '1qaz2wsx3edc4rfv5tgb6yhn7ujm8ik9ol0p',
  '1q2w3e4r5t6y7u8i9o0p',
].flatMap((run) => [run, run.split('').reverse().join('')]);

/** A leaked password or a run of keys, alone or repeated to reach the length. */
function isCommon(password: string): boolean {
  const plain = password.toLowerCase();
  const unit = /^(.+?)\1+$/su.exec(plain)?.[1] ?? plain;
  return (
    unit.length <= 2 ||
    LEAKED.has(plain) ||
    LEAKED.has(unit) ||
    RUNS.some((run) => run.repeat(3).includes(unit))
  );
}

// Two keyboards can write one accented letter in different ways.
const normalised = (password: string): string => password.normalize('NFKC');

export function hashNewPassword(password: string): Promise<string> {
  if (isCommon(normalised(password))) {
    throw invalidField('password', 'That password is too common. Try a few unrelated words');
  }
  return hash(normalised(password), COST);
}

/** With no account it takes as long as with a wrong password. */
export async function isPassword(stored: string | undefined, password: string): Promise<boolean> {
  if (stored) return verify(stored, normalised(password));
  await hash(password, COST);
  return false;
}
