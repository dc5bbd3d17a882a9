import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Hint } from '@/components/Hint';
import { StatusBadge } from '@/components/StatusBadge';
import { formatInstant } from '@/lib/format';
import {
  BATCH_STATUS_LABELS,
  describeBatch,
  describeCounts,
} from '../batchDescriptions';
import type { Batch } from '../types';

interface Props {
  batch: Batch;
}

export function BatchSummary({ batch }: Props) {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <AppText variant="heading">{formatInstant(batch.startedAt)}</AppText>
        <StatusBadge {...BATCH_STATUS_LABELS[batch.status]} />
      </View>
      <AppText>{describeBatch(batch)}</AppText>
      <Hint>{describeCounts(batch)}</Hint>
    </View>
  );
}
