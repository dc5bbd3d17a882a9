import { cacheKeys } from '@/lib/cacheKeys';
import { useStoreMutation } from '@/lib/useStoreMutation';
import { useServices } from '@/services/useServices';
import type { Batch } from '../types';
import { useBatchAccess } from './useBatchAccess';

export function useRecoverBatch(batch: Batch) {
  const { batchEngine } = useServices();
  const { requestAccess, expiredName } = useBatchAccess(batch);
  const { mutate, error, isPending } = useStoreMutation(
    cacheKeys.history,
    async () => {
      await requestAccess();
      await batchEngine.recoverBatch(batch.id);
    },
  );
  return { startRecovery: mutate, error, isPending, expiredName };
}
