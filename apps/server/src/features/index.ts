import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { apiKeys } from './api-keys';
import { atHome } from './at-home';
import { auditTrail } from './audit';
import { backups } from './backups';
import { chat } from './chat';
import { clinic } from './clinic';
import { devices } from './devices';
import { doses } from './doses';
import { exported } from './exports';
import { health } from './health';
import { imported } from './imports';
import { library } from './library';
import { mail } from './mail';
import { medications } from './medications';
import { monitoring } from './monitoring';
import { notifications } from './notifications';
import { partners } from './partners';
import { patients } from './patients';
import { plans } from './plans';
import { privacy } from './privacy';
import { protocols } from './protocols';
import { questionnaires } from './questionnaires';
import { reminders } from './reminders';
import { reports } from './reports';
import { results } from './results';
import { security } from './security';
import { staff } from './staff';
import { status } from './status';
import { triggers } from './triggers';
import { updates } from './updates';

export const features: Feature[] = [
  health,
  accounts,
  security,
  staff,
  auditTrail,
  privacy,
  mail,
  patients,
  plans,
  medications,
  doses,
  monitoring,
  results,
  partners,
  atHome,
  questionnaires,
  library,
  clinic,
  protocols,
  triggers,
  notifications,
  devices,
  reminders,
  chat,
  // Before the status, which watches what she has not confirmed.
  updates,
  status,
  alerts,
  imported,
  exported,
  apiKeys,
  reports,
  backups,
];
