import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/ui';
import { useReturnToPlace } from '../hooks/places/useReturnToPlace';
import { useReturnToWorkout } from '../hooks/player/useReturnToWorkout';
import { useReminderTaps } from '../hooks/reminders/useReminderTaps';
import type { TabRoutes } from '../routes';
import { Home } from '../screens/Home/Home';
import { Progress } from '../screens/Logbook/Progress';
import { MapScreen } from '../screens/Map/MapScreen';
import { Plan } from '../screens/Plan/Plan';
import { colors, space } from '../theme';
import { withCrashBoundary } from './stack';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;
/** The bar's height is fixed, so its labels grow less than other text. */
const LARGEST_LABEL_SCALE = 1.2;

export function TabNavigator(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useReminderTaps();
  useReturnToPlace();
  useReturnToWorkout();

  return (
    <Tab.Navigator
      screenLayout={withCrashBoundary}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.navy,
        tabBarInactiveTintColor: colors.meta,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: space.xs,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tab.Screen name="Home" component={Home} options={tab('Home', House)} />
      <Tab.Screen
        name="Plan"
        component={Plan}
        options={tab('Plan', CalendarDays)}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={tab('Map', MapIcon)}
      />
      <Tab.Screen
        name="Progress"
        component={Progress}
        options={tab('Progress', Chart)}
      />
    </Tab.Navigator>
  );
}

function tab(label: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${label} tab`,
    tabBarIcon: ({ color }) => <Icon size={23} color={color} />,
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'label' : 'caption'}
        color={focused ? 'navy' : 'meta'}
        maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
      >
        {label}
      </Text>
    ),
  };
}
