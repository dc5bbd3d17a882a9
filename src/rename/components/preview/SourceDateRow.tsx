import { clsx } from 'clsx';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Hint } from '@/components/Hint';
import { StatusBadge } from '@/components/StatusBadge';
import { formatWallClock } from '@/dates/wallClock';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSourceDate } from '@/rename/hooks/useSourceDate';
import { SOURCE_LABELS } from '@/rename/labels';
import { describeZoneConversion } from '@/rename/rowDescriptions';
import type { DateSource, PlanRow } from '@/rename/types';

interface Props {
  row: PlanRow;
  source: DateSource;
  isEnabled: boolean;
  hasDivider: boolean;
}

export function SourceDateRow({ row, source, isEnabled, hasDivider }: Props) {
  const { data: date, isPending, error } = useSourceDate(row.file, source);
  const absenceText = error ? getErrorMessage(error) : 'No date';

  return (
    <View
      className={clsx(
        'gap-0.5 px-4 py-2',
        hasDivider && 'border-t border-rule',
      )}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <AppText variant="label" color="inkSoft">
          {SOURCE_LABELS[source].label}
        </AppText>
        {row.sourceDate?.source === source && (
          <StatusBadge label="Used" tone="good" />
        )}
        {!isEnabled && <StatusBadge label="Switched off" tone="quiet" />}
      </View>
      {date ? (
        <AppText variant="name">{formatWallClock(date.wallClock)}</AppText>
      ) : (
        <Hint>{isPending ? 'Reading…' : absenceText}</Hint>
      )}
      {date?.precision === 'day' && <Hint>The name gives only the day.</Hint>}
      {date?.zoneConversion && (
        <Hint>{describeZoneConversion(date.zoneConversion)}</Hint>
      )}
    </View>
  );
}
