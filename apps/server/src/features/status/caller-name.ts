import type { CallerWork } from '../../platform/work';

export async function callerName({ db, caller }: CallerWork): Promise<string> {
  const { displayName } = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', caller.userId)
    .executeTakeFirstOrThrow();
  return displayName;
}
