import { LANGUAGES } from '@ivf/domain/wording';
import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { getLocales } from 'expo-localization';
import { lazy, type ReactNode, Suspense } from 'react';
import { AcceptInviteScreen } from '../account/AcceptInviteScreen';
import { SetupScreen } from '../account/SetupScreen';
import { SignInScreen } from '../account/SignInScreen';
import { useUser } from '../data/session';
import { ClinicZoneContext } from '../ui/formats';
import { LanguageContext } from '../ui/language';
import { useColours } from '../ui/theme';
import { PatientMode } from './PatientMode';
import type { RootParams } from './routes';

// A patient's browser never loads the hub's screens.
const ClinicMode = lazy(async () => ({ default: (await import('./ClinicMode')).ClinicMode }));

type Paths = NonNullable<LinkingOptions<RootParams>['config']>['screens'];

const ENTRANCE_PATHS: Paths = { SignIn: 'sign-in', AcceptInvite: 'invite', Setup: 'setup' };
const PATIENT_PATHS: Paths = {
  Tabs: { screens: { Today: 'today', Timeline: 'timeline', Profile: 'profile' } },
  Dose: 'doses/:id',
  Event: 'events/:id',
};
const CLINIC_PATHS: Paths = {
  Tabs: {
    screens: {
      Dashboard: 'dashboard',
      Alerts: 'alerts',
      Patients: 'patients',
      Invite: 'invites',
      Profile: 'profile',
    },
  },
  Patient: 'patients/:id',
};

function Addressed({ paths, children }: { paths: Paths; children: ReactNode }): ReactNode {
  const { accent, ground, surface, ink, hairline, red } = useColours();
  const colors = {
    primary: accent,
    background: ground,
    card: surface,
    text: ink,
    border: hairline,
    notification: red,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      linking={{ prefixes: ['ivfcompanion://'], config: { screens: paths } }}
      documentTitle={{ formatter: () => 'IVF Companion' }}
    >
      {children}
    </NavigationContainer>
  );
}

const Stack = createNativeStackNavigator<RootParams>();

export function SignedOut(): ReactNode {
  return (
    <LanguageContext value={LANGUAGES.find((one) => one === getLocales()[0].languageCode) ?? 'en'}>
      <Addressed paths={ENTRANCE_PATHS}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
        </Stack.Navigator>
      </Addressed>
    </LanguageContext>
  );
}

export function SignedIn(): ReactNode {
  const { role, language, clinic } = useUser();
  return (
    <LanguageContext value={role === 'patient' ? language : 'en'}>
      <ClinicZoneContext value={clinic.timezone}>
        <Suspense>
          {role === 'patient' ? (
            <Addressed paths={PATIENT_PATHS}>
              <PatientMode />
            </Addressed>
          ) : (
            <Addressed paths={CLINIC_PATHS}>
              <ClinicMode />
            </Addressed>
          )}
        </Suspense>
      </ClinicZoneContext>
    </LanguageContext>
  );
}
