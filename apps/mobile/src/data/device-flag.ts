import { useQuery, useQueryClient } from '@tanstack/react-query';
import { storage } from '../device/storage';
import { useConnection } from './session';
import { keyOf } from './storage';

/** A yes or no that this user has given on this device. Undefined until it has been read. */
export function useDeviceFlag(
  name: 'reminders-checked' | 'unlock-gate',
): [boolean | undefined, (on: boolean) => Promise<void>] {
  const key = keyOf(useConnection().me.id, name);
  const queries = useQueryClient();
  const { data } = useQuery({
    queryKey: [key],
    staleTime: 'static',
    queryFn: async () => (await storage.get(key)) === true,
  });
  return [
    data,
    async (on) => {
      await storage.set(key, on);
      queries.setQueryData([key], on);
    },
  ];
}
