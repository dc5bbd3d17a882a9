import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { useRecoverBatch } from '../hooks/useRecoverBatch';
import type { Batch } from '../types';

interface Props {
  batch: Batch;
}

export function RecoveryNotice({ batch }: Props) {
  const { startRecovery, error, isPending, expiredName } =
    useRecoverBatch(batch);

  if (!batch.pendingOperation) return null;
  if (isPending) return <Notice tone="note" message="Checking the folder…" />;
  if (expiredName)
    return (
      <ErrorNotice
        error={error}
        directoryName={expiredName}
        onPickDirectory={startRecovery}
      />
    );
  return (
    <>
      <Notice
        tone="caution"
        message="This batch was interrupted, so these counts may be behind. Check the folder to see what really happened."
        action={{ label: 'Check folder', onPress: startRecovery }}
      />
      <ErrorNotice error={error} onPickDirectory={startRecovery} />
    </>
  );
}
