import type { Scope } from '@ivf/contract/api-keys';
import { listResponses } from '@ivf/contract/assignments';
import { createCycle, createEvent, updateEvent } from '@ivf/contract/cycles';
import {
  getCalendarFile,
  getDoseLogFile,
  getFhirRecord,
  getPaperCalendar,
} from '@ivf/contract/exports';
import { createPatient, importPatients, importResults } from '@ivf/contract/imports';
import { createMedication, stopMedication, updateMedication } from '@ivf/contract/medications';
import { getMonitoring, recordMonitoring } from '@ivf/contract/monitoring';
import { getPatient, listPatients, updatePatient } from '@ivf/contract/patients';
import { getPatientPlan, getTimeline } from '@ivf/contract/plan';
import { applyProtocol, getProtocol, listProtocols } from '@ivf/contract/protocols';
import type { Route } from '@ivf/contract/route';
import { getDashboard, getStatus } from '@ivf/contract/status';

/**
 * All that a key can reach. A new route is closed to keys until it is listed here. None may hand out
 * an invite or reset code, with which a key could become a person.
 */
export const SCOPE_ROUTES: Record<Scope, Route[]> = {
  'records:read': [
    ...[listPatients, getPatient, getPatientPlan, getTimeline, getMonitoring, listResponses],
    ...[getDashboard, getStatus],
    ...[getFhirRecord, getDoseLogFile, getCalendarFile, getPaperCalendar],
  ],
  'patients:write': [createPatient, updatePatient, importPatients],
  'plans:write': [
    ...[listProtocols, getProtocol, applyProtocol, createCycle, createEvent, updateEvent],
    ...[createMedication, updateMedication, stopMedication],
  ],
  'results:write': [recordMonitoring, importResults],
};
