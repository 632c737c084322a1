import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { SPACE, TYPE, useColours } from '@/theme';

const TABS = [
  { name: 'index', title: 'Athletes', icon: Users },
  { name: 'history', title: 'History', icon: CalendarDays },
  { name: 'stopwatch', title: 'Stopwatch', icon: Timer },
  { name: 'settings', title: 'Settings', icon: Settings },
];
const BAR_HEIGHT = 66;

export function TabShell(): ReactElement {
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.accent,
        tabBarInactiveTintColor: colours.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPE.caption, fontSize: 12 },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: SPACE.xs,
          backgroundColor: colours.card,
          borderTopColor: colours.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} colour={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
