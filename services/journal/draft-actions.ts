import { now } from '@/libs/dates/calendar';
import { withRecord } from '@/libs/records/batch-log';
import type { Draft, DraftKey } from '@/libs/records/draft';

import { withoutDraft, type JournalCore } from './journal-state';

export interface DraftActions {
  saveDraft: (key: DraftKey, fields: Draft['fields']) => Promise<void>;
  /** Does nothing if there is no such draft. */
  deleteDraft: (id: string) => Promise<void>;
}

export function draftActions({ repository, state, inTurn }: JournalCore): DraftActions {
  return {
    saveDraft: (key, fields) =>
      inTurn(async () => {
        const draft = { ...key, fields, updatedAt: now() };
        await repository.drafts.save(draft);
        state.set({ ...state.get(), drafts: withRecord(state.get().drafts, draft) });
      }),

    deleteDraft: (id) =>
      inTurn(async () => {
        if (!state.get().drafts.some((draft) => draft.id === id)) return;
        await repository.drafts.delete(id);
        state.set(withoutDraft(state.get(), id));
      }),
  };
}
