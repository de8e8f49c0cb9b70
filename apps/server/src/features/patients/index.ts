import { getPatient, listPatients, updatePatient } from '@ivf/contract/patients';
import { freeText, id } from '@ivf/contract/values';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { changeIdentity } from './identity';
import { matches, searchSchema } from './search';

export const patients: Feature = {
  migrations: [searchSchema],
  routes: [
    handle(listPatients, async ({ db, caller }, { query: { q = '', limit, cursor } }) => {
      const after = readCursor(cursor, z.tuple([freeText(2000), id]));
      const rows = await db
        .selectFrom('patients')
        .selectAll()
        .where('clinicId', '=', caller.clinicId)
        .where(matches(q))
        .$if(after !== undefined, (page) =>
          page.where(sql<boolean>`(search_text, id) > (${sql.join(after ?? [])})`),
        )
        .orderBy('searchText')
        .orderBy('id')
        .limit(limit + 1)
        .execute();
      return toPage(rows, limit, (row) => [row.searchText, row.id]);
    }),

    handle(getPatient, (work, { params }) => work.patient(params.id)),

    handle(updatePatient, (work, { params, body }) =>
      changeIdentity(work, params.id, {
        ...body,
        dateOfBirth: body.dateOfBirth ?? null,
        namedByClinic: true,
      }),
    ),
  ],
};
