import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useSchemaForm, type SchemaForm } from '@/components/forms/use-schema-form';
import type { Instant } from '@/libs/dates/calendar';
import { explain } from '@/libs/errors/problem';
import { changedFields, withDraftFields } from '@/libs/forms/draft-fields';
import type { FormSchema } from '@/libs/forms/fields';
import type { DraftKey } from '@/libs/records/draft';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';

import { useFormDraft } from './use-form-draft';

interface Options<Values, Output> {
  draft: DraftKey;
  schema: FormSchema<Values, Output>;
  /** Read once, when the form opens. */
  initial: () => Values;
  /** A field that a draft keeps even untouched, because it would open differently another day. */
  dated?: keyof Values;
}

export interface RecordForm<Values extends FieldValues, Output> extends SchemaForm<Values, Output> {
  /** When the draft that the form resumed was written, if it resumed one. */
  resumedFrom: Instant | null;
  startOver: () => void;
  /** Why the last save failed. */
  failure: string | null;
  /** Runs a write, once however often it is tapped, then closes the form. A failure keeps it. */
  finish: <Result>(
    write: () => Promise<Result>,
    then?: (result: Result) => unknown,
  ) => Promise<void>;
}

/** A form for a journal record, which loses nothing: not to Back, a failed save or a killed app. */
export function useRecordForm<Values extends FieldValues, Output>({
  draft,
  schema,
  initial: readInitial,
  dated,
}: Options<Values, Output>): RecordForm<Values, Output> {
  const navigation = useNavigation();
  const journal = useJournal();
  const { ask, attempt, toast } = useMessages();
  // A toast from the last screen would cover a field.
  useEffect(() => toast(null), [toast]);

  const [initial] = useState(readInitial);
  const [resumed, setResumed] = useState(() =>
    journal.state.get().drafts.find(({ id }) => id === draft.id),
  );
  const [opening] = useState(() =>
    resumed ? withDraftFields(schema, initial, resumed.fields) : initial,
  );
  const form = useSchemaForm(schema, opening);

  const [failure, setFailure] = useState<string | null>(null);
  const fail = (error: unknown): void => setFailure(explain(error, 'Couldn’t save. Try again.'));
  const stage = useRef<'editing' | 'writing' | 'written'>('editing');

  const changed = changedFields(initial, form.values);
  const dirty = Object.keys(changed).length > 0;
  const unsaved = dirty ? { ...(dated && { [dated]: form.values[dated] }), ...changed } : null;
  const dropPendingDraft = useFormDraft(draft, unsaved, fail);

  usePreventRemove(dirty, async ({ data }) => {
    if (stage.current === 'writing') return;
    if (stage.current === 'editing') {
      const discard = await ask({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        actions: [{ label: 'Discard', kind: 'danger' }],
        cancel: 'Keep editing',
      });
      if (!discard) return;
    }
    dropPendingDraft();
    void attempt(journal.deleteDraft(draft.id));
    navigation.dispatch(data.action);
  });

  return {
    ...form,
    failure,
    resumedFrom: resumed?.updatedAt ?? null,
    startOver() {
      setResumed(undefined);
      form.reset(initial);
    },
    async finish(write, then) {
      if (stage.current !== 'editing') return;
      stage.current = 'writing';
      await write().then(
        (result) => {
          stage.current = 'written';
          navigation.goBack();
          return then?.(result);
        },
        (error: unknown) => {
          stage.current = 'editing';
          fail(error);
        },
      );
    },
  };
}
