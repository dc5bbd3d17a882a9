import { cacheKeys } from '@/lib/cacheKeys';
import { useStoreMutation } from '@/lib/useStoreMutation';
import { useServices } from '@/services/useServices';

export function useUpdateSettings() {
  return useStoreMutation(
    cacheKeys.settings,
    useServices().settingsStore.updateSettings,
  );
}
