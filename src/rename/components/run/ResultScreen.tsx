import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { Hint } from '@/components/Hint';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { RecoveryNotice } from '@/history/components/RecoveryNotice';
import { UndoButton } from '@/history/components/UndoButton';
import { useBatchDetails } from '@/history/hooks/useBatchDetails';
import { canOfferUndo, describeBatch } from '@/history/batchDescriptions';
import type { BatchItem } from '@/history/types';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import type { ScreenProps } from '@/navigation/routes';
import { OutcomeSection } from './OutcomeSection';

function renderFailureRow({ status, originalName, newName, error }: BatchItem) {
  return (
    <View className="gap-1 p-4">
      <AppText variant="name">
        {status === 'done' ? newName : originalName}
      </AppText>
      <Hint color="danger">{error && ERROR_MESSAGES[error]}</Hint>
    </View>
  );
}

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { batchId, operation, stopError } = route.params;
  const detailsQuery = useBatchDetails(
    batchId,
    operation === 'run' ? 'failed' : 'notRestored',
  );
  const batch = detailsQuery.data?.batch;

  return (
    <Screen
      title="Result"
      subtitle={batch && describeBatch(batch)}
      footer={
        <>
          {batch && canOfferUndo(batch) && <UndoButton batch={batch} />}
          <Button label="Done" onPress={navigation.popToTop} />
        </>
      }
    >
      <QueryContent subject="the result" query={detailsQuery}>
        {(details) => (
          <CardList
            items={details.items}
            renderRow={renderFailureRow}
            onEndReached={detailsQuery.loadMore}
            header={
              <>
                <OutcomeSection
                  batch={details.batch}
                  operation={operation}
                  stopError={stopError}
                />
                <RecoveryNotice batch={details.batch} />
                {details.items.length > 0 && (
                  <AppText variant="heading" headingLevel={2}>
                    What went wrong
                  </AppText>
                )}
              </>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
