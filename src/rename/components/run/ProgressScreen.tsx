import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CenteredColumn } from '@/components/CenteredColumn';
import { Hint } from '@/components/Hint';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { formatCount, formatNumber } from '@/lib/format';
import type { ScreenProps } from '@/navigation/routes';
import {
  cancelOperation,
  isOperationActive,
  useOperationProgress,
} from '@/rename/hooks/useBatchOperation';
import { useWakeLock } from '@/rename/hooks/useWakeLock';

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>) {
  useWakeLock();
  const progress = useOperationProgress();
  const [isCancelling, setIsCancelling] = useState(false);
  const completedCount = progress?.completedCount ?? 0;
  const totalCount = progress?.totalCount ?? route.params.totalCount;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (isOperationActive()) event.preventDefault();
      }),
    [navigation],
  );

  function handleCancel() {
    setIsCancelling(true);
    cancelOperation();
  }

  // Cancel is not in the footer, where the second tap of a double tap on Run lands.
  return (
    <Screen
      title={route.params.activity}
      subtitle="Keep Daymark open until it finishes"
    >
      <CenteredColumn>
        <View className="items-center">
          <AppText variant="count">{formatNumber(completedCount)}</AppText>
          <AppText color="inkSoft">
            of {formatCount(totalCount, 'file')}
          </AppText>
        </View>
        <ProgressBar
          label="Progress"
          completedCount={completedCount}
          totalCount={totalCount}
        />
        <AppText
          variant="oldName"
          color="inkMuted"
          numberOfLines={1}
          className="text-center"
        >
          {progress?.currentName ?? 'Preparing…'}
        </AppText>
        <Hint aria-live="polite" className="mt-8 text-center">
          {isCancelling
            ? 'Finishing the files already started…'
            : 'If you cancel, finished files stay as they are.'}
        </Hint>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={isCancelling}
          onPress={handleCancel}
        />
      </CenteredColumn>
    </Screen>
  );
}
