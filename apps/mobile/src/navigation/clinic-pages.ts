import { CLINICIANS, type Role, STAFF } from '@ivf/domain/people';
import type { ComponentType } from 'react';
import { NotificationsScreen } from '../account/reminders/NotificationsScreen';
import { RemindersScreen } from '../account/reminders/RemindersScreen';
import { OnCallScreen } from '../clinic/alerts/OnCallScreen';
import { ApiKeysScreen } from '../clinic/api-keys/ApiKeysScreen';
import { AuditScreen } from '../clinic/audit/AuditScreen';
import { PatientImportScreen } from '../clinic/imports/PatientImportScreen';
import { ResultImportScreen } from '../clinic/imports/ResultImportScreen';
import { ThreadScreen } from '../clinic/inbox/PatientThread';
import { ArticleScreen, NewArticleScreen } from '../clinic/library/ArticleScreen';
import { LibraryScreen } from '../clinic/library/LibraryScreen';
import { InviteScreen } from '../clinic/patients/InviteScreen';
import { DataRequestsScreen } from '../clinic/privacy/DataRequestsScreen';
import { ProtocolScreen } from '../clinic/protocols/ProtocolScreen';
import { ProtocolsScreen } from '../clinic/protocols/ProtocolsScreen';
import { BuilderScreen, NewQuestionnaireScreen } from '../clinic/questionnaires/BuilderScreen';
import { QuestionnairesScreen } from '../clinic/questionnaires/QuestionnairesScreen';
import { ReportScreen } from '../clinic/reports/ReportScreen';
import { SignInPolicyScreen } from '../clinic/security/SignInPolicyScreen';
import { StaffSecurityScreen } from '../clinic/security/StaffSecurityScreen';
import { SettingsScreen } from '../clinic/settings/SettingsScreen';
import { StaffScreen } from '../clinic/staff/StaffScreen';
import { TriggersScreen } from '../clinic/triggers/TriggersScreen';
import { UpdateScreen } from '../clinic/updates/UpdateScreen';
import type { RootParams } from './routes';

interface Page {
  name: keyof RootParams;
  path: string;
  screen: ComponentType<never>;
  /** For any other role the page does not exist. */
  who: readonly Role[];
  /** Its row on the Clinic tab. A page that is reached from another has none. */
  link?: { group: (typeof GROUPS)[number]; title: string; about: string };
}

export const GROUPS = ['Care', 'People', 'Records', 'Settings'] as const;

/** The hub's pages beyond its tabs. */
const PAGES: Page[] = [
  { name: 'Update', path: 'patients/:id/update', screen: UpdateScreen, who: CLINICIANS },
  { name: 'Reminders', path: 'reminders', screen: RemindersScreen, who: STAFF },
  { name: 'Notifications', path: 'notifications', screen: NotificationsScreen, who: STAFF },
  { name: 'Thread', path: 'threads/:id', screen: ThreadScreen, who: STAFF },
  {
    name: 'Triggers',
    path: 'triggers',
    screen: TriggersScreen,
    who: STAFF,
    link: {
      group: 'Care',
      title: 'Triggers tonight',
      about: 'Who injects when, and who has confirmed',
    },
  },
  {
    name: 'Protocols',
    path: 'protocols',
    screen: ProtocolsScreen,
    who: STAFF,
    link: { group: 'Care', title: 'Protocols', about: 'The plans that cycles start from' },
  },
  { name: 'Protocol', path: 'protocols/:id', screen: ProtocolScreen, who: STAFF },
  {
    name: 'Questionnaires',
    path: 'questionnaires',
    screen: QuestionnairesScreen,
    who: STAFF,
    link: { group: 'Care', title: 'Questionnaires', about: 'What patients are asked' },
  },
  {
    name: 'NewQuestionnaire',
    path: 'questionnaires/new',
    screen: NewQuestionnaireScreen,
    who: STAFF,
  },
  { name: 'Questionnaire', path: 'questionnaires/:id', screen: BuilderScreen, who: STAFF },
  {
    name: 'Library',
    path: 'library',
    screen: LibraryScreen,
    who: STAFF,
    link: { group: 'Care', title: 'Library', about: 'What patients read under Resources' },
  },
  { name: 'NewArticle', path: 'library/new', screen: NewArticleScreen, who: ['manager'] },
  { name: 'Article', path: 'library/:id', screen: ArticleScreen, who: STAFF },
  {
    name: 'ClinicSettings',
    path: 'settings',
    screen: SettingsScreen,
    who: ['manager'],
    link: {
      group: 'Settings',
      title: 'Clinic settings',
      about: 'Urgent number, hours and default reminders',
    },
  },
  {
    name: 'OnCall',
    path: 'on-call',
    screen: OnCallScreen,
    who: STAFF,
    link: { group: 'People', title: 'On call', about: 'Who is paged, and in what order' },
  },
  {
    name: 'Invite',
    path: 'invites',
    screen: InviteScreen,
    who: ['manager'],
    link: { group: 'People', title: 'Invite', about: 'Bring in a patient or a colleague' },
  },
  { name: 'Security', path: 'security', screen: StaffSecurityScreen, who: STAFF },
  {
    name: 'Staff',
    path: 'staff',
    screen: StaffScreen,
    who: ['manager'],
    link: { group: 'People', title: 'Staff', about: 'Roles, reset codes and leavers' },
  },
  {
    name: 'Audit',
    path: 'audit',
    screen: AuditScreen,
    who: ['manager'],
    link: { group: 'Records', title: 'Audit trail', about: 'Who viewed or changed what' },
  },
  {
    name: 'DataRequests',
    path: 'data-requests',
    screen: DataRequestsScreen,
    who: ['manager'],
    link: { group: 'Records', title: 'Data requests', about: 'Withdrawn consent and deletion' },
  },
  {
    name: 'SignInPolicy',
    path: 'sign-in-rules',
    screen: SignInPolicyScreen,
    who: ['manager'],
    link: {
      group: 'Settings',
      title: 'Sign-in rules',
      about: 'Authenticator apps and the idle lock',
    },
  },
  {
    name: 'ImportPatients',
    path: 'import/patients',
    screen: PatientImportScreen,
    who: ['manager'],
    link: { group: 'People', title: 'Import patients', about: 'From a CSV or xlsx file' },
  },
  {
    name: 'ImportResults',
    path: 'import/results',
    screen: ResultImportScreen,
    who: STAFF,
    link: { group: 'Records', title: 'Import lab results', about: 'From the laboratory’s file' },
  },
  {
    name: 'Report',
    path: 'report',
    screen: ReportScreen,
    who: ['manager'],
    link: { group: 'Records', title: 'Report', about: 'Adherence and response times, by month' },
  },
  {
    name: 'ApiKeys',
    path: 'api-keys',
    screen: ApiKeysScreen,
    who: ['manager'],
    link: { group: 'Settings', title: 'API keys', about: 'Connect your records system' },
  },
];

export function pagesFor(role: Role): Page[] {
  return PAGES.filter(({ who }) => who.includes(role));
}
