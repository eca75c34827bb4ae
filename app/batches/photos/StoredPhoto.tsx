import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { Photo } from '@/libs/records/photo';
import { usePhotoUri } from '@/providers/photos';
import { SPACE } from '@/theme/space';

const MISSING = 'Photo file is missing';

interface Props {
  photo: Photo;
  /** Shows all of the photo, in place of cropping it to fill. */
  whole?: boolean;
}

/** Fills its parent with a photo, or with a placeholder if the file is missing or unreadable. */
export function StoredPhoto({ photo, whole }: Props): ReactNode {
  const uri = usePhotoUri(photo.fileUri);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  if (uri === undefined) return null;
  if (uri === null || uri === brokenUri) {
    return (
      <View role="img" accessible aria-label={MISSING} style={styles.placeholder}>
        <Icon name="image-off-outline" size={whole ? 56 : 28} color="muted" />
        {whole && <Text color="muted">{MISSING}</Text>}
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={photo.caption || 'Batch photo'}
      contentFit={whole ? 'contain' : 'cover'}
      // A disk cache would keep a copy of a photo after it has been deleted.
      cachePolicy="memory"
      onError={() => setBrokenUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
