import { startCluster } from './faults/cluster';

/** With POSTGRES=1 the server's tests run on a PostgreSQL of their own. */
export default async function setup() {
  if (!process.env.POSTGRES) return undefined;
  const { port, close } = await startCluster('-c fsync=off');
  process.env.TEST_DATABASE_URL = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return close;
}
