import { Notice } from '@/components/Notice';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { formatCount } from '@/lib/format';
import { useAppNavigation } from '@/navigation/routes';
import type { Preview } from '@/rename/domain/preview';
import { setFilesSelected, updateOptions } from '@/rename/hooks/useRenameFlow';
import { WARNING_LABELS } from '@/rename/labels';
import type { PlanWarning } from '@/rename/types';

const WARNINGS = Object.keys(WARNING_LABELS) as PlanWarning[];

interface Props {
  preview: Preview;
}

export function PreviewNotices({ preview }: Props) {
  const navigation = useAppNavigation();
  const { rows, warningCounts, options } = preview;

  function switchToCopy() {
    navigation.goBack();
    updateOptions({ mode: 'copy' });
  }

  if (!preview.canRenameInDestination) {
    return options.mode === 'overwrite' ? (
      <Notice
        tone="danger"
        message={ERROR_MESSAGES.rename_unsupported}
        action={{ label: 'Use Copy', onPress: switchToCopy }}
      />
    ) : (
      <Notice
        tone="danger"
        message="The target folder does not allow renaming. Go back and choose another."
      />
    );
  }

  const warnings = WARNINGS.filter((warning) => warningCounts[warning] > 0);
  if (warnings.length === 0) return null;

  const flaggedCount = warnings.reduce(
    (sum, warning) => sum + warningCounts[warning],
    0,
  );
  return (
    <Notice
      tone="caution"
      message={warnings
        .map((warning) => WARNING_LABELS[warning].explanation)
        .join(' ')}
      action={{
        label: `Leave out ${formatCount(flaggedCount, 'file')}`,
        onPress: () =>
          setFilesSelected(
            rows.filter((row) => row.warning).map((row) => row.file),
            false,
          ),
      }}
    />
  );
}
