import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '@/design-system/usePalette';
import { BatchScreen } from '@/history/components/BatchScreen';
import { HistoryScreen } from '@/history/components/HistoryScreen';
import { HomeScreen } from '@/home/components/HomeScreen';
import { RenameOptionsScreen } from '@/rename/components/options/RenameOptionsScreen';
import { PreviewScreen } from '@/rename/components/preview/PreviewScreen';
import { ProgressScreen } from '@/rename/components/run/ProgressScreen';
import { ResultScreen } from '@/rename/components/run/ResultScreen';
import { FileSelectionScreen } from '@/rename/components/selection/FileSelectionScreen';
import { SettingsScreen } from '@/settings/components/SettingsScreen';
import type { AppRoutes } from './routes';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppStack() {
  const colors = { ...DefaultTheme.colors, background: usePalette().page };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="FileSelection" component={FileSelectionScreen} />
        <Stack.Screen name="RenameOptions" component={RenameOptionsScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen
          name="Progress"
          component={ProgressScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Batch" component={BatchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
