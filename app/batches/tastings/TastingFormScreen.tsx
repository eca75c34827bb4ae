import { useState, type ReactNode } from 'react';

import { DeleteWithUndo } from '@/app/batches/forms/DeleteWithUndo';
import { FormScreen } from '@/app/batches/forms/FormScreen';
import { useRecordForm } from '@/app/batches/forms/use-record-form';
import { WithChild } from '@/app/batches/forms/WithChild';
import type { ScreenProps } from '@/app/navigation/routes';
import { DateField } from '@/components/forms/date/DateField';
import { TextField } from '@/components/forms/TextField';
import { HelpButton } from '@/components/help/HelpButton';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Header } from '@/components/layout/Header';
import type { Batch } from '@/libs/records/batch';
import { newId } from '@/libs/records/common';
import { draftKey } from '@/libs/records/draft';
import { MAX_SCORE, type Tasting } from '@/libs/records/tasting';
import { TASTING_FIELDS } from '@/libs/tasting/fields';
import { scoreBand } from '@/libs/tasting/score';
import {
  blankTasting,
  readScore,
  tastingFormSchema,
  tastingValues,
} from '@/libs/tasting/tasting-form';
import { describeAge } from '@/libs/tasting/tasting-text';
import { capitalised } from '@/libs/text/words';
import { useJournal } from '@/providers/journal';
import { useToday } from '@/providers/today';

import { ScoreHeading } from './ScoreHeading';

export function TastingFormScreen({ route }: ScreenProps<'TastingForm'>): ReactNode {
  return (
    <WithChild {...route.params} what="Tasting" among={(log) => log.tastings}>
      {(log, saved) => <TastingForm batch={log.batch} saved={saved} />}
    </WithChild>
  );
}

function TastingForm({ batch, saved }: { batch: Batch; saved: Tasting | undefined }): ReactNode {
  const journal = useJournal();
  const today = useToday();
  const [key] = useState(() => ({ id: saved?.id ?? newId(), batchId: batch.id }));
  const draft = draftKey('tasting', { batchId: batch.id, id: saved?.id });
  const form = useRecordForm({
    draft,
    schema: tastingFormSchema,
    initial: () => (saved ? tastingValues(saved) : blankTasting(today)),
    dated: 'date',
  });
  const score = readScore(form.values.score);

  const header = (
    <Header exit="cancel" title={saved ? 'Edit tasting' : 'Tasting note'} subtitle={batch.name}>
      <HelpButton term="score" />
    </Header>
  );
  return (
    <FormScreen
      form={form}
      header={header}
      saveLabel="Save tasting"
      onSave={(fields) => form.finish(() => journal.saveTasting(key, fields, draft.id))}
    >
      <Card aria-live="polite">
        <ScoreHeading
          score={score}
          detail={
            score === null
              ? 'Most good home-brews score in the thirties.'
              : scoreBand(score).meaning
          }
        />
      </Card>
      <Columns rowGap="gutter" minWidth={156}>
        <TextField
          name="score"
          label="Score"
          suffix={`/ ${MAX_SCORE}`}
          inputMode="numeric"
          maxLength={12}
        />
        <DateField
          name="date"
          label="Date"
          hint={capitalised(describeAge(batch.brewDate, form.values.date))}
        />
      </Columns>
      {TASTING_FIELDS.map(({ name, label, help }) => (
        <TextField key={name} multiline name={name} label={label} hint={help} />
      ))}
      {saved && (
        <DeleteWithUndo kind="tasting" record={saved} draftId={draft.id} finish={form.finish} />
      )}
    </FormScreen>
  );
}
