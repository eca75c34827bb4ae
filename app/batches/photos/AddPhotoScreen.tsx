import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormScreen } from '@/app/batches/forms/FormScreen';
import { useRecordForm } from '@/app/batches/forms/use-record-form';
import { WithBatch } from '@/app/batches/shared/WithBatch';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Header } from '@/components/layout/Header';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { photoFormSchema } from '@/libs/journal/photo-form';
import type { BatchLog } from '@/libs/records/batch-log';
import { draftKey } from '@/libs/records/draft';
import { roomProblem } from '@/libs/records/room';
import { useServices } from '@/providers/services';

import { CameraDenied } from './CameraDenied';
import { usePhotoPicking } from './use-photo-picking';

export function AddPhotoScreen({ route }: ScreenProps<'AddPhoto'>): ReactNode {
  return <WithBatch id={route.params.batchId}>{(log) => <PhotoForm log={log} />}</WithBatch>;
}

function PhotoForm({ log }: { log: BatchLog }): ReactNode {
  const { journal, photoFiles } = useServices();
  const { batch } = log;
  const draft = draftKey('photo', { batchId: batch.id });
  const form = useRecordForm({
    draft,
    schema: photoFormSchema,
    initial: () => ({ uri: '', caption: '' }),
  });
  const { uri } = form.values;
  const { pick, busy, denied, problem } = usePhotoPicking(draft, form.values, (picked) =>
    form.set('uri', picked),
  );
  const full = roomProblem(log, 'photos');

  useEffect(() => () => photoFiles.discard(uri), [photoFiles, uri]);

  return (
    <FormScreen
      form={form}
      header={<Header exit="cancel" title="Add photo" subtitle={batch.name} />}
      saveLabel={uri ? 'Save photo' : null}
      onSave={({ caption }) =>
        form.finish(() => journal.addPhoto(batch.id, uri, caption, draft.id))
      }
    >
      <Card style={styles.preview}>
        {uri ? (
          <Image
            source={{ uri }}
            accessibilityLabel="The chosen photo"
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <>
            <Icon name="image-plus-outline" size={48} color="fieldEdge" />
            <Text aria-live="polite" color="muted" centred>
              {busy
                ? 'Getting the photo…'
                : 'Photos stay on this device, without the place they were taken.'}
            </Text>
          </>
        )}
      </Card>
      {denied && <CameraDenied />}
      {problem ? <Banner tone="error" title={problem} /> : null}
      {full && !uri ? <Banner tone="warning" title={full} /> : null}
      {uri ? <TextField name="caption" label="Caption" placeholder="Optional" /> : null}
      <Columns>
        <Button
          kind={uri ? 'tonal' : 'main'}
          compact={Boolean(uri)}
          icon="camera-outline"
          label="Camera"
          disabled={busy || Boolean(full)}
          onPress={() => void pick('camera')}
        />
        <Button
          kind="tonal"
          compact={Boolean(uri)}
          icon="image-multiple-outline"
          label="Library"
          disabled={busy || Boolean(full)}
          onPress={() => void pick('library')}
        />
      </Columns>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 200,
    overflow: 'hidden',
  },
});
