import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { LinkLostPrompt } from '../components/account/LinkLostPrompt';
import { LinkAccountScreen } from '../screens/account/LinkAccountScreen';
import { SectionScreen } from '../screens/discover/SectionScreen';
import { ListFormScreen } from '../screens/lists/ListFormScreen';
import { ListScreen } from '../screens/lists/ListScreen';
import { ManageListsScreen } from '../screens/lists/ManageListsScreen';
import { BrowserScreen } from '../screens/movie/BrowserScreen';
import { MovieScreen } from '../screens/movie/MovieScreen';
import { ReviewsScreen } from '../screens/movie/ReviewsScreen';
import { TrailerScreen } from '../screens/movie/TrailerScreen';
import { UpgradeScreen } from '../screens/pro/UpgradeScreen';
import { RatingsScreen } from '../screens/ratings/RatingsScreen';
import { ThisWeekScreen } from '../screens/reminders/ThisWeekScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShowtimesScreen } from '../screens/showtimes/ShowtimesScreen';
import { UnsentChangesScreen } from '../screens/sync/UnsentChangesScreen';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const { dark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Section" component={SectionScreen} />
        <Stack.Screen name="Movie" component={MovieScreen} />
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="Trailer" component={TrailerScreen} />
        <Stack.Screen name="Browser" component={BrowserScreen} />
        <Stack.Screen name="LinkAccount" component={LinkAccountScreen} />
        <Stack.Screen name="Ratings" component={RatingsScreen} />
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="ListForm" component={ListFormScreen} />
        <Stack.Screen name="ManageLists" component={ManageListsScreen} />
        <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
        <Stack.Screen name="ThisWeek" component={ThisWeekScreen} />
        <Stack.Screen name="Showtimes" component={ShowtimesScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <LinkLostPrompt />
    </NavigationContainer>
  );
}
