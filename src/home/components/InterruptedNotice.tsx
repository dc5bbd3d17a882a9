import { Notice } from '@/components/Notice';
import { useAppNavigation } from '@/navigation/routes';
import { useInterruptedBatch } from '../hooks/useInterruptedBatch';

export function InterruptedNotice() {
  const navigation = useAppNavigation();
  const { batch, isRecovering, markReviewed } = useInterruptedBatch();
  if (!batch) return null;

  const message = `A batch in ${batch.sourceDirectory.name} was interrupted.`;
  if (isRecovering)
    return (
      <Notice tone="caution" message={`${message} Checking the folder…`} />
    );

  function reviewBatch(batchId: string) {
    markReviewed(batchId);
    navigation.navigate('Batch', { batchId });
  }

  return (
    <Notice
      tone="caution"
      message={message}
      action={{ label: 'Review', onPress: () => reviewBatch(batch.id) }}
    />
  );
}
