import { TOTP, Secret } from 'otpauth';

/** What an authenticator app that holds this key shows at that instant. */
export const codeAt = (key: string, instant: string) =>
  TOTP.generate({ secret: Secret.fromBase32(key), timestamp: Date.parse(instant) });
