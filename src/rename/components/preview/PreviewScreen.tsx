import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { usePreview, usePreviewProgress } from '@/rename/hooks/usePreview';
import { useRenewAccess } from '@/rename/hooks/useRenewAccess';
import { PreviewList } from './PreviewList';
import { RunFooter } from './RunFooter';

export function PreviewScreen({ navigation }: ScreenProps<'Preview'>) {
  const previewQuery = usePreview();
  const progress = usePreviewProgress();
  const pickDirectory = useRenewAccess();
  const { data: preview, isPending, isError, isPlaceholderData } = previewQuery;

  return (
    <Screen
      title="Preview"
      subtitle="Step 3 of 3 · nothing changed yet"
      onBack={navigation.goBack}
      footer={
        preview && (
          <RunFooter
            key={previewQuery.dataUpdatedAt}
            preview={preview}
            isStale={isPlaceholderData}
            onPickDirectory={pickDirectory}
          />
        )
      }
    >
      {isPending && <LoadingState label="Reading dates…" progress={progress} />}
      {isError && (
        <ErrorState
          title="Could not make the preview"
          query={previewQuery}
          onPickDirectory={pickDirectory}
        />
      )}
      {preview && <PreviewList preview={preview} />}
    </Screen>
  );
}
