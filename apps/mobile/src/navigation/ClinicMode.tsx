import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ProfileScreen } from '../account/ProfileScreen';
import { AlertsScreen } from '../clinic/alerts/AlertsScreen';
import { DashboardScreen } from '../clinic/dashboard/DashboardScreen';
import { PatientDetail } from '../clinic/patient-detail/PatientDetail';
import { InviteScreen } from '../clinic/patients/InviteScreen';
import { PatientsScreen } from '../clinic/patients/PatientsScreen';
import { useUser } from '../data/session';
import { type RootParams, useBack } from './routes';
import { type Tab, Tabs } from './Tabs';

const TABS: Tab[] = [
  { name: 'Dashboard', icon: 'dashboard', screen: DashboardScreen },
  { name: 'Alerts', icon: 'alerts', screen: AlertsScreen },
  { name: 'Patients', icon: 'patients', screen: PatientsScreen },
  { name: 'Invite', icon: 'invite', screen: InviteScreen },
  { name: 'Profile', icon: 'account', screen: ProfileScreen },
];

function ClinicTabs(): ReactNode {
  const { role } = useUser();
  return <Tabs tabs={TABS.filter(({ name }) => name !== 'Invite' || role === 'manager')} />;
}

function PatientScreen({ route }: { route: { params: RootParams['Patient'] } }): ReactNode {
  return <PatientDetail patientId={route.params.id} onBack={useBack()} />;
}

const Stack = createNativeStackNavigator<RootParams>();

export function ClinicMode(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={ClinicTabs} />
      <Stack.Screen name="Patient" component={PatientScreen} />
    </Stack.Navigator>
  );
}
