import { useBatchOperation } from '@/rename/hooks/useBatchOperation';
import { useServices } from '@/services/useServices';
import type { Batch } from '../types';
import { useBatchAccess } from './useBatchAccess';

export function useUndoBatch(batch: Batch) {
  const { batchEngine } = useServices();
  const { requestAccess, expiredName } = useBatchAccess(batch);
  const { startOperation, error } = useBatchOperation('undo');

  function startUndo() {
    return startOperation(
      { activity: 'Undoing', totalCount: batch.countDone },
      async (control) => {
        await requestAccess();
        return batchEngine.undoBatch(batch.id, control);
      },
    );
  }

  return { startUndo, error, expiredName };
}
