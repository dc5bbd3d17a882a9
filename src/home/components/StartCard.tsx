import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import { Icon } from '@/components/Icon';

interface Props {
  lastDirectoryName: string | undefined;
  onOpenLastDirectory: () => void;
  onPickDirectory: () => void;
}

export function StartCard({
  lastDirectoryName,
  onOpenLastDirectory,
  onPickDirectory,
}: Props) {
  return (
    <View className="gap-3 rounded-lg bg-slab p-5">
      {lastDirectoryName === undefined ? (
        <>
          <View className="mb-2 gap-1">
            <AppText variant="oldName" color="onSlabSoft">
              IMG_0482.jpg
            </AppText>
            <AppText variant="name" color="onSlab">
              <AppText variant="name" color="stamp">
                20240614_183005
              </AppText>
              _IMG_0482.jpg
            </AppText>
          </View>
          <AppText variant="title" color="onSlab">
            Pick a folder to begin.
          </AppText>
        </>
      ) : (
        <Pressable
          role="button"
          aria-label={`Open last folder ${lastDirectoryName}`}
          onPress={() => onOpenLastDirectory()}
          className="min-h-12 flex-row items-center gap-3 active:opacity-70"
        >
          <Icon name="folder-open-outline" size={28} color="stamp" />
          <View className="flex-1">
            <Hint color="onSlabSoft">Last folder</Hint>
            <AppText variant="title" color="onSlab">
              {lastDirectoryName}
            </AppText>
          </View>
          <Icon name="chevron-forward" color="onSlabSoft" />
        </Pressable>
      )}
      <Button label="Choose folder" variant="stamp" onPress={onPickDirectory} />
    </View>
  );
}
