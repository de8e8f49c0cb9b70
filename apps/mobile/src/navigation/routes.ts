import {
  type NavigationProp,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type { ClinicParams } from './clinic-routes';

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
  object | undefined
>;

export type RootParams = ClinicParams & {
  SignIn: undefined;
  AcceptInvite: { code?: string; server?: string } | undefined;
  Setup: { token?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Dose: { id: string };
  Event: { id: string };
  Reminders: undefined;
  Notifications: undefined;
  Questionnaires: undefined;
  Questionnaire: { id: string };
  Article: { id: string };
  ResetPassword: { code?: string } | undefined;
  Security: undefined;
  YourData: undefined;
  Results: undefined;
  Supplies: undefined;
  Partners: undefined;
};

export function useGo(): NavigationProp<RootParams> {
  return useNavigation<NavigationProp<RootParams>>();
}

/** Back, or home when the screen was opened by its address. */
export function useBack(): () => void {
  const go = useGo();
  return () => (go.canGoBack() ? go.goBack() : go.reset({ routes: [{ name: 'Tabs' }] }));
}
