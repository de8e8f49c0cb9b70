import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useColours } from '../ui/theme';
import type { RootParams } from './routes';

export type Paths = NonNullable<LinkingOptions<RootParams>['config']>['screens'];

/** Gives each screen of a navigator its address. */
export function Addressed({ paths, children }: { paths: Paths; children: ReactNode }): ReactNode {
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
