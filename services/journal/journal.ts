import { observable, type Observable } from '@/libs/state/observable';
import { createQueue } from '@/libs/state/queue';
import type { PhotoFiles } from '@/services/photos/photo-files.types';
import type { Repository } from '@/services/repository';

import { draftActions, type DraftActions } from './draft-actions';
import { EMPTY_JOURNAL, type JournalState } from './journal-state';
import { journalLoading, type JournalLoading } from './loading';
import { photoActions, type PhotoActions } from './photo-actions';
import { recordActions, type RecordActions } from './record-actions';
import { wholeJournal, type WholeJournal } from './whole-journal';

export interface Journal
  extends JournalLoading, RecordActions, PhotoActions, DraftActions, WholeJournal {
  state: Observable<JournalState>;
}

export function createJournal(repository: Repository, photoFiles: PhotoFiles): Journal {
  const core = { repository, photoFiles, state: observable(EMPTY_JOURNAL), inTurn: createQueue() };
  return {
    state: core.state,
    ...journalLoading(core),
    ...recordActions(core),
    ...photoActions(core),
    ...draftActions(core),
    ...wholeJournal(core),
  };
}
