import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/design-system/usePalette';
import { formatNumber } from '@/lib/format';
import type { TaskProgress } from '@/lib/task';
import { AppText } from './AppText';
import { CenteredColumn } from './CenteredColumn';
import { Hint } from './Hint';
import { ProgressBar } from './ProgressBar';

interface Props {
  label: string;
  progress?: TaskProgress | null;
}

export function LoadingState({ label, progress }: Props) {
  const palette = usePalette();
  return (
    <CenteredColumn>
      <AppText variant="heading" className="text-center">
        {label}
      </AppText>
      {progress?.totalCount ? (
        <ProgressBar
          label={label}
          completedCount={progress.completedCount}
          totalCount={progress.totalCount}
        />
      ) : (
        <ActivityIndicator aria-label={label} color={palette.accent} />
      )}
      {progress && (
        <Hint className="text-center">
          {formatNumber(progress.completedCount)}{' '}
          {progress.totalCount
            ? `of ${formatNumber(progress.totalCount)}`
            : 'found'}
        </Hint>
      )}
    </CenteredColumn>
  );
}
