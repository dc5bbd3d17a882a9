import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Hint } from '@/components/Hint';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { getNameKey } from '@/files/fileName';
import { useSampleRow } from '@/rename/hooks/useSampleRow';
import { useSelectedFiles } from '@/rename/hooks/useSelectedFiles';
import { Thumbnail } from '../Thumbnail';
import { RealTimeForm } from './RealTimeForm';

interface Props {
  onClose: () => void;
}

export function ClockCorrectionSheet({ onClose }: Props) {
  const files = useSelectedFiles();
  const [searchText, setSearchText] = useState('');
  const [index, setIndex] = useState(0);
  const matchingFiles = useMemo(() => {
    const searchKey = getNameKey(searchText.trim());
    return files.filter((file) => getNameKey(file.name).includes(searchKey));
  }, [files, searchText]);
  const row = useSampleRow(matchingFiles.at(index % matchingFiles.length));

  function handleSearch(text: string) {
    setSearchText(text);
    setIndex(0);
  }

  return (
    <Sheet title="Fix the camera’s clock" onClose={onClose}>
      <TextField
        label="Find a photo whose time you know"
        placeholder="File name"
        value={searchText}
        error={
          matchingFiles.length === 0
            ? 'No selected file has that in its name.'
            : null
        }
        onChangeText={handleSearch}
      />
      {row && (
        <>
          <View className="flex-row items-center">
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              onPress={() => setIndex(index - 1)}
            />
            <View className="flex-1">
              <Thumbnail file={row.file} isLarge />
            </View>
            <IconButton
              icon="chevron-forward"
              label="Following photo"
              onPress={() => setIndex(index + 1)}
            />
          </View>
          <AppText variant="oldName" className="text-center">
            {row.file.name}
          </AppText>
          {row.sourceDate ? (
            <RealTimeForm
              key={row.file.uri}
              recordedTime={row.sourceDate.wallClock}
              onDone={onClose}
            />
          ) : (
            <Hint className="text-center">
              This file has no date. Choose another one.
            </Hint>
          )}
        </>
      )}
    </Sheet>
  );
}
