import { SITES } from '@ivf/domain/injections/sites';
import { AT_HOME } from '@ivf/domain/people';
import {
  QUICK_REPORT_KINDS,
  type QuickReport,
  type QuickReportKind,
} from '@ivf/domain/quick-reports/records';
import type { Stock } from '@ivf/domain/supplies/records';
import { z } from 'zod';
import { hersAlone } from './doses';
import { route } from './route';
import { clientId, id, idParams, instant, optionalText, plainDate, text } from './values';

const HOW_MUCH = 'Give an amount of zero or more';

export const stock = z.object({
  name: text(200),
  unit: text(30),
  amount: z.number(HOW_MUCH).min(0, HOW_MUCH).max(10_000_000, 'Give at most 10,000,000').nullable(),
  countedAt: instant,
}) satisfies z.ZodType<Stock>;

export const siteChoice = z.object({ doseId: id, site: z.enum(SITES), chosenAt: instant });

export const quickReport = z.object({
  clientId: z.string(),
  kind: z.enum(QUICK_REPORT_KINDS),
  date: plainDate.nullable(),
  doseId: id.nullable(),
  text: z.string().nullable(),
  authorId: id,
  authorName: z.string().nullable(),
  receivedAt: instant,
}) satisfies z.ZodType<QuickReport>;

export const countStock = route({
  method: 'PUT',
  path: '/supplies',
  summary: 'Say how much of a drug is at home, in the unit of its doses. Null stops the count',
  who: ['patient'],
  body: stock.partial({ countedAt: true }),
});

export const chooseSite = route({
  method: 'PUT',
  path: '/doses/:id/site',
  summary: 'Say where an injection goes in',
  who: AT_HOME,
  params: idParams,
  body: siteChoice.omit({ doseId: true }).partial({ chosenAt: true }),
});

const NEEDS: Partial<Record<QuickReportKind, 'date' | 'text'>> = {
  period: 'date',
  mistake: 'text',
};

export const sendQuickReport = route({
  method: 'POST',
  path: '/quick-reports',
  summary: 'Report a period or a mistake, or answer a question about a dose',
  who: AT_HOME,
  body: z
    .object({
      clientId,
      kind: z.enum(QUICK_REPORT_KINDS),
      date: plainDate.nullable().default(null),
      doseId: id.nullable().default(null),
      text: optionalText(500),
    })
    .superRefine((report, context) => {
      const field = NEEDS[report.kind] ?? 'doseId';
      if (report[field] === null)
        context.addIssue({ code: 'custom', path: [field], message: 'This is required' });
    }),
  repeatable: true,
  problems: [hersAlone],
});
