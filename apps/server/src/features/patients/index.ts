import { getPatient, listPatients, updatePatient } from '@ivf/contract/patients';
import { freeText, id } from '@ivf/contract/values';
import { readPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { changeIdentity } from './identity';
import { matches, searchSchema } from './search';

export const patients: Feature = {
  migrations: [searchSchema],
  routes: [
    handle(listPatients, ({ db, caller }, { query }) => {
      const rows = db
        .selectFrom('patients')
        .selectAll()
        .where('clinicId', '=', caller.clinicId)
        .where(matches(query.q ?? ''));
      return readPage(rows, query, { searchText: freeText(2000), id });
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
