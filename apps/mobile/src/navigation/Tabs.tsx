import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../ui/Icon';
import { FONT, space, TARGET, useColours, useWidth } from '../ui/theme';
import { Contained } from './Contained';
import type { TabParams } from './routes';

export interface Tab {
  name: keyof TabParams;
  title?: string;
  icon: IconName;
  screen: ComponentType;
}

const Bar = createBottomTabNavigator<TabParams>();

export function Tabs({
  tabs,
  badges,
}: {
  tabs: Tab[];
  badges: Partial<Record<Tab['name'], number | string>>;
}): ReactNode {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const phone = useWidth() === 'phone';
  return (
    <Bar.Navigator
      screenLayout={({ children }) => <Contained>{children}</Contained>}
      screenOptions={{
        headerShown: false,
        tabBarPosition: phone ? 'bottom' : 'left',
        tabBarVariant: phone ? 'uikit' : 'material',
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colours.muted,
        // As on iOS by default: at any larger size the words would be cut.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONT.strong, fontSize: 11, lineHeight: 16 },
        // Each takes the room that its word needs, so that six fit a small phone.
        tabBarItemStyle: phone && { flexGrow: 1, flexBasis: 'auto' },
        tabBarBadgeStyle: {
          // Clear of the icon, which it would otherwise half cover.
          transform: [{ translateX: space.s }, { translateY: -2 }],
          fontFamily: FONT.strong,
          backgroundColor: colours.accent,
          color: colours.onAccent,
        },
        tabBarStyle: phone && { height: TARGET + space.m + insets.bottom },
      }}
    >
      {tabs.map(({ name, title = name, icon, screen }) => (
        <Bar.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title,
            tabBarBadge: badges[name] || undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} colour={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Bar.Navigator>
  );
}
