import { SAMPLE_ARTICLES } from '@ivf/domain/library/samples';
import { SAMPLE_QUESTIONNAIRES } from '@ivf/domain/questionnaires/samples';
import { sampleId } from '@ivf/domain/samples';
import type { Work } from '../../platform/work';
import { addSampleProtocols } from '../protocols/samples';
import { addQuestionnaire } from '../questionnaires/forms';

/** Gives a new clinic its own copy of each sample. */
export async function addSamples(work: Work, clinicId: string): Promise<void> {
  for (const [key, form] of Object.entries(SAMPLE_QUESTIONNAIRES)) {
    await addQuestionnaire(work, clinicId, { ...form, id: sampleId(clinicId, key), sample: true });
  }
  // As drafts: no patient reads advice that nobody at her clinic has seen.
  const draft = { clinicId, published: false, sample: true, version: 1, updatedAt: work.now };
  const articles = Object.entries(SAMPLE_ARTICLES).map(([key, article]) => ({
    ...article,
    ...draft,
    id: sampleId(clinicId, key),
  }));
  await work.db.insertInto('articles').values(articles).execute();
  await addSampleProtocols(work, clinicId);
}
