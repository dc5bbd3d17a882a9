import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/**
 * Keeps the screen on while mounted. Unlike `useKeepAwake`, it also releases a lock
 * that is granted only after a short run has ended.
 */
export function useWakeLock(): void {
  const tag = useId();
  useEffect(() => {
    // The system can refuse, for example in power-saving mode; the run continues.
    const isActive = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () =>
      void isActive.then((wasGranted) =>
        wasGranted ? deactivateKeepAwake(tag) : undefined,
      );
  }, [tag]);
}
