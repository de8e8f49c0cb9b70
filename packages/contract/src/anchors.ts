import { ANCHORS } from '@ivf/domain/protocols/anchors';
import { z } from 'zod';
import { plainDate } from './values';

export const anchor = z.enum(ANCHORS);
export const anchorDate = z.object({ date: plainDate, estimated: z.boolean() });
export const anchors = z.partialRecord(anchor, anchorDate);

const DAYS = 'Give a whole number from -120 to 120';
export const point = z.object({ anchor, days: z.int(DAYS).min(-120, DAYS).max(120, DAYS) });
