import type { ReactNode } from 'react';

import { FormScreen } from '@/app/batches/forms/FormScreen';
import { useRecordForm } from '@/app/batches/forms/use-record-form';
import { DateField } from '@/components/forms/date/DateField';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { HelpButton } from '@/components/help/HelpButton';
import { Columns } from '@/components/layout/Columns';
import { Header } from '@/components/layout/Header';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { UnitPill } from '@/components/units/UnitPill';
import { styleLibrary } from '@/libs/catalogue/styles';
import { batchFormSchema, type BatchFields, type BatchValues } from '@/libs/journal/batch-form';
import type { DraftKey } from '@/libs/records/draft';
import { formatRange } from '@/libs/units/format';
import { ABV, GRAVITY, SRM, VOLUME } from '@/libs/units/limits';
import { useUnits } from '@/providers/display';

import { HopsField, StatusField, StyleField, YeastField } from './BatchPickers';

const SHOWN_UNITS = ['gravity', 'volume'] as const;

interface Props {
  title: string;
  draft: DraftKey;
  initial: () => BatchValues;
  write: (fields: BatchFields) => Promise<void>;
  onSaved?: () => void;
}

export function BatchForm({ title, draft, initial, write, onSaved }: Props): ReactNode {
  const units = useUnits();
  const dated = draft.batchId === null ? 'brewDate' : undefined;
  const form = useRecordForm({ draft, schema: batchFormSchema(units), initial, dated });
  const style = styleLibrary().find(form.values.styleId);
  const ogHint = style && `Style ${formatRange('gravity', style.ogMin, style.ogMax, units)}`;
  const fgHint = style && `Style ${formatRange('gravity', style.fgMin, style.fgMax, units)}`;

  const header = (
    <Header exit="cancel" title={title}>
      <HelpButton term="batchFigures" />
      <UnitPill shows={SHOWN_UNITS} />
    </Header>
  );
  return (
    <FormScreen
      form={form}
      header={header}
      saveLabel="Save batch"
      onSave={(fields) => form.finish(() => write(fields), onSaved)}
    >
      <TextField name="name" label="Name" autoCapitalize="words" />
      <StyleField />
      <Columns rowGap="gutter" minWidth={156}>
        <DateField name="brewDate" label="Brew date" />
        <NumberField name="volumeL" label="Volume" limits={VOLUME} />
      </Columns>
      <StatusField />
      <Columns rowGap="gutter">
        <NumberField name="targetOg" label="Target OG" limits={GRAVITY} hint={ogHint} />
        <NumberField name="targetFg" label="Target FG" limits={GRAVITY} hint={fgHint} />
      </Columns>

      <Section title="Ingredients" gap="md">
        <HopsField />
        <YeastField />
        <TextField
          multiline
          name="ingredientText"
          label="Other ingredients"
          placeholder="Grain bill, extras, or hops and yeast not in the lists"
        />
      </Section>

      <Section title="Notes" gap="md">
        <TextField multiline name="mashNotes" label="Mash notes" />
        <TextField multiline name="processNotes" label="Process notes" />
      </Section>

      <Section title="Results" gap="md">
        <Text variant="small" color="muted">
          Leave these empty and Gylebook works from your readings. A figure here overrides them.
        </Text>
        <Columns rowGap="gutter">
          <NumberField name="measuredOg" label="Measured OG" limits={GRAVITY} />
          <NumberField name="measuredFg" label="Measured FG" limits={GRAVITY} />
          <NumberField name="abv" label="ABV" limits={ABV} />
          <NumberField name="srm" label="Colour" limits={SRM} />
        </Columns>
      </Section>
    </FormScreen>
  );
}
