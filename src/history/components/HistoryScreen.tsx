import { Pressable } from 'react-native';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useBatches } from '../hooks/useBatches';
import type { Batch } from '../types';
import { BatchSummary } from './BatchSummary';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const batchesQuery = useBatches();

  function renderBatchRow(batch: Batch) {
    return (
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
        className="p-4 active:bg-band"
      >
        <BatchSummary batch={batch} />
      </Pressable>
    );
  }

  return (
    <Screen
      title="History"
      subtitle="Open a batch to see or undo it"
      onBack={navigation.goBack}
    >
      <QueryContent subject="history" query={batchesQuery}>
        {(batches) =>
          batches.length === 0 ? (
            <EmptyState
              icon="time-outline"
              title="No renames yet."
              message="Each batch that you run is listed here."
            />
          ) : (
            <CardList items={batches} renderRow={renderBatchRow} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
