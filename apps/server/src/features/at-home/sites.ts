import { chooseSite } from '@ivf/contract/at-home';
import { noLaterThan } from '@ivf/domain/time/instants';
import { handle } from '../../platform/feature';
import { ofPatient, ownerOf } from '../plans/owner';

export const siteRoute = handle(chooseSite, async (work, { params, body }) => {
  const patient = await work.changePlan(await ownerOf(work, 'doses', params.id));
  const choice = { site: body.site, chosenAt: noLaterThan(work.now, body.chosenAt) };
  await work.db
    .insertInto('sites')
    .values({ ...ofPatient(patient), doseId: params.id, ...choice })
    .onConflict((conflict) =>
      conflict.column('doseId').doUpdateSet(choice).where('sites.chosenAt', '<=', choice.chosenAt),
    )
    .execute();
  return undefined;
});
