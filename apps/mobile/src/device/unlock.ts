import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as Screen from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface Unlock {
  /** Whether the device has a passcode, face or fingerprint to ask for. */
  available: () => Promise<boolean>;
  ask: (why: string) => Promise<boolean>;
  /** Blanks the app's picture in the app switcher. */
  hidePreview: (hidden: boolean) => Promise<void>;
}

export const unlock: Unlock = {
  available: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // Taking the passcode off the phone needed that passcode, and must not shut her out of her doses.
  ask: async (promptMessage) =>
    !(await unlock.available()) || (await authenticateAsync({ promptMessage })).success,
  hidePreview(hidden) {
    if (Platform.OS === 'ios')
      return hidden
        ? Screen.enableAppSwitcherProtectionAsync(1)
        : Screen.disableAppSwitcherProtectionAsync();
    return hidden ? Screen.preventScreenCaptureAsync() : Screen.allowScreenCaptureAsync();
  },
};
