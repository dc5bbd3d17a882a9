import { useState } from 'react';
import type { Confirmation } from '@/components/ConfirmSheet';
import type { LocationAccess } from '@/files/types';
import { useServices } from '@/services/useServices';
import { countRunnableRows, isInPlaceRename } from '../domain/planRules';
import type { Preview } from '../domain/preview';
import { MODE_LABELS } from '../labels';
import { useBatchOperation } from './useBatchOperation';

const PERMISSION_PROMPT: Confirmation = {
  title: 'Keep where they were taken',
  message:
    'Android erases the location from a copied photo or video unless you allow Daymark to read it. It stays on this device.',
  confirmLabel: 'Continue',
};

const LOSSY_COPY_PROMPT: Confirmation = {
  title: 'Copies will lose their location',
  message:
    'The copies will not say where they were taken. The originals stay as they are.',
  confirmLabel: 'Copy without location',
};

/** Runs `preview`, after any question about location access that it requires. */
export function useRunBatch(preview: Preview) {
  const { fileStore, batchEngine } = useServices();
  const { startOperation, error } = useBatchOperation('run');
  const [prompt, setPrompt] = useState<
    (Confirmation & { onConfirm: () => void }) | null
  >(null);
  const { mode } = preview.options;

  function startRun() {
    return startOperation(
      {
        activity: MODE_LABELS[mode].activity,
        totalCount: countRunnableRows(preview),
      },
      (control) => batchEngine.runBatch(preview, control),
    );
  }

  function handleLocationAccess(access: LocationAccess) {
    if (access === 'requestable') {
      setPrompt({
        ...PERMISSION_PROMPT,
        onConfirm: () =>
          fileStore.requestLocationAccess().then(handleLocationAccess),
      });
    } else if (access === 'unavailable' && mode === 'copy') {
      setPrompt({ ...LOSSY_COPY_PROMPT, onConfirm: startRun });
    } else {
      void startRun();
    }
  }

  async function requestRun() {
    const mayCopyBytes = !isInPlaceRename(
      preview.sourceDirectory,
      preview.options,
    );
    handleLocationAccess(
      mayCopyBytes ? await fileStore.getLocationAccess() : 'granted',
    );
  }

  return { requestRun, error, prompt, closePrompt: () => setPrompt(null) };
}
