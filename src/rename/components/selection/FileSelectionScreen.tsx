import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useDirectoryScan } from '@/rename/hooks/useDirectoryScan';
import { useRenameFlow } from '@/rename/hooks/useRenameFlow';
import { useSelectedFiles } from '@/rename/hooks/useSelectedFiles';
import { FileListSection } from './FileListSection';

export function FileSelectionScreen({
  navigation,
}: ScreenProps<'FileSelection'>) {
  const directoryName = useRenameFlow((flow) => flow.directory?.name);
  const hasFiles = Boolean(useDirectoryScan().data?.mediaFiles.length);
  const selectedCount = useSelectedFiles().length;

  return (
    <Screen
      title="Select files"
      subtitle={`Step 1 of 3 · ${directoryName}`}
      onBack={navigation.goBack}
      footerNote={
        selectedCount === 0 ? 'Select at least one file to continue.' : null
      }
      footer={
        hasFiles && (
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
