import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Checkable } from '@/components/Checkable';
import { CheckboxMark } from '@/components/CheckboxMark';
import { Hint } from '@/components/Hint';
import { formatBytes, formatInstant } from '@/lib/format';
import {
  isSelected,
  setFilesSelected,
  useRenameFlow,
} from '@/rename/hooks/useRenameFlow';
import type { MediaFile } from '@/rename/types';
import { Thumbnail } from '../Thumbnail';

interface Props {
  file: MediaFile;
}

export function FileRow({ file }: Props) {
  const isChecked = useRenameFlow((flow) => isSelected(flow.selection, file));
  const modifiedText = file.modifiedAt
    ? formatInstant(file.modifiedAt)
    : 'No modified date';
  const description = `${formatBytes(file.size)} · ${modifiedText}`;

  return (
    <Checkable
      role="checkbox"
      label={file.name}
      description={description}
      isChecked={isChecked}
      onToggle={() => setFilesSelected([file], !isChecked)}
      className="flex-row items-center gap-3 px-3 py-2 active:bg-band"
    >
      <Thumbnail file={file} />
      <View className="flex-1">
        <AppText variant="oldName">{file.name}</AppText>
        <Hint>{description}</Hint>
      </View>
      <CheckboxMark isChecked={isChecked} />
    </Checkable>
  );
}
