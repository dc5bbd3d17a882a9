import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StatusHeading } from '@/components/StatusHeading';
import type { Batch, BatchOperation } from '@/history/types';
import type { ErrorCode } from '@/lib/appError';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { formatNumber } from '@/lib/format';
import { summarizeResult } from '@/rename/resultSummary';

interface Props {
  batch: Batch;
  operation: BatchOperation;
  stopError: ErrorCode | null;
}

export function OutcomeSection({ batch, operation, stopError }: Props) {
  const { isComplete, title, message, counts } = summarizeResult(
    batch,
    operation,
  );
  return (
    <View className="gap-6 py-4">
      <StatusHeading
        variant="headline"
        icon={isComplete ? 'checkmark' : 'alert'}
        tone={isComplete ? 'good' : 'caution'}
        title={title}
        message={stopError ? ERROR_MESSAGES[stopError] : message}
      />
      <View className="flex-row flex-wrap gap-2">
        {counts.map(({ label, count, color }) => (
          <Card
            key={label}
            accessible
            role="group"
            aria-label={`${formatNumber(count)} ${label.toLowerCase()}`}
            className="min-w-[30%] grow items-center px-2 py-3"
          >
            <AppText variant="headline" color={count > 0 ? color : 'inkMuted'}>
              {formatNumber(count)}
            </AppText>
            <AppText
              variant="badge"
              color="inkSoft"
              className="uppercase tracking-[1px]"
            >
              {label}
            </AppText>
          </Card>
        ))}
      </View>
    </View>
  );
}
