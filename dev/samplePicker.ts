import { create } from 'zustand';
import type { DirectoryHandles } from '@/files/browser/directoryHandles';
import type { DirectoryPicker } from '@/files/types';
import { openSampleRoll, openSampleTarget } from './sampleDirectories';

export type PickerChoice = 'sampleRoll' | 'sampleTarget' | 'system' | 'cancel';

/** `resolveChoice` is set while `SamplePickerSheet` is open. */
export const usePickerRequest = create<{
  resolveChoice: ((choice: PickerChoice) => void) | null;
}>(() => ({
  resolveChoice: null,
}));

export function createSamplePicker(
  handles: DirectoryHandles,
  systemPicker: DirectoryPicker,
): DirectoryPicker {
  return {
    isUnsupported: systemPicker.isUnsupported,
    async pickDirectory(role) {
      const choice = await new Promise<PickerChoice>((resolveChoice) =>
        usePickerRequest.setState({ resolveChoice }),
      );
      usePickerRequest.setState({ resolveChoice: null });

      if (choice === 'cancel') return null;
      if (choice === 'system') return systemPicker.pickDirectory(role);
      return handles.saveHandle(
        await (choice === 'sampleRoll' ? openSampleRoll() : openSampleTarget()),
      );
    },
  };
}
