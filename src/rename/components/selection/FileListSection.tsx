import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Hint } from '@/components/Hint';
import { LoadingState } from '@/components/LoadingState';
import { formatCount } from '@/lib/format';
import {
  useDirectoryScan,
  useScanProgress,
} from '@/rename/hooks/useDirectoryScan';
import { useOpenDirectory } from '@/rename/hooks/useOpenDirectory';
import type { MediaFile } from '@/rename/types';
import { FileRow } from './FileRow';
import { SelectAllRow } from './SelectAllRow';

interface Props {
  selectedCount: number;
}

function renderFileRow(file: MediaFile) {
  return <FileRow file={file} />;
}

export function FileListSection({ selectedCount }: Props) {
  const scanQuery = useDirectoryScan();
  const progress = useScanProgress();
  const openDirectory = useOpenDirectory();
  const pickDirectory = () => openDirectory.mutate({ selectsAll: true });

  if (openDirectory.error) {
    return (
      <ErrorState
        title="Could not open the folder"
        query={{ error: openDirectory.error, refetch: pickDirectory }}
      />
    );
  }
  if (scanQuery.error) {
    return (
      <ErrorState
        title="Could not read this folder"
        query={scanQuery}
        onPickDirectory={pickDirectory}
      />
    );
  }
  if (!scanQuery.data)
    return <LoadingState label="Reading the folder…" progress={progress} />;

  const { mediaFiles, otherFileCount } = scanQuery.data;
  const skippedText =
    otherFileCount > 0
      ? `${formatCount(otherFileCount, 'other file')} skipped`
      : null;
  if (mediaFiles.length === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title="No photos or videos in this folder."
        message="Daymark renames JPG, PNG, GIF, MP4, MOV, AVI and 3GP files. It does not look inside subfolders."
      >
        {skippedText && <Hint className="text-center">{skippedText}</Hint>}
        <Button
          label="Choose another folder"
          variant="secondary"
          onPress={pickDirectory}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <SelectAllRow
        selectedCount={selectedCount}
        totalCount={mediaFiles.length}
        skippedText={skippedText}
      />
      <CardList items={mediaFiles} renderRow={renderFileRow} />
    </>
  );
}
