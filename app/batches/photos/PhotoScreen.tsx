import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';

import { WithBatch } from '@/app/batches/shared/WithBatch';
import type { ScreenProps } from '@/app/navigation/routes';
import { IconButton } from '@/components/buttons/IconButton';
import { NotFound } from '@/components/feedback/NotFound';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { formatMoment } from '@/libs/dates/format';
import type { Photo } from '@/libs/records/photo';
import { SchemeContext } from '@/providers/display';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';
import { useToday } from '@/providers/today';

import { CaptionSheet } from './CaptionSheet';
import { PhotoPager } from './PhotoPager';

/** The full-screen viewer. It is dark in either theme. */
export function PhotoScreen({ route: { params } }: ScreenProps<'Photo'>): ReactNode {
  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <WithBatch id={params.batchId}>
        {({ photos }) => <Viewer photos={photos} firstId={params.id} />}
      </WithBatch>
    </SchemeContext>
  );
}

function Viewer({ photos, firstId }: { photos: readonly Photo[]; firstId: string }): ReactNode {
  const navigation = useNavigation();
  const journal = useJournal();
  const { ask, attempt } = useMessages();
  const today = useToday();
  const [wanted, setWanted] = useState(() => photos.findIndex(({ id }) => id === firstId));
  const [editing, setEditing] = useState(false);

  const index = Math.min(wanted, photos.length - 1);
  const photo = photos[index];
  if (wanted < 0) return <NotFound what="Photo" />;
  if (!photo) return null;

  const remove = async (): Promise<void> => {
    const confirmed = await ask({
      title: 'Delete this photo?',
      message: 'It is removed from Gylebook for good.',
      actions: [{ label: 'Delete for good', kind: 'danger' }],
    });
    if (!confirmed) return;
    navigation.goBack();
    await attempt(journal.deletePhoto(photo), 'Couldn’t delete the photo. It is still there.');
  };

  const header = (
    <Header
      exit="back"
      title={`${index + 1} of ${photos.length}`}
      subtitle={formatMoment(photo.takenAt, today)}
    >
      <IconButton icon="pencil-outline" label="Edit caption" onPress={() => setEditing(true)} />
      <IconButton icon="trash-can-outline" label="Delete photo" onPress={remove} />
    </Header>
  );
  const dock = (
    <Row>
      <IconButton
        kind="tonal"
        icon="chevron-left"
        label="Previous photo"
        disabled={index === 0}
        onPress={() => setWanted(index - 1)}
      />
      <Stack fill>
        <Text centred color={photo.caption ? 'text' : 'muted'} maxFontSizeMultiplier={1.4}>
          {photo.caption || 'No caption'}
        </Text>
      </Stack>
      <IconButton
        kind="tonal"
        icon="chevron-right"
        label="Next photo"
        disabled={index === photos.length - 1}
        onPress={() => setWanted(index + 1)}
      />
    </Row>
  );
  return (
    <Screen header={header} dock={dock}>
      <PhotoPager photos={photos} index={index} onIndex={setWanted} />
      {editing && <CaptionSheet photo={photo} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
