import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabIcon } from '../components/ui/layout/TabIcon';
import { useOpenTappedReminder } from '../hooks/reminders/useOpenTappedReminder';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { type IconName, spacing } from '../theme';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 72;

function tabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isActive={focused} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();
  useOpenTappedReminder();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.onSurface,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...fonts.labelMedium, marginTop: spacing.xs },
        tabBarStyle: {
          height: BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.sm,
          borderTopWidth: 0,
          backgroundColor: colors.elevation.level2,
        },
      }}
    >
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={tabOptions(t('discover.title'), 'compass-outline')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={tabOptions(t('search.title'), 'magnify')}
      />
      <Tab.Screen
        name="Lists"
        component={ListsScreen}
        options={tabOptions(t('lists.title'), 'bookmark-multiple-outline')}
      />
    </Tab.Navigator>
  );
}
