import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { backups } from './backups';
import { chat } from './chat';
import { doses } from './doses';
import { library } from './library';
import { health } from './health';
import { mail } from './mail';
import { medications } from './medications';
import { monitoring } from './monitoring';
import { notifications } from './notifications';
import { patients } from './patients';
import { plans } from './plans';
import { questionnaires } from './questionnaires';
import { status } from './status';

export const features: Feature[] = [
  health,
  accounts,
  mail,
  patients,
  plans,
  medications,
  doses,
  monitoring,
  questionnaires,
  library,
  notifications,
  chat,
  status,
  alerts,
  backups,
];
