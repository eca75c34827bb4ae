import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WithBatch } from '@/app/batches/shared/WithBatch';
import type { ScreenProps } from '@/app/navigation/routes';
import { useOpen } from '@/app/navigation/use-open';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import type { Photo } from '@/libs/records/photo';
import { SPACE } from '@/theme/space';

import { PhotoTile, TILES_ACROSS } from './PhotoTile';

const renderPhoto = ({ item }: { item: Photo }): ReactElement => <PhotoTile photo={item} />;

export function PhotosScreen({ route: { params } }: ScreenProps<'Photos'>): ReactNode {
  const open = useOpen();
  return (
    <WithBatch id={params.batchId}>
      {({ batch, photos }) => (
        <Screen
          header={<Header exit="back" title="Photos" subtitle={batch.name} />}
          dock={
            <Button
              icon="camera-plus-outline"
              label="Add photo"
              onPress={() => open('AddPhoto', params)}
            />
          }
        >
          <List
            data={photos}
            renderItem={renderPhoto}
            numColumns={TILES_ACROSS}
            columnWrapperStyle={styles.line}
            ListEmptyComponent={
              <EmptyState
                title="No photos yet"
                message="Add one from the camera or your library."
              />
            }
          />
        </Screen>
      )}
    </WithBatch>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
});
