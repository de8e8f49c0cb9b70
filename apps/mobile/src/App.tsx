import regular from '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf';
import strong from '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useForeground } from './data/live';
import { Connected, resumeSession, useSession } from './data/session';
import { SignedIn, SignedOut } from './navigation/Navigation';
import { FONT } from './ui/theme';

export function App(): ReactNode {
  const [loaded, failed] = useFonts({ [FONT.regular]: regular, [FONT.strong]: strong });
  const { connection } = useSession();
  const foreground = useForeground();
  useEffect(() => void resumeSession(), [foreground]);
  if (connection === undefined || !(loaded || failed)) return null;
  return (
    <SafeAreaProvider>
      <StatusBar />
      {connection ? (
        <Connected connection={connection}>
          <SignedIn />
        </Connected>
      ) : (
        <SignedOut />
      )}
    </SafeAreaProvider>
  );
}
