import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BatchOperation } from '@/history/types';
import type { BatchOutcome } from '@/rename/domain/batch/types';

export type AppRoutes = {
  Home: undefined;
  FileSelection: undefined;
  RenameOptions: undefined;
  Preview: undefined;
  Progress: { activity: string; totalCount: number };
  Result: BatchOutcome & { operation: BatchOperation };
  History: undefined;
  Batch: { batchId: string };
  Settings: undefined;
};

export type ScreenProps<Route extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Route
>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<AppRoutes>
>;
