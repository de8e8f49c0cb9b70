import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { StartError } from '../platform/start-error';

/** Returns the port, which the system chooses when given 0. `setting` is where the port came from. */
export async function listen(
  app: FastifyInstance,
  { host, port, setting }: { host: string; port: number; setting: string },
): Promise<number> {
  await app.listen({ host, port }).catch((cause: unknown) => {
    const { code = '' } = cause as NodeJS.ErrnoException;
    const why =
      code === 'EADDRINUSE'
        ? `is in use. Set ${setting} to another`
        : `cannot be opened on ${host} (${code})`;
    throw new StartError(`Port ${port} ${why}.`, { cause });
  });
  return (app.server.address() as AddressInfo).port;
}
