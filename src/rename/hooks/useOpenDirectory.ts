import { useMutation } from '@tanstack/react-query';
import type { Directory } from '@/files/types';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/useServices';
import { useUpdateSettings } from '@/settings/hooks/useUpdateSettings';
import { startFlow } from './useRenameFlow';

interface OpenRequest {
  /** Without one, the picker is shown. */
  directory?: Directory | null;
  selectsAll: boolean;
}

/** Starts the rename flow on a directory and shows File Selection. */
export function useOpenDirectory() {
  const { fileStore, directoryPicker } = useServices();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();

  return useMutation({
    async mutationFn(request: OpenRequest) {
      if (request.directory) await fileStore.requestAccess(request.directory);
      const directory =
        request.directory ?? (await directoryPicker.pickDirectory('source'));
      if (!directory) return;

      const settings = await updateSettings.mutateAsync({
        lastDirectory: directory,
      });
      startFlow(directory, request.selectsAll, settings);
      navigation.navigate('FileSelection', undefined, { pop: true });
    },
  });
}
