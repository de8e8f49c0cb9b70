import { Appearance, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const light = {
  ground: '#F6F3EF',
  surface: '#FFFFFF',
  sunken: '#EDE8E2',
  hairline: '#DFD9D2',
  border: '#857E86',
  ink: '#221E26',
  muted: '#625B66',
  accent: '#463F8F',
  onAccent: '#FFFFFF',
  accentWash: '#E9E7F7',
  red: '#B3261E',
  redWash: '#FBE9E7',
  amber: '#7D5200',
  amberWash: '#FCF0D4',
  green: '#216645',
  greenWash: '#E2F1E8',
  scrim: '#221E2699',
};

export type Colour = keyof typeof light;
export type Tone = 'accent' | 'red' | 'amber' | 'green';

const dark: Record<Colour, string> = {
  ground: '#171519',
  surface: '#221F25',
  sunken: '#2C2930',
  hairline: '#39353E',
  border: '#8B8492',
  ink: '#F2EEF3',
  muted: '#B0A9B5',
  accent: '#B9B3F5',
  onAccent: '#1D1947',
  accentWash: '#2F2B52',
  red: '#FFB4AB',
  redWash: '#47201D',
  amber: '#F3C56B',
  amberWash: '#3D2F10',
  green: '#8FD5AE',
  greenWash: '#183528',
  scrim: '#000000B3',
};

export const space = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, surface: 14 } as const;
export const TARGET = 48;
export const COLUMN = 640;
export const FONT = { regular: 'Figtree', strong: 'Figtree-SemiBold' } as const;

type Scheme = 'light' | 'dark';
const schemeOf = (name: unknown): Scheme => (name === 'dark' ? 'dark' : 'light');

/** One value for the whole app. When each part asks the system, a switch can reach only some. */
export const useScheme = create<Scheme>(() => schemeOf(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState(schemeOf(colorScheme), true));

export function useColours(): Record<Colour, string> {
  return useScheme() === 'dark' ? dark : light;
}

/** Bottom tabs on a phone, a side rail on a tablet, list beside detail on a desktop. */
export function useWidth(): 'phone' | 'tablet' | 'desktop' {
  const { width } = useWindowDimensions();
  if (width < 800) return 'phone';
  return width < 1200 ? 'tablet' : 'desktop';
}
