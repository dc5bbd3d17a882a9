import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useImageUri } from '../hooks/useImageUri';
import type { MediaFile } from '../types';

interface Props {
  file: MediaFile;
  isLarge?: boolean;
}

/** The photo, over a type icon that remains for videos and unreadable files. */
export const Thumbnail = memo(function Thumbnail({ file, isLarge }: Props) {
  const uri = useImageUri(file);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const sizeClass = isLarge ? 'h-32 w-full rounded-lg' : 'h-10 w-10 rounded-sm';

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-quietWash ${sizeClass}`}
    >
      <Icon
        name={file.kind === 'photo' ? 'image-outline' : 'videocam-outline'}
        size={isLarge ? 32 : 22}
        color="quiet"
      />
      {uri && uri !== failedUri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel={file.name}
          // A cache would keep copies of photos, and stale ones after a rename.
          cachePolicy="none"
          autoplay={false}
          contentFit={isLarge ? 'contain' : 'cover'}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
