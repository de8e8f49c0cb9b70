import {
  type NavigationProp,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';

export type TabParams = Record<
  | 'Today'
  | 'Timeline'
  | 'Chat'
  | 'Resources'
  | 'Inbox'
  | 'Dashboard'
  | 'Worklist'
  | 'Patients'
  | 'Clinic'
  | 'Profile',
  undefined
>;

export type RootParams = {
  SignIn: undefined;
  AcceptInvite: { code?: string; server?: string } | undefined;
  Setup: { token?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Dose: { id: string };
  Event: { id: string };
  Patient: { id: string };
  Thread: { id: string };
  Reminders: undefined;
  Notifications: undefined;
  Invite: undefined;
  ClinicSettings: undefined;
  Questionnaires: undefined;
  Questionnaire: { id: string };
  NewQuestionnaire: undefined;
  Library: undefined;
  Article: { id: string };
  NewArticle: undefined;
  ResetPassword: { code?: string } | undefined;
  Security: undefined;
  YourData: undefined;
  Staff: undefined;
  SignInPolicy: undefined;
  DataRequests: undefined;
  Audit: { patientId?: string; actorId?: string } | undefined;
  OnCall: undefined;
  ImportPatients: undefined;
  ImportResults: undefined;
  Report: undefined;
  ApiKeys: undefined;
  Update: { id: string };
  Triggers: undefined;
  Protocols: undefined;
  Protocol: { id: string };
};

export function useGo(): NavigationProp<RootParams> {
  return useNavigation<NavigationProp<RootParams>>();
}

/** Back, or home when the screen was opened by its address. */
export function useBack(): () => void {
  const go = useGo();
  return () => (go.canGoBack() ? go.goBack() : go.reset({ routes: [{ name: 'Tabs' }] }));
}
