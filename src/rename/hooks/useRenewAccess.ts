import { useServices } from '@/services/useServices';
import { useOpenDirectory } from './useOpenDirectory';
import { usePickTarget } from './usePickTarget';
import { useRenameFlow } from './useRenameFlow';

/** Returns a function that shows the picker for whichever directory has expired. */
export function useRenewAccess() {
  const { fileStore } = useServices();
  const sourceDirectory = useRenameFlow((flow) => flow.directory);
  const openDirectory = useOpenDirectory();
  const pickTarget = usePickTarget();

  return () =>
    sourceDirectory &&
    fileStore.requestAccess(sourceDirectory).then(
      () => pickTarget.mutate(),
      () => openDirectory.mutate({ selectsAll: true }),
    );
}
