import type { ReactNode } from 'react';

import { DeleteWithUndo } from '@/app/batches/forms/DeleteWithUndo';
import { FormScreen } from '@/app/batches/forms/FormScreen';
import { WithChild } from '@/app/batches/forms/WithChild';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/buttons/Button';
import { Segmented } from '@/components/controls/Segmented';
import { Banner } from '@/components/feedback/Banner';
import { DateField } from '@/components/forms/date/DateField';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { HelpButton } from '@/components/help/HelpButton';
import { Columns } from '@/components/layout/Columns';
import { Header } from '@/components/layout/Header';
import { Stack } from '@/components/layout/Stack';
import { UnitPill } from '@/components/units/UnitPill';
import { GRAVITY_CHOICES } from '@/components/units/UnitSwitches';
import type { BatchLog } from '@/libs/records/batch-log';
import type { Reading } from '@/libs/records/reading';
import { roomProblem } from '@/libs/records/room';
import { GRAVITY } from '@/libs/units/limits';

import { Corrections } from './Corrections';
import { DateNotice } from './DateNotice';
import { SavesAs } from './SavesAs';
import { useReadingForm } from './use-reading-form';

export function ReadingFormScreen({ route }: ScreenProps<'ReadingForm'>): ReactNode {
  return (
    <WithChild {...route.params} what="Reading" among={(log) => log.readings}>
      {(log, saved) => <ReadingForm log={log} saved={saved} />}
    </WithChild>
  );
}

function ReadingForm({ log, saved }: { log: BatchLog; saved: Reading | undefined }): ReactNode {
  const { form, context, id, draftId, chooseScale, save, saveAsOg } = useReadingForm(log, saved);
  const full = !saved && roomProblem(log, 'readings');

  const header = (
    <Header exit="cancel" title={saved ? 'Edit reading' : 'Add reading'} subtitle={log.batch.name}>
      <HelpButton term="reading" />
      <UnitPill />
    </Header>
  );
  return (
    <FormScreen form={form} header={header} saveLabel="Save reading" onSave={save}>
      {full ? <Banner tone="warning" title={full} /> : null}
      <Stack gap="md">
        <Segmented
          label="Instrument’s scale"
          choices={GRAVITY_CHOICES}
          value={context.units.gravityUnit}
          onChange={chooseScale}
        />
        <NumberField
          hero
          name="gravity"
          label="Gravity"
          limits={GRAVITY}
          units={context.units}
          autoFocus={!saved}
        />
        <SavesAs log={log} id={id} output={form.output} />
      </Stack>
      <Corrections form={form} context={context} />
      <DateField name="takenAt" label="Taken" mode="datetime" />
      <DateNotice batch={log.batch} takenAt={form.values.takenAt} />
      <TextField name="note" label="Note" placeholder="Dry hopped, krausen falling…" multiline />
      {saved && (
        <Columns minWidth={160}>
          <Button
            compact
            kind="tonal"
            icon="flag-outline"
            label="Use as OG"
            onPress={() => void form.submit(saveAsOg)}
          />
          <DeleteWithUndo kind="reading" record={saved} draftId={draftId} finish={form.finish} />
        </Columns>
      )}
    </FormScreen>
  );
}
