/** Three tabs, with a stack of screens over them. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomTabBar } from '@/components/shared/bottom-tab-bar';
import { TABLET_MIN_SIDE, TRANSITION_DURATION_MS } from '@/constants/layout';
import { usePalette } from '@/contexts/appearance';
import type { StackParams, TabParams } from '@/types/navigation';

import { ScreenErrorBoundary } from './screen-error-boundary';
import { CalculatorScreen } from './screens/calculator';
import { CompareScreen } from './screens/compare';
import { ExportScreen } from './screens/export';
import { JobScreen } from './screens/job';
import { JobCalculatorScreen } from './screens/job-calculator';
import { JobEditorScreen } from './screens/job-editor';
import { JobsScreen } from './screens/jobs';
import { PhotoScreen } from './screens/photo';
import { PhotosScreen } from './screens/photos';
import { RoomEditorScreen } from './screens/room-editor';
import { SettingsScreen } from './screens/settings';
import { TrendsScreen } from './screens/trends';
import { VisitScreen } from './screens/visit';
import { ZoneEditorScreen } from './screens/zone-editor';

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function TabsScreen(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <BottomTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tabs.Screen name="Calculator" component={CalculatorScreen} />
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function Navigation(): ReactNode {
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: usePalette().canvas } };
  // A phone in landscape has no room between the header and the keyboard, so only tablets rotate.
  const { width, height } = Dimensions.get('screen');
  const orientation = Math.min(width, height) < TABLET_MIN_SIDE ? 'portrait_up' : 'default';
  const animation = useReducedMotion() ? 'none' : 'simple_push';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation,
          animation,
          animationDuration: TRANSITION_DURATION_MS,
        }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="JobCalculator" component={JobCalculatorScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Job" component={JobScreen} />
        <Stack.Screen name="JobEditor" component={JobEditorScreen} />
        <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
        <Stack.Screen name="RoomEditor" component={RoomEditorScreen} />
        {/* One screen per visit: two would each hold their own drafts of the same readings. */}
        <Stack.Screen name="Visit" component={VisitScreen} getId={({ params }) => params.visitId} />
        <Stack.Screen name="Photos" component={PhotosScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Trends" component={TrendsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
