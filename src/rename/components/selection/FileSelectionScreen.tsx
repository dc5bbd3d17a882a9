import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useDirectoryScan } from '@/rename/hooks/useDirectoryScan';
import { countSelected, useRenameFlow } from '@/rename/hooks/useRenameFlow';
import { FileListSection } from './FileListSection';

export function FileSelectionScreen({
  navigation,
}: ScreenProps<'FileSelection'>) {
  const directoryName = useRenameFlow((flow) => flow.directory?.name);
  const fileCount = useDirectoryScan().data?.mediaFiles.length ?? 0;
  const selectedCount = useRenameFlow((flow) =>
    countSelected(flow.selection, fileCount),
  );

  return (
    <Screen
      title="Select files"
      subtitle={`Step 1 of 3 · ${directoryName}`}
      onBack={navigation.goBack}
      footerNote={
        selectedCount === 0 ? 'Select at least one file to continue.' : null
      }
      footer={
        fileCount > 0 && (
          <Button
            label="Next"
            isDisabled={selectedCount === 0}
            onPress={() => navigation.navigate('RenameOptions')}
          />
        )
      }
    >
      <FileListSection selectedCount={selectedCount} />
    </Screen>
  );
}
