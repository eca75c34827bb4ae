import { useRef } from 'react';

import { explain } from '@/libs/errors/problem';
import type { BatchLog } from '@/libs/records/batch-log';
import type { OnProgress } from '@/services/backup/backup-file';
import {
  saveBackup,
  saveJournalFiles,
  saveReadingsCsv,
  type SavedBackup,
  type SavedFile,
} from '@/services/backup/exports';
import { openBackup, type OpenBackup, type Restored } from '@/services/backup/restore';

import { useUnits } from './display';
import { useMessages } from './messages';
import { useServices } from './services';

export type { OnProgress, OpenBackup, Restored, SavedBackup };

interface Backups {
  save: (onProgress: OnProgress) => Promise<SavedBackup | null>;
  open: () => Promise<OpenBackup | null>;
}

export function useBackups(): Backups {
  const services = useServices();
  return {
    save: (onProgress) => saveBackup(services, onProgress),
    open: () => openBackup(services),
  };
}

/** Exports the readings of one batch or, without `log`, of all, in the current units. */
export function useCsvExport(log?: BatchLog): () => void {
  const services = useServices();
  const units = useUnits();
  return useExport(() => saveReadingsCsv(services, units, log));
}

export function useJournalFileExport(): () => void {
  const services = useServices();
  return useExport(() => saveJournalFiles(services));
}

/** Says how an export went. A double tap starts it once. */
function useExport(save: () => Promise<SavedFile | null>): () => void {
  const { toast } = useMessages();
  const running = useRef(false);
  return () => {
    if (running.current) return;
    running.current = true;
    void save()
      .then(
        (saved) => saved && toast({ text: [`Saved ${saved.name}`, ...saved.gaps].join('\n') }),
        (error: unknown) => toast({ text: explain(error, 'Couldn’t export the file. Try again.') }),
      )
      .finally(() => (running.current = false));
  };
}
