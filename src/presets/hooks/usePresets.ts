import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '@/lib/cacheKeys';
import { useServices } from '@/services/useServices';

export function usePresets() {
  const { presetStore } = useServices();
  return useQuery({
    queryKey: cacheKeys.presets,
    queryFn: presetStore.listPresets,
  });
}
