import { randomUUID } from 'node:crypto';
import { reportEmbryos, staleReport } from '@ivf/contract/results';
import { hasNewGenetics } from '@ivf/domain/results/embryos';
import { handle } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { checkNear } from '../plans/diary';
import { ofPatient, ownerOf } from '../plans/owner';
import { holdResult, release, tellOfResult, waitsForCall } from './holding';

export const embryoRoute = handle(
  reportEmbryos,
  async (work, { params, body: { basedOn, called, ...given } }) => {
    const { db, now, caller } = work;
    const patient = await work.changeRecord(await ownerOf(work, 'cycles', params.id));
    if (given.nextUpdateOn) checkNear(work, 'nextUpdateOn', given.nextUpdateOn);

    const earlier = db
      .selectFrom('embryoReports')
      .where((row) => row.and({ patientId: patient.id, cycleId: params.id }));
    const before = await earlier
      .select(['id', 'embryos'])
      .orderBy('seq', 'desc')
      .executeTakeFirst();
    if (basedOn !== undefined && basedOn?.toLowerCase() !== before?.id)
      throw new Refusal(staleReport);

    const held = !called && (await waitsForCall(db, patient.id));
    const report = await db
      .insertInto('embryoReports')
      .values({
        id: randomUUID(),
        ...ofPatient(patient),
        cycleId: params.id,
        ...given,
        counts: JSON.stringify(given.counts),
        embryos: JSON.stringify(given.embryos),
        authorId: caller.userId,
        reportedAt: now,
        held,
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    if (held) {
      await holdResult(
        work,
        patient,
        report.id,
        hasNewGenetics(before, report) ? 'genetics' : 'embryos',
      );
    } else {
      // It says all that the earlier ones said, so no call is owed for those.
      await release(work, patient.id, (row) => row('id', 'in', earlier.select('id')));
      await work.changeResults(patient.id);
      tellOfResult(work, patient.id);
    }
    return report;
  },
);
