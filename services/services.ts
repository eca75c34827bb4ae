import { getLocales } from 'expo-localization';

import { defaultSettings } from '@/libs/records/settings';

import { createUserFiles } from './files/user-files';
import type { UserFiles } from './files/user-files.types';
import { createJournal, type Journal } from './journal/journal';
import { photoFiles } from './photos/photo-files';
import type { PhotoFiles } from './photos/photo-files.types';
import { photoPicker, type PhotoPicker } from './photos/photo-picker';
import type { Repository } from './repository';
import { openSettings, type SettingsStore } from './settings/settings-store';

/** All that the screens need from the device. */
export interface Services {
  settings: SettingsStore;
  journal: Journal;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  userFiles: UserFiles;
  /** The mark that the device puts between thousands. */
  groupMark: string;
  decimalMark: string;
}

/** Resolves once the first screen has what it needs. A journal that won't open says so itself. */
export async function openServices(repository: Repository): Promise<Services> {
  const journal = createJournal(repository, photoFiles);
  const opening = journal.open();
  const [{ regionCode, digitGroupingSeparator, decimalSeparator }] = getLocales();
  const settings = await openSettings(repository.settings, defaultSettings(regionCode));
  await opening;
  return {
    settings,
    journal,
    photoFiles,
    photoPicker,
    userFiles: createUserFiles(),
    groupMark: digitGroupingSeparator ?? ',',
    decimalMark: decimalSeparator ?? '.',
  };
}

/** What can wait until the first screen is up. */
export async function settleIn({ journal, userFiles }: Services): Promise<void> {
  await journal.loadAllLogs();
  // A sweep that fails has removed nothing, and the next start tries again.
  if (!journal.state.get().failure) await journal.sweepPhotoFiles().catch(() => undefined);
  await userFiles.tidy().catch(() => undefined);
}
