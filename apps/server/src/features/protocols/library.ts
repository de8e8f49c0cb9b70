import { randomUUID } from 'node:crypto';
import {
  approveProtocol,
  createProtocol,
  getProtocol,
  listProtocols,
  protocolChanged,
  retireProtocol,
  updateProtocol,
} from '@ivf/contract/protocols';
import { freeText, id } from '@ivf/contract/values';
import { templateFaults } from '@ivf/domain/protocols/faults';
import type { Protocol, Template } from '@ivf/domain/protocols/records';
import type { Updateable } from 'kysely';
import { readPage } from '../../platform/database/pages';
import type { Tables } from '../../platform/database/tables';
import { handle } from '../../platform/feature';
import { invalidField, invalidFields, missing, Refusal } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { callerName } from '../status/caller-name';

export function readProtocol({ db }: Work, protocolId: string): Promise<Protocol> {
  return db
    .selectFrom('protocols')
    .selectAll()
    .where('id', '=', protocolId)
    .where('retiredAt', 'is', null)
    .executeTakeFirstOrThrow(missing);
}

async function checkExist(
  { db }: Work,
  table: 'questionnaires' | 'articles',
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const found = await db.selectFrom(table).select('id').where('id', 'in', ids).execute();
  if (found.length < new Set(ids).size)
    throw invalidField(table, 'The clinic does not have one of these');
}

export function checkTemplate(template: Template): void {
  const faults = templateFaults(template);
  if (faults.length > 0) throw invalidFields(faults);
}

async function checkForSaving(work: Work, template: Template): Promise<void> {
  checkTemplate(template);
  await checkExist(
    work,
    'questionnaires',
    template.questionnaires.map((one) => one.questionnaireId),
  );
  await checkExist(
    work,
    'articles',
    template.articles.map((one) => one.articleId),
  );
}

/** Changes the protocol, unless it has moved on from the version that the caller read. */
async function change(
  work: Work,
  protocolId: string,
  version: number,
  changes: Updateable<Tables['protocols']>,
): Promise<Protocol> {
  await readProtocol(work, protocolId);
  return work.db
    .updateTable('protocols')
    .set(changes)
    .where((row) => row.and({ id: protocolId, version }))
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal(protocolChanged));
}

export const protocolRoutes = [
  handle(listProtocols, async ({ db, caller }, { query }) => {
    const rows = db
      .selectFrom('protocols')
      .selectAll()
      .where('clinicId', '=', caller.clinicId)
      .where('retiredAt', 'is', null);
    return readPage(rows, query, { name: freeText(100), id });
  }),

  handle(getProtocol, (work, { params }) => readProtocol(work, params.id)),

  handle(createProtocol, async (work, { body: { name, template } }) => {
    await checkForSaving(work, template);
    const { clinicId } = work.caller;
    return work.db
      .insertInto('protocols')
      .values({
        id: randomUUID(),
        clinicId,
        name,
        version: 1,
        isSample: false,
        template: JSON.stringify(template),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }),

  handle(updateProtocol, async (work, { params, body: { name, template, baseVersion } }) => {
    await checkForSaving(work, template);
    return change(work, params.id, baseVersion, {
      name,
      template: JSON.stringify(template),
      version: baseVersion + 1,
      approvedAt: null,
      approvedByName: null,
    });
  }),

  handle(approveProtocol, async (work, { params, body }) =>
    change(work, params.id, body.version, {
      isSample: false,
      approvedAt: work.now,
      approvedByName: await callerName(work),
    }),
  ),

  handle(retireProtocol, async (work, { params }) => {
    await change(work, params.id, (await readProtocol(work, params.id)).version, {
      retiredAt: work.now,
    });
    return undefined;
  }),
];
