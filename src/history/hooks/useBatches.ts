import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '@/lib/cacheKeys';
import { useServices } from '@/services/useServices';

export function useBatches() {
  const { historyStore } = useServices();
  return useQuery({
    queryKey: cacheKeys.batchList,
    queryFn: historyStore.listBatches,
  });
}
