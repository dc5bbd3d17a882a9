import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '@/lib/cacheKeys';
import { useServices } from '@/services/useServices';

export function useSettings() {
  const { settingsStore } = useServices();
  return useQuery({
    queryKey: cacheKeys.settings,
    queryFn: settingsStore.loadSettings,
  });
}
