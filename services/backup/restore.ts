import { describeMerge, describeSettings, restoreGaps } from '@/libs/backup/backup-text';
import { checkHeader, HEADER_BYTES } from '@/libs/backup/file-checks';
import type { MergePlan } from '@/libs/backup/merge';
import { offerSettings, type SettingsOffer } from '@/libs/backup/merge-settings';
import { countsOf, type Counts } from '@/libs/records/records';
import type { Instant } from '@/libs/dates/calendar';
import { rethrowStorageError } from '@/libs/errors/problem';
import type { Settings } from '@/libs/records/settings';
import type { Services } from '@/services/services';
import { decodeSettings } from '@/services/settings/settings-record';
import { SCHEMA_VERSION } from '@/services/sqlite/migrations';
import type { Database } from '@/services/sqlite/sql';

import { readBackup, type BackupFile, type OnProgress } from './backup-file';

/** Sentences on what a restore did, and on what it could not do. */
export interface Restored {
  changes: string[];
  gaps: string[];
}

/** A sound backup that waits for the user's word. Close it whether or not it is restored. */
export interface OpenBackup {
  createdAt: Instant;
  bytes: number;
  counts: Counts;
  plan: MergePlan;
  settings: SettingsOffer | null;
  gaps: string[];
  restore: (withSettings: boolean, onProgress?: OnProgress) => Promise<Restored>;
  close: () => Promise<void>;
}

/** Asks for a file and looks into it, changing nothing. Resolves to null if the user cancels. */
export async function openBackup(services: Services): Promise<OpenBackup | null> {
  const file = await services.userFiles.pickFile().catch(rethrowStorageError);
  if (!file) return null;

  let db: Database | undefined;
  const close = async (): Promise<void> => {
    await db?.closeAsync().catch(() => undefined);
    file.discard();
  };
  try {
    checkHeader(file.readStart(HEADER_BYTES), file.size, SCHEMA_VERSION);
    db = await file.openDatabase();
    const backup = await readBackup(db);
    const plan = await services.journal.previewMerge(backup);
    const ours = services.settings.get();
    const settings = offerSettings(ours, decodeSettings(backup.settings, ours));
    return {
      createdAt: backup.createdAt,
      bytes: file.size,
      counts: countsOf(backup),
      plan,
      settings,
      gaps: restoreGaps(backup.unreadable, plan),
      restore: (withSettings, onProgress) =>
        restore(services, backup, withSettings ? settings?.change : undefined, onProgress),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

async function restore(
  { journal, settings }: Services,
  backup: BackupFile,
  change: Partial<Settings> | undefined,
  onProgress?: OnProgress,
): Promise<Restored> {
  const merge = await journal.merge(backup, onProgress);
  const changes = describeMerge(merge);
  const gaps = restoreGaps(backup.unreadable, merge);
  if (change) {
    await settings.update(change).then(
      () => changes.push(`Set your ${describeSettings(change)}.`),
      () => gaps.push('The settings could not be saved. They hold until you close the app.'),
    );
  }
  await journal.loadAllLogs();
  return { changes, gaps };
}
