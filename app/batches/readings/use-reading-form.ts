import { useState } from 'react';

import { useRecordForm, type RecordForm } from '@/app/batches/forms/use-record-form';
import { toMinute } from '@/libs/dates/calendar';
import { offersAfterReading } from '@/libs/journal/after-reading';
import { gravityOrderError } from '@/libs/journal/batch-form';
import {
  asOriginalGravity,
  blankReading,
  readingContext,
  readingFormSchema,
  readingValues,
  shownScale,
  type ReadingContext,
  type ReadingOutput,
  type ReadingValues,
} from '@/libs/journal/reading-form';
import { summarise } from '@/libs/journal/summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { newId } from '@/libs/records/common';
import { draftKey } from '@/libs/records/draft';
import type { Reading } from '@/libs/records/reading';
import { entryText } from '@/libs/units/entry';
import { format } from '@/libs/units/format';
import { GRAVITY } from '@/libs/units/limits';
import type { GravityUnit } from '@/libs/units/quantities';
import { useUnits } from '@/providers/display';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';
import { useSetting } from '@/providers/settings';

interface ReadingEditor {
  form: RecordForm<ReadingValues, ReadingOutput>;
  /** Its units hold the scale that the gravity field shows. */
  context: ReadingContext;
  id: string;
  draftId: string;

  /** Names the instrument's scale. It keeps the typed digits and changes no setting. */
  chooseScale: (scale: GravityUnit) => void;
  save: (output: ReadingOutput) => Promise<void>;
  saveAsOg: (output: ReadingOutput) => Promise<void>;
}

export function useReadingForm(log: BatchLog, saved: Reading | undefined): ReadingEditor {
  const journal = useJournal();
  const { ask, attempt, toast } = useMessages();
  const units = useUnits();
  const calibTempC = useSetting('calibTempC');
  const { batch } = log;
  const [id] = useState(() => saved?.id ?? newId());
  const draft = draftKey('reading', { batchId: batch.id, id: saved?.id });

  // A scale chosen here holds until the gravity unit is switched.
  const [chosen, setChosen] = useState({
    scale: saved?.rawUnit ?? units.gravityUnit,
    under: units.gravityUnit,
  });
  const preferred = chosen.under === units.gravityUnit ? chosen.scale : units.gravityUnit;
  const base = readingContext(log, id, { ...units, gravityUnit: preferred }, calibTempC);
  const form = useRecordForm({
    draft,
    schema: readingFormSchema(base),
    initial: () => (saved ? readingValues(saved, base) : blankReading(toMinute(new Date()))),
    dated: 'takenAt',
  });
  const context = {
    ...base,
    units: { ...base.units, gravityUnit: shownScale(form.values.gravity, base.units) },
  };

  const write = (output: ReadingOutput): Promise<void> =>
    journal.saveReading({ id, batchId: batch.id }, output, draft.id);

  async function makeOffers({ fields }: ReadingOutput): Promise<void> {
    for (const { accept, decline, change, ...words } of offersAfterReading(log, fields, units)) {
      const accepted = await ask({
        ...words,
        actions: [{ label: accept, kind: 'main' }],
        cancel: decline,
      });
      if (accepted) void attempt(journal.updateBatch(batch.id, change));
    }
  }

  async function saveAsOg(output: ReadingOutput): Promise<void> {
    const asOg = asOriginalGravity(output);
    const gravity = (sg: number | null | undefined): string => format('gravity', sg ?? null, units);
    if (gravityOrderError(asOg.measuredOg, batch.measuredFg, units)) {
      return toast({
        text: `FG must not exceed OG. Change the measured FG of ${gravity(batch.measuredFg)} first.`,
      });
    }
    const uncorrected = output.fields.alcoholCorrected
      ? ' Wort has no alcohol, so that correction is turned off.'
      : '';
    const confirmed = await ask({
      title: `Use ${gravity(asOg.measuredOg)} as the OG?`,
      message: `The OG is now ${gravity(summarise(log).figures.og?.sg)}. Earlier readings will count as wort.${uncorrected}`,
      actions: [{ label: 'Set the OG', kind: 'main' }],
    });
    if (confirmed) await form.finish(() => write(asOg));
  }

  return {
    form,
    context,
    id,
    draftId: draft.id,
    chooseScale(scale) {
      const text = entryText(form.values.gravity, GRAVITY, context.units);
      setChosen({ scale, under: units.gravityUnit });
      form.set('gravity', text === '' ? null : { text, unit: scale });
    },
    save: (output) =>
      form.finish(
        () => write(output),
        () => !saved && makeOffers(output),
      ),
    saveAsOg,
  };
}
