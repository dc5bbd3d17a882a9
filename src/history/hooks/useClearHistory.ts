import { cacheKeys } from '@/lib/cacheKeys';
import { useStoreMutation } from '@/lib/useStoreMutation';
import { useServices } from '@/services/useServices';

export function useClearHistory() {
  return useStoreMutation(
    cacheKeys.history,
    useServices().historyStore.clearHistory,
  );
}
