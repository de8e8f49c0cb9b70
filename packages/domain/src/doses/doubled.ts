import type { DoseLog } from './records';

type Link = Pick<DoseLog, 'clientId' | 'supersedes'>;

export function unsuperseded<Log extends Link>(logs: readonly Log[]): Log[] {
  return logs.filter((log) => !logs.some((later) => later.supersedes === log.clientId));
}

/** The later of two standing logs of one dose, by which two people at home each say that they gave it. */
export function doubledLog<Log extends Link & Pick<DoseLog, 'state' | 'flags' | 'authorId'>>(
  logs: readonly Log[],
): Log | undefined {
  const given = unsuperseded(logs).filter(
    ({ state, flags }) => state === 'taken' && !flags.includes('by_phone'),
  );
  return given.find(({ authorId }) => authorId !== given[0]?.authorId);
}
