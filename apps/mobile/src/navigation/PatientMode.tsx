import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ProfileScreen } from '../account/ProfileScreen';
import { NotificationsScreen } from '../account/reminders/NotificationsScreen';
import { RemindersScreen } from '../account/reminders/RemindersScreen';
import { SecurityScreen } from '../account/security/SecurityScreen';
import { useThread } from '../chat/useThread';
import { chatWording } from '../chat/wording';
import { ArticleScreen } from '../patient/resources/ArticleScreen';
import { QuestionnairesScreen } from '../patient/questionnaires/lists';
import { useArticles } from '../data/articles';
import { useUser } from '../data/session';
import { ChatScreen } from '../patient/ChatScreen';
import { DoseScreen } from '../patient/DoseScreen';
import { EventScreen } from '../patient/EventScreen';
import { PartnersScreen } from '../patient/partners/PartnersScreen';
import { YourDataScreen } from '../patient/privacy/YourDataScreen';
import { QuestionnaireScreen } from '../patient/questionnaires/QuestionnaireScreen';
import { ReminderButtons } from '../patient/ReminderButtons';
import { ResourcesScreen } from '../patient/resources/ResourcesScreen';
import { resourceWording } from '../patient/resources/wording';
import { ResultsScreen } from '../patient/results/ResultsScreen';
import { SuppliesScreen } from '../patient/supplies/SuppliesScreen';
import { TimelineScreen } from '../patient/TimelineScreen';
import { TodayScreen } from '../patient/TodayScreen';
import { patientWording } from '../patient/wording';
import { useWording } from '../ui/language';
import { Addressed, type Paths } from './Addressed';
import type { RootParams } from './routes';
import { type Tab, Tabs } from './Tabs';

function useTabs(): Tab[] {
  const words = useWording(patientWording);
  const { chat } = useWording(chatWording);
  const { resources } = useWording(resourceWording);
  // Fetched from the start, so that the library is on her device before she is offline.
  useArticles();
  return [
    { name: 'Today', title: words.today, icon: 'today', screen: TodayScreen },
    { name: 'Timeline', title: words.timeline, icon: 'timeline', screen: TimelineScreen },
    { name: 'Chat', title: chat, icon: 'chat', screen: ChatScreen },
    { name: 'Resources', title: resources, icon: 'resources', screen: ResourcesScreen },
    { name: 'Profile', title: words.profile, icon: 'account', screen: ProfileScreen },
  ];
}

function PatientTabs(): ReactNode {
  const { unread } = useThread(useUser().id);
  return <Tabs badges={{ Chat: unread }} tabs={useTabs()} />;
}

function PartnerTabs(): ReactNode {
  return <Tabs badges={{}} tabs={useTabs().filter(({ name }) => name !== 'Chat')} />;
}

function Home(): ReactNode {
  return (
    <>
      <ReminderButtons />
      {useUser().role === 'patient' ? <PatientTabs /> : <PartnerTabs />}
    </>
  );
}

const PATHS: Paths = {
  Tabs: {
    screens: {
      Today: 'today',
      Timeline: 'timeline',
      Chat: 'chat',
      Resources: 'resources',
      Profile: 'profile',
    },
  },
  Reminders: 'reminders',
  Notifications: 'notifications',
  Security: 'security',
  YourData: 'your-data',
  Dose: 'doses/:id',
  Event: 'events/:id',
  Questionnaires: 'questionnaires',
  Questionnaire: 'questionnaires/:id',
  Article: 'articles/:id',
  Results: 'results',
  Supplies: 'supplies',
  Partners: 'partners',
};

const Stack = createNativeStackNavigator<RootParams>();

/** For a patient, and with fewer screens for her partner. */
export function PatientMode(): ReactNode {
  const { role } = useUser();
  return (
    <Addressed paths={PATHS}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Home} />
        <Stack.Screen name="Dose" component={DoseScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Security" component={SecurityScreen} />
        {role === 'patient' && (
          <>
            <Stack.Screen name="Questionnaires" component={QuestionnairesScreen} />
            <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
            <Stack.Screen name="Supplies" component={SuppliesScreen} />
            <Stack.Screen name="Partners" component={PartnersScreen} />
            <Stack.Screen name="YourData" component={YourDataScreen} />
          </>
        )}
      </Stack.Navigator>
    </Addressed>
  );
}
