import { useState } from 'react';
import type { Directory } from '@/files/types';
import { useServices } from '@/services/useServices';
import type { Batch } from '../types';

/** Renews access to the directories of `batch`, and names the one that has expired. */
export function useBatchAccess({ sourceDirectory, targetDirectory }: Batch) {
  const { fileStore, directoryPicker } = useServices();
  const [expiredDirectory, setExpiredDirectory] = useState<Directory | null>(
    null,
  );

  /** After a failed attempt, it first lets the user pick the directory again. */
  async function requestAccess() {
    if (expiredDirectory) await directoryPicker.pickDirectory('source');
    setExpiredDirectory(null);
    for (const directory of targetDirectory
      ? [sourceDirectory, targetDirectory]
      : [sourceDirectory]) {
      await fileStore.requestAccess(directory).catch((error: unknown) => {
        setExpiredDirectory(directory);
        throw error;
      });
    }
  }

  return { requestAccess, expiredName: expiredDirectory?.name };
}
