import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Hint } from '@/components/Hint';
import { countRunnableRows } from '@/rename/domain/planRules';
import type { Preview } from '@/rename/domain/preview';
import { useRunBatch } from '@/rename/hooks/useRunBatch';

interface Props {
  preview: Preview;
  isStale: boolean;
  onPickDirectory: () => void;
}

function getBlockingReason(preview: Preview): string | null {
  if (!preview.canRenameInDestination)
    return `Files cannot be renamed in ${preview.destinationDirectory.name}.`;
  return countRunnableRows(preview) === 0
    ? 'There is nothing to rename.'
    : null;
}

function describeConsequence({
  options,
  destinationDirectory: { name },
}: Preview): string {
  const consequences = {
    overwrite: `Renames in place in ${name}. You can undo it.`,
    copy: `Makes renamed copies in ${name}. The originals stay.`,
    move: `Moves the files to ${name}. You can undo it.`,
  };
  return consequences[options.mode];
}

export function RunFooter({ preview, isStale, onPickDirectory }: Props) {
  const { requestRun, error, prompt, closePrompt } = useRunBatch(preview);
  const blockingReason = getBlockingReason(preview);

  return (
    <>
      {error ? (
        <ErrorNotice error={error} onPickDirectory={onPickDirectory} />
      ) : (
        <Hint color="inkSoft" className="text-center">
          {blockingReason ?? describeConsequence(preview)}
        </Hint>
      )}
      <Button
        label="Run"
        isDisabled={blockingReason !== null || isStale}
        onPress={requestRun}
      />
      {prompt && <ConfirmSheet {...prompt} onClose={closePrompt} />}
    </>
  );
}
