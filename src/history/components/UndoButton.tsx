import { ConfirmButton } from '@/components/ConfirmButton';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useUndoBatch } from '../hooks/useUndoBatch';
import type { Batch } from '../types';

interface Props {
  batch: Batch;
}

export function UndoButton({ batch }: Props) {
  const { startUndo, error, expiredName } = useUndoBatch(batch);
  const { name } = batch.sourceDirectory;
  const effect =
    batch.mode === 'move'
      ? `go back to ${name} under their old names`
      : `in ${name} get their old names back`;

  return (
    <>
      <ErrorNotice
        error={error}
        directoryName={expiredName}
        onPickDirectory={startUndo}
      />
      <ConfirmButton
        label="Undo this batch"
        variant="secondary"
        confirmation={{
          title: 'Restore the old names?',
          message: `The files ${effect}. No file is replaced.`,
          confirmLabel: 'Undo',
        }}
        onConfirm={startUndo}
      />
    </>
  );
}
