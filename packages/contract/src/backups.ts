import { AT_HOME } from '@ivf/domain/people';
import { z } from 'zod';
import { route } from './route';
import { id } from './values';

export const reportHeldPlan = route({
  method: 'POST',
  path: '/plan/held',
  summary: 'Say which plan this phone held before the server was restored from a backup',
  who: AT_HOME,
  body: z.object({ epoch: id, clinicRevision: z.int32().min(0) }),
  repeatable: true,
});
