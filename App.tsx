import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/lib/queryClient';
import { AppStack } from '@/navigation/AppStack';
import { ServicesProvider } from '@/services/ServicesProvider';
import type { AppServices } from '@/services/types';

interface Props {
  loadServices: () => Promise<AppServices>;
}

export function App({ loadServices }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <ServicesProvider loadServices={loadServices}>
            <AppStack />
          </ServicesProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
