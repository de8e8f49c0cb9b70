import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { ProfileScreen } from '../account/ProfileScreen';
import { useUnclaimed, WorklistScreen } from '../clinic/alerts/WorklistScreen';
import { DashboardScreen } from '../clinic/dashboard/DashboardScreen';
import { InboxScreen, useWaitingThreads } from '../clinic/inbox/InboxScreen';
import { PatientDetail } from '../clinic/patient-detail/PatientDetail';
import { PatientsScreen } from '../clinic/patients/PatientsScreen';
import { Guarded } from '../clinic/security/Guarded';
import { useQueued } from '../data/plan';
import { useUser } from '../data/session';
import { isUnsent } from '../data/writes';
import { useUnsaved } from '../device/unsaved';
import { Addressed } from './Addressed';
import { pagesFor } from './clinic-pages';
import { ClinicMenu } from './ClinicMenu';
import { type RootParams, useBack } from './routes';
import { type Tab, Tabs } from './Tabs';
import { useTaps } from './useTaps';

/** A tab's address is its name in lower case. */
const TABS: Tab[] = [
  { name: 'Dashboard', icon: 'dashboard', screen: DashboardScreen },
  { name: 'Worklist', icon: 'alerts', screen: WorklistScreen },
  { name: 'Patients', icon: 'patients', screen: PatientsScreen },
  { name: 'Inbox', icon: 'chat', screen: InboxScreen },
  { name: 'Clinic', icon: 'clinic', screen: ClinicMenu },
  { name: 'Profile', icon: 'account', screen: ProfileScreen },
];

function ClinicTabs(): ReactNode {
  useTaps(true);
  // For staff the outbox is in memory, and would go with the page.
  useUnsaved(useQueued().some(isUnsent));
  return <Tabs tabs={TABS} badges={{ Worklist: useUnclaimed(), Inbox: useWaitingThreads() }} />;
}

function PatientScreen({ route }: { route: { params: RootParams['Patient'] } }): ReactNode {
  return <PatientDetail patientId={route.params.id} onBack={useBack()} />;
}

const Stack = createNativeStackNavigator<RootParams>();

export function ClinicMode(): ReactNode {
  const pages = pagesFor(useUser().role);
  const paths = {
    Tabs: { screens: Object.fromEntries(TABS.map(({ name }) => [name, name.toLowerCase()])) },
    Patient: 'patients/:id',
    ...Object.fromEntries(pages.map(({ name, path }) => [name, path])),
  };
  return (
    <Guarded>
      <Addressed paths={paths}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={ClinicTabs} />
          <Stack.Screen name="Patient" component={PatientScreen} />
          {pages.map(({ name, screen }) => (
            <Stack.Screen key={name} name={name} component={screen as ComponentType} />
          ))}
        </Stack.Navigator>
      </Addressed>
    </Guarded>
  );
}
