import { cacheKeys } from '@/lib/cacheKeys';
import { useStoreMutation } from '@/lib/useStoreMutation';
import { useServices } from '@/services/useServices';

export function useDeletePreset() {
  return useStoreMutation(
    cacheKeys.presets,
    useServices().presetStore.deletePreset,
  );
}
