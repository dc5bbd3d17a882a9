import { cacheKeys } from '@/lib/cacheKeys';
import { useStoreMutation } from '@/lib/useStoreMutation';
import { useServices } from '@/services/useServices';
import { updateOptions } from './useRenameFlow';

export function usePickTarget() {
  const { directoryPicker } = useServices();
  return useStoreMutation(cacheKeys.targetAccess, async () => {
    const targetDirectory = await directoryPicker.pickDirectory('target');
    if (targetDirectory) updateOptions({ targetDirectory });
  });
}
