import * as ImagePicker from 'expo-image-picker';

import { photoFiles } from './photo-files';
import { shrinkPhoto } from './shrink-photo';

export type PhotoSource = 'camera' | 'library';

/** A picked photo is a temporary file, already shrunk. */
type PickOutcome = { kind: 'picked'; uri: string } | { kind: 'cancelled' } | { kind: 'denied' };

export interface PhotoPicker {
  cameraDenied: () => Promise<boolean>;
  pick: (source: PhotoSource) => Promise<PickOutcome>;
  /** The photo that was being taken when Android killed the app, if Android kept it. */
  recover: () => Promise<PickOutcome>;
}

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

export const photoPicker: PhotoPicker = {
  async cameraDenied() {
    const { status } = await ImagePicker.getCameraPermissionsAsync();
    return status === ImagePicker.PermissionStatus.DENIED;
  },

  async pick(source) {
    // The system's library picker runs outside the app and needs no permission.
    if (source === 'library') return outcomeOf(await ImagePicker.launchImageLibraryAsync(OPTIONS));
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? outcomeOf(await ImagePicker.launchCameraAsync(OPTIONS)) : { kind: 'denied' };
  },

  async recover() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && 'assets' in pending ? outcomeOf(pending) : { kind: 'cancelled' };
  },
};

async function outcomeOf({ assets }: ImagePicker.ImagePickerResult): Promise<PickOutcome> {
  const original = assets?.[0]?.uri;
  if (!original) return { kind: 'cancelled' };
  try {
    return { kind: 'picked', uri: await shrinkPhoto(original) };
  } finally {
    // The picker's copy is full size and may still hold the place it was taken.
    photoFiles.discard(original);
  }
}
