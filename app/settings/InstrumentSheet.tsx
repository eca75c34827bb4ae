import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { Button } from '@/components/buttons/Button';
import { Form } from '@/components/forms/Form';
import { NumberField } from '@/components/forms/NumberField';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Columns } from '@/components/layout/Columns';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { requiredNumber } from '@/libs/forms/fields';
import { defaultSettings } from '@/libs/records/settings';
import { capitalised } from '@/libs/text/words';
import { format } from '@/libs/units/format';
import { describeLimits, type Limits } from '@/libs/units/limits';
import { unitOf } from '@/libs/units/quantities';
import { useUnits } from '@/providers/display';
import { useSetting, useUpdateSettings } from '@/providers/settings';

interface Props {
  setting: 'brixWCF' | 'calibTempC';
  title: string;
  limits: Limits;
  help: string;
  onClose: () => void;
}

/** Edits one number. Closing the sheet keeps a sound value too, so a stray tap loses nothing. */
export function InstrumentSheet({ setting, title, limits, help, onClose }: Props): ReactNode {
  const units = useUnits();
  const update = useUpdateSettings();
  const stored = useSetting(setting);
  const form = useSchemaForm(z.object({ value: requiredNumber(limits, units) }), { value: stored });
  const usual = defaultSettings(null)[setting];

  function keep(value = stored): void {
    if (value !== stored) update({ [setting]: value });
    onClose();
  }

  const dock = (
    <Columns>
      <Button
        kind="plain"
        label={`Reset to ${format(limits.quantity, usual, units)}`}
        onPress={() => form.reset({ value: usual })}
      />
      <Button label="Save" onPress={() => void form.submit(({ value }) => keep(value))} />
    </Columns>
  );
  return (
    <Sheet title={title} dock={dock} onClose={() => keep(form.output?.value)}>
      <Form form={form}>
        <NumberField
          name="value"
          label={title}
          limits={limits}
          hint={capitalised(describeLimits(limits, unitOf(limits.quantity, units)))}
          hero
        />
      </Form>
      <Text>{help}</Text>
      <Text color="muted">Readings that you have saved keep the value they were taken with.</Text>
    </Sheet>
  );
}
