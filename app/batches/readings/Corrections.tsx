import type { ReactNode } from 'react';

import { Toggle } from '@/components/controls/Toggle';
import { Banner } from '@/components/feedback/Banner';
import { NumberField } from '@/components/forms/NumberField';
import type { SchemaForm } from '@/components/forms/use-schema-form';
import { Stack } from '@/components/layout/Stack';
import {
  correctionState,
  type ReadingContext,
  type ReadingValues,
} from '@/libs/journal/reading-form';
import { format } from '@/libs/units/format';
import { GRAVITY, TEMPERATURE } from '@/libs/units/limits';
import { useUnits } from '@/providers/display';

interface Props {
  form: Pick<SchemaForm<ReadingValues, unknown>, 'values' | 'set'>;
  context: ReadingContext;
}

/** The sample's temperature, and whichever correction suits the instrument. */
export function Corrections({ form: { values, set }, context }: Props): ReactNode {
  const units = useUnits();
  const { refractometer, skewed, alcohol, temperature } = correctionState(values, context);
  const { og } = context;
  const from =
    og && `${og.source === 'target' ? 'target OG' : 'OG'} of ${format('gravity', og.sg, units)}`;

  return (
    <>
      {skewed && (
        <Stack gap="sm">
          <Banner
            tone="warning"
            title="Alcohol skews a refractometer"
            lines={[
              'Fermentation has started, so this reading needs the alcohol-corrected formula.',
            ]}
          />
          <Toggle
            label="Correct for alcohol"
            caption={`Works from the ${from ?? 'original Brix'}. Turn it off for a Brix hydrometer.`}
            value={alcohol}
            onChange={(on) => set('correctAlcohol', on)}
          />
        </Stack>
      )}
      {alcohol && !og && (
        <NumberField
          name="originalBrix"
          label="Original Brix"
          hint="From before the yeast went in. It is saved as the batch’s OG."
          limits={GRAVITY}
          units={{ ...context.units, gravityUnit: 'brix' }}
        />
      )}
      <Stack gap="sm">
        <NumberField
          name="sampleTemp"
          label="Sample temperature"
          limits={TEMPERATURE}
          placeholder={temperature ? undefined : 'Optional'}
        />
        {!refractometer && (
          <Toggle
            label="Correct for temperature"
            caption={`For a hydrometer calibrated at ${format('temperature', context.calibTempC, units)}`}
            value={temperature}
            onChange={(on) => set('correctTemp', on)}
          />
        )}
      </Stack>
    </>
  );
}
