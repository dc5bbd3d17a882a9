import { useEffect } from 'react';
import { useBatches } from '@/history/hooks/useBatches';
import { cacheKeys } from '@/lib/cacheKeys';
import { useStoreMutation } from '@/lib/useStoreMutation';
import { useServices } from '@/services/useServices';

/** Recovers crashed batches on mount, and returns the newest unreviewed one. */
export function useInterruptedBatch() {
  const { batchEngine, historyStore } = useServices();
  const { mutate: startRecovery, isPending } = useStoreMutation(
    cacheKeys.history,
    batchEngine.recoverAllBatches,
  );
  const { mutate: markReviewed } = useStoreMutation(
    cacheKeys.batchList,
    historyStore.markReviewed,
  );
  useEffect(() => startRecovery(), [startRecovery]);

  const batch = useBatches().data?.find(({ needsReview }) => needsReview);
  return { batch, isRecovering: isPending, markReviewed };
}
