import type { HeldSession, SessionKeeper } from '../data/held-session';

const KEY = 'session';
/** A new tab resumes the last session, unless it was opened to let someone else in. */
const ENTRANCES = ['/sign-in', '/invite', '/setup', '/reset'];

const read = (store: Storage): HeldSession | null =>
  JSON.parse(store.getItem(KEY) ?? 'null') as HeldSession | null;

/** The refresh token itself stays in an HttpOnly cookie. */
export const keeper: SessionKeeper = {
  pageOrigin: location.origin,
  load() {
    const held = ENTRANCES.includes(location.pathname)
      ? null
      : (read(sessionStorage) ?? read(localStorage));
    return Promise.resolve(held);
  },
  save(held) {
    for (const store of [sessionStorage, localStorage]) store.setItem(KEY, JSON.stringify(held));
    return Promise.resolve();
  },
  forget(sessionId) {
    for (const store of [sessionStorage, localStorage]) {
      if (read(store)?.sessionId === sessionId) store.removeItem(KEY);
    }
    return Promise.resolve();
  },
};
