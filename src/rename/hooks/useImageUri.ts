import { useEffect, useState } from 'react';
import type { ImageSource } from '@/files/types';
import { useServices } from '@/services/useServices';
import type { MediaFile } from '../types';

/** Rows that scroll past within this time never open their file. */
const OPEN_DELAY_MS = 80;

/** A displayable URI for a photo; null for a video, while loading and on failure. */
export function useImageUri(file: MediaFile): string | null {
  const { fileStore } = useServices();
  const [image, setImage] = useState<{ file: MediaFile; uri: string } | null>(
    null,
  );

  useEffect(() => {
    if (file.kind !== 'photo') return undefined;

    let pendingSource: Promise<ImageSource | null> | undefined;
    let isReleased = false;
    const timer = setTimeout(async () => {
      pendingSource = fileStore.openImageSource(file).catch(() => null);
      const source = await pendingSource;
      if (source && !isReleased) setImage({ file, uri: source.uri });
    }, OPEN_DELAY_MS);

    return () => {
      isReleased = true;
      clearTimeout(timer);
      setImage(null);
      void pendingSource?.then((source) => source?.releaseSource?.());
    };
  }, [file, fileStore]);

  return image?.file === file ? image.uri : null;
}
