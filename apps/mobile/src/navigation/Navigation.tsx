import { isStaff } from '@ivf/domain/people';
import { LANGUAGES } from '@ivf/domain/wording';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { getLocales } from 'expo-localization';
import { lazy, type ReactNode } from 'react';
import { AcceptInviteScreen } from '../account/AcceptInviteScreen';
import { NewVersion } from '../account/NewVersion';
import { ResetPasswordScreen } from '../account/security/ResetPasswordScreen';
import { SetupScreen } from '../account/SetupScreen';
import { SignInScreen } from '../account/SignInScreen';
import { UnlockGate } from '../account/UnlockGate';
import { useUser } from '../data/session';
import { ClinicZoneContext } from '../ui/formats';
import { LanguageContext } from '../ui/language';
import { Addressed, type Paths } from './Addressed';
import { Contained } from './Contained';
import { PatientMode } from './PatientMode';
import type { RootParams } from './routes';

// A patient's browser never loads the hub's screens.
const ClinicMode = lazy(async () => ({ default: (await import('./ClinicMode')).ClinicMode }));

const ENTRANCE_PATHS: Paths = {
  SignIn: 'sign-in',
  AcceptInvite: 'invite',
  Setup: 'setup',
  ResetPassword: 'reset',
};

const Stack = createNativeStackNavigator<RootParams>();

export function SignedOut(): ReactNode {
  return (
    <LanguageContext value={LANGUAGES.find((one) => one === getLocales()[0].languageCode) ?? 'en'}>
      <Addressed entrance paths={ENTRANCE_PATHS}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Navigator>
      </Addressed>
    </LanguageContext>
  );
}

export function SignedIn(): ReactNode {
  const { role, language, clinic } = useUser();
  return (
    <LanguageContext value={isStaff(role) ? 'en' : language}>
      <ClinicZoneContext value={clinic.timezone}>
        <UnlockGate>
          <NewVersion />
          <Contained>{isStaff(role) ? <ClinicMode /> : <PatientMode />}</Contained>
        </UnlockGate>
      </ClinicZoneContext>
    </LanguageContext>
  );
}
