import type { ReactNode } from 'react';

import { useOpen } from '@/app/navigation/use-open';
import { TextButton } from '@/components/buttons/TextButton';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import type { Photo } from '@/libs/records/photo';

import { PhotoTile, TILES_ACROSS } from './PhotoTile';

const LATEST = 2 * TILES_ACROSS;

export function PhotosSection({
  batchId,
  photos,
}: {
  batchId: string;
  photos: readonly Photo[];
}): ReactNode {
  const open = useOpen();
  if (photos.length === 0) {
    return (
      <Section title="Photos">
        <Text color="muted">
          None yet. The mash, the krausen and the first pour are worth keeping.
        </Text>
      </Section>
    );
  }
  return (
    <Section title="Photos" aside={String(photos.length)}>
      <Row wrap>
        {photos.slice(-LATEST).map((photo) => (
          <PhotoTile key={photo.id} photo={photo} />
        ))}
      </Row>
      {photos.length > LATEST && (
        <TextButton label="All photos" onPress={() => open('Photos', { batchId })} />
      )}
    </Section>
  );
}
