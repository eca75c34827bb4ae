import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import sharp from 'sharp';

import { device } from '@/test/stand-ins/device';
import { File, Paths } from '@/test/stand-ins/expo-file-system';
import { addPhoto } from '@/test/support/journal-steps';
import { control, dontSee, fill, launch, relaunch, see, tap } from '@/test/support/phone';
import { aLog, aPhoto } from '@/test/support/records';
import { cameraPhoto, failing, store, stored } from '@/test/support/storage';

const cached = () => fs.readdirSync(Paths.cache.path).filter((name) => name.endsWith('.jpg'));

beforeEach(async () => {
  await store(aLog());
  await launch('/batches/batch');
});

test.each([
  ['4000 × 3000, to be turned 90°', [4000, 3000, 6], { width: 1200, height: 1600 }],
  ['800 × 600', [800, 600, 1], { width: 800, height: 600 }],
])(
  'a photo of %s is stored upright, never enlarged and without its location',
  async (_, source, size) => {
    await addPhoto('Camera', 'Mash in', cameraPhoto(...source));
    const { exif, ...picture } = await sharp(device.photoFiles()[0]).metadata();
    expect(picture).toMatchObject(size);
    expect(exif).toBeUndefined();
    expect(cached()).toEqual([]);
    see('Mash in');
  },
);

test('a cancelled picker changes nothing', async () => {
  await tap('Add photo', 'Library', 'Cancel');
  see('Harbour Light', 'Photos');
  expect([await stored('photos'), await stored('drafts'), device.photoFiles()]).toEqual([
    [],
    [],
    [],
  ]);
});

test('a file that is no image gets a clear error and leaves nothing behind', async () => {
  const file = new File(Paths.cache, 'recipe.jpg');
  fs.writeFileSync(file.path, 'Four parts pale malt');
  device.nextPick = { uri: file.uri };
  await tap('Add photo', 'Library');
  see(/^That file is not a picture/);
  expect([cached(), device.photoFiles()]).toEqual([[], []]);
});

test('the viewer moves between photos, edits a caption and deletes', async () => {
  await addPhoto('Camera', 'Mash in');
  await addPhoto('Camera', 'Krausen');
  await tap('Photo: Mash in', 'Next photo', 'Edit caption');
  await fill({ Caption: 'x'.repeat(201) });
  await tap('Save caption');
  see('Use at most 200 characters. This is 1 over.');
  await fill({ Caption: 'High krausen' });
  await tap('Save caption');
  see('2 of 2', 'High krausen');

  await tap('Previous photo', 'Delete photo', 'Delete for good');
  expect(await stored('photos')).toMatchObject([{ caption: 'High krausen' }]);
  expect(device.photoFiles()).toHaveLength(1);
});

test('a missing file shows a placeholder', async () => {
  await addPhoto('Camera');
  fs.rmSync(device.photoFiles()[0]);
  await relaunch();
  expect(screen.getByLabelText('Photo file is missing')).toBeOnTheScreen();
});

test('photos follow the app’s folder when it moves', async () => {
  await addPhoto('Camera', 'Mash in');
  device.moveSandbox();
  await relaunch('/batches/batch');
  expect(screen.getByLabelText('Mash in').props.source).toEqual([
    { uri: new File(device.photoFiles()[0]).uri },
  ]);
  await tap('More actions', 'Delete batch', 'Delete for good');
  expect(device.photoFiles()).toEqual([]);
});

test('the 201st photo is refused before it is taken', async () => {
  await store({
    ...aLog(),
    photos: Array.from({ length: 200 }, (_, n) => aPhoto({ id: `p${n}` })),
  });
  await relaunch('/batches/batch');
  await tap('All photos', 'Add photo');
  see('A batch holds at most 200 photos. Delete one to add another.');
  expect(control('Camera')).toBeDisabled();
});

describe('when the app is killed', () => {
  test('behind the camera, the photo that the system kept is added', async () => {
    device.nextPick = 'never-return';
    await tap('Add photo', 'Camera');
    device.pendingPick = await cameraPhoto();
    await relaunch();
    see('Your last photo was added to Harbour Light.');
    expect(await stored('photos')).toHaveLength(1);
    await relaunch();
    expect(device.photoFiles()).toHaveLength(1);
  });

  test('behind the camera with nothing kept, the batch is simply usable', async () => {
    device.nextPick = 'never-return';
    await tap('Add photo', 'Camera');
    await relaunch();
    dontSee(/photo/i);
    expect(await stored('drafts')).toEqual([]);
  });

  test.each(['First p', 'x'.repeat(201)])(
    'at the caption, the photo is added with what fits: %#',
    async (typed) => {
      device.nextPick = await cameraPhoto();
      await tap('Add photo', 'Camera');
      await fill({ Caption: typed });
      const mend = failing(/^sql INSERT INTO photos/, 'disk I/O error');
      await relaunch();
      mend();
      await relaunch();
      expect(await stored('photos')).toMatchObject([{ caption: typed.slice(0, 200) }]);
    },
  );
});
