import {
  getCalendarFile,
  getDoseLogFile,
  getFhirRecord,
  getPaperCalendar,
} from '@ivf/contract/exports';
import type { FileData } from '@ivf/contract/files';
import { type Feature, handle } from '../../platform/feature';
import { selectRevisions } from '../questionnaires/reading';
import { calendarFile } from './calendar-file';
import { doseLogFile } from './dose-log';
import { bundleOf } from './fhir/bundle';
import { printCalendar } from './paper/print';
import { readCycleSubject, readSubject } from './subject';

// File names stay in a shared computer's list of downloads, so they say nothing about her.
function textFile(name: string, type: string, text: string): FileData {
  return { name, type: `${type}; charset=utf-8`, bytes: Buffer.from(text) };
}

export const exported: Feature = {
  routes: [
    handle(getPaperCalendar, async (work, { params, query }) => ({
      name: 'calendar.pdf',
      type: 'application/pdf',
      bytes: await printCalendar(await readCycleSubject(work, params.id), query),
    })),

    handle(getCalendarFile, async (work, { params, query }) => {
      const subject = await readCycleSubject(work, params.id);
      return textFile('calendar.ics', 'text/calendar', calendarFile(subject, query.titles));
    }),

    handle(getDoseLogFile, async (work, { params }) =>
      doseLogFile(await readSubject(work, params.id)),
    ),

    handle(getFhirRecord, async (work, { params }) => {
      const subject = await readSubject(work, params.id);
      const revisions = await selectRevisions(work.db, subject.patient.id).execute();
      const bundle = JSON.stringify(bundleOf(subject, revisions));
      return textFile('record.fhir.json', 'application/fhir+json', bundle);
    }),
  ],
};
