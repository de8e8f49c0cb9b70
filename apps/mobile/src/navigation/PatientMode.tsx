import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ProfileScreen } from '../account/ProfileScreen';
import { NotificationsScreen } from '../account/reminders/NotificationsScreen';
import { RemindersScreen } from '../account/reminders/RemindersScreen';
import { SecurityScreen } from '../account/security/SecurityScreen';
import { useThread } from '../chat/useThread';
import { chatWording } from '../chat/wording';
import { useArticles } from '../data/articles';
import { useUser } from '../data/session';
import { ChatScreen } from '../patient/ChatScreen';
import { DoseScreen } from '../patient/DoseScreen';
import { EventScreen } from '../patient/EventScreen';
import { YourDataScreen } from '../patient/privacy/YourDataScreen';
import { QuestionnairesScreen } from '../patient/questionnaires/lists';
import { QuestionnaireScreen } from '../patient/questionnaires/QuestionnaireScreen';
import { ArticleScreen } from '../patient/resources/ArticleScreen';
import { ResourcesScreen } from '../patient/resources/ResourcesScreen';
import { resourceWording } from '../patient/resources/wording';
import { ReminderButtons } from '../patient/ReminderButtons';
import { TimelineScreen } from '../patient/TimelineScreen';
import { TodayScreen } from '../patient/TodayScreen';
import { patientWording } from '../patient/wording';
import { useWording } from '../ui/language';
import { Addressed, type Paths } from './Addressed';
import type { RootParams } from './routes';
import { Tabs } from './Tabs';

function PatientTabs(): ReactNode {
  const [words, { chat }] = [useWording(patientWording), useWording(chatWording)];
  const { unread } = useThread(useUser().id);
  const { resources } = useWording(resourceWording);
  // Fetched from the start, so that the library is on her device before she is offline.
  useArticles();
  return (
    <>
      <ReminderButtons />
      <Tabs
        badges={{ Chat: unread }}
        tabs={[
          { name: 'Today', title: words.today, icon: 'today', screen: TodayScreen },
          { name: 'Timeline', title: words.timeline, icon: 'timeline', screen: TimelineScreen },
          { name: 'Chat', title: chat, icon: 'chat', screen: ChatScreen },
          { name: 'Resources', title: resources, icon: 'resources', screen: ResourcesScreen },
          { name: 'Profile', title: words.profile, icon: 'account', screen: ProfileScreen },
        ]}
      />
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
};

const Stack = createNativeStackNavigator<RootParams>();

export function PatientMode(): ReactNode {
  return (
    <Addressed paths={PATHS}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={PatientTabs} />
        <Stack.Screen name="Dose" component={DoseScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Questionnaires" component={QuestionnairesScreen} />
        <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Security" component={SecurityScreen} />
        <Stack.Screen name="YourData" component={YourDataScreen} />
      </Stack.Navigator>
    </Addressed>
  );
}
