import {
  exportAudit,
  MAX_EXPORTED_ENTRIES,
  searchAudit,
  tooManyEntries,
} from '@ivf/contract/audit';
import { instant } from '@ivf/contract/values';
import { dateAt, wallClock } from '@ivf/domain/time/zones';
import { z } from 'zod';
import { audit } from '../../platform/audit';
import { csvFile } from '../../platform/csv';
import { readCursor, toPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { findEntries } from './entries';

export const auditTrail: Feature = {
  migrations: [
    {
      name: '092-audit',
      sql: `
        create index on audit_entries (clinic_id, at, id);
        create index on audit_entries (actor_id, at, id);

        -- Requests have no right to change an entry. This binds the server's own statements too.
        create function refuse_audit_change() returns trigger language plpgsql as $$ begin
          if exists (select from audit_entries) then raise exception 'The audit trail is append-only'; end if;
          return null;
        end $$;
        create trigger append_only before update or delete or truncate on audit_entries
          execute function refuse_audit_change();`,
    },
  ],
  routes: [
    handle(searchAudit, async (work, { query }) => {
      const before = readCursor(query.cursor, z.tuple([instant, z.int()]));
      const { entries } = await findEntries(work, query, {
        limit: query.limit + 1,
        before,
      });
      return toPage(entries, query.limit, ({ at, id }) => [at, id]);
    }),

    handle(exportAudit, async (work, { query }) => {
      const limit = MAX_EXPORTED_ENTRIES + 1;
      const { entries, zone } = await findEntries(work, query, { limit });
      if (entries.length === limit) throw new Refusal(tooManyEntries);
      await work.privileged(() => audit(work, { action: 'exported the audit trail' }, work.caller));
      return csvFile(
        `audit-${dateAt(work.now, zone)}.csv`,
        [
          'UTC',
          'Clinic time',
          'Person',
          'Patient',
          'Kind',
          'What',
          'About',
          'Action',
          'Person id',
          'Patient id',
          'Subject id',
        ],
        entries.map((one) => [
          one.at,
          Object.values(wallClock(one.at, zone)).join(' '),
          one.actorName,
          one.patientName,
          one.kind,
          one.description,
          one.subjectName,
          one.action,
          one.actorId,
          one.patientId,
          one.subjectId,
        ]),
      );
    }),
  ],
};
