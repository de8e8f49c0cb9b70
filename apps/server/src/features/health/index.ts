import { getHealth, sweepsStalled } from '@ivf/contract/health';
import { sql } from 'kysely';
import { type Feature, handleRaw } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { stalledSweeps } from '../../platform/sweeps';

export const health: Feature = {
  routes: [
    handleRaw(getHealth, async ({ services }, { query }) => {
      await sql`select`.execute(services.database.root);
      const sweeps = query.only ? [] : stalledSweeps(services);
      if (sweeps.length > 0) throw new Refusal(sweepsStalled, { sweeps });
      return { status: 'ok' as const };
    }),
  ],
};
