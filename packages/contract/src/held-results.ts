import { CLINICIANS } from '@ivf/domain/people';
import { HELD_KINDS, type HeldResult } from '@ivf/domain/results/holding';
import { z } from 'zod';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant } from './values';

export const resultHeld = problem(
  'result_held',
  409,
  'A result is held for your call, and this change could tell her.',
);

/** For the body of each change that could give a held result away. */
export const whileHeld = {
  heldResult: z
    .enum(['release', 'keep'])
    .optional()
    .describe('Needed while a result is held: release it with this change, or keep it held'),
};

export type WhileHeld = z.infer<typeof whileHeld.heldResult>;

export const heldResult = z.object({
  id,
  kind: z.enum(HELD_KINDS),
  heldAt: instant,
  openedAt: instant.nullable(),
}) satisfies z.ZodType<HeldResult>;

export const resultChoice = z.object({ callFirst: z.boolean(), chosenAt: instant });

export const releaseResults = route({
  method: 'POST',
  path: '/patients/:id/release',
  summary: 'Show her held results, after the call',
  who: CLINICIANS,
  params: idParams,
  body: z.object({ resultIds: z.array(id).min(1).max(200) }),
  repeatable: true,
});

export const chooseCallFirst = route({
  method: 'PUT',
  path: '/results/choice',
  summary: 'Say whether a person should call before the app shows a result',
  who: ['patient'],
  body: resultChoice.partial({ chosenAt: true }),
});

export const openResults = route({
  method: 'POST',
  path: '/results/open',
  summary: 'Open any held result without waiting for the call',
  who: ['patient'],
  reply: z.object({ opened: z.int() }),
  repeatable: true,
});
