import {
  DefaultTheme,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useColours } from '../ui/theme';
import type { RootParams } from './routes';

export type Paths = NonNullable<LinkingOptions<RootParams>['config']>['screens'];

interface Props {
  paths: Paths;
  /** Nobody is signed in: an address that is not among `paths` opens once somebody is. */
  entrance?: boolean;
  children: ReactNode;
}

let wanted: string | undefined;

const remembering: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  // Profile is where people sign out, which is no wish to come back to it.
  if (!state && path !== '/profile') wanted = path;
  return state;
};

/** Gives each screen of a navigator its address. */
export function Addressed({ paths, entrance, children }: Props): ReactNode {
  const config = { screens: paths };
  useEffect(() => {
    if (!entrance) wanted = undefined;
  }, [entrance]);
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
      linking={{
        prefixes: ['ivfcompanion://'],
        config,
        getStateFromPath: entrance ? remembering : getStateFromPath,
      }}
      initialState={wanted ? getStateFromPath(wanted, config) : undefined}
      documentTitle={{ formatter: () => 'IVF Companion' }}
    >
      {children}
    </NavigationContainer>
  );
}
