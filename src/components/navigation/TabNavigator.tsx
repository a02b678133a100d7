import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaterialListScreen } from '../screens/materials/MaterialListScreen';
import { ProjectListScreen } from '../screens/projects/ProjectListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TYPOGRAPHY } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 58;

function createIconOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon size={24} color={color} /> };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: TYPOGRAPHY.display,
        headerTitleAllowFontScaling: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: TYPOGRAPHY.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Projects"
        component={ProjectListScreen}
        options={createIconOptions(ClipboardList)}
      />
      <Tab.Screen
        name="Materials"
        component={MaterialListScreen}
        options={createIconOptions(Grid3x3)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions(Settings)}
      />
    </Tab.Navigator>
  );
}
