import { CardList } from '@/components/CardList';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import type { ScreenProps } from '@/navigation/routes';
import { canOfferUndo } from '../batchDescriptions';
import { useBatchDetails } from '../hooks/useBatchDetails';
import { BatchSummary } from './BatchSummary';
import { ItemRow } from './ItemRow';
import { RecoveryNotice } from './RecoveryNotice';
import { UndoButton } from './UndoButton';

export function BatchScreen({ navigation, route }: ScreenProps<'Batch'>) {
  const detailsQuery = useBatchDetails(route.params.batchId, 'all');
  const loadedBatch = detailsQuery.data?.batch;

  return (
    <Screen
      title="Batch"
      onBack={navigation.goBack}
      footer={
        loadedBatch &&
        canOfferUndo(loadedBatch) && <UndoButton batch={loadedBatch} />
      }
    >
      <QueryContent subject="this batch" query={detailsQuery}>
        {({ batch, items }) => (
          <CardList
            items={items}
            renderRow={(item) => (
              <ItemRow item={item} options={batch.options} />
            )}
            onEndReached={detailsQuery.loadMore}
            header={
              <>
                <BatchSummary batch={batch} />
                {batch.stopError && (
                  <Notice
                    tone="quiet"
                    message={`Why it stopped: ${ERROR_MESSAGES[batch.stopError]}`}
                  />
                )}
                {batch.mode === 'copy' && (
                  <Notice
                    tone="quiet"
                    message="The originals were not changed. Delete the copies yourself if you no longer want them."
                  />
                )}
                <RecoveryNotice batch={batch} />
              </>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
