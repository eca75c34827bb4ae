import type { ReactNode } from 'react';

import { Chip, Chips } from '@/components/chips/Chip';
import { useField } from '@/components/forms/Form';
import { readEntry, type Entry } from '@/libs/units/entry';
import { formatDigits } from '@/libs/units/format';
import type { Limits } from '@/libs/units/limits';
import { useUnits } from '@/providers/display';

interface Props {
  name: string;
  limits: Limits;
  presets: Record<string, number>;
}

/** Typical values for a number field. The one that the field holds is ticked. */
export function Presets({ name, limits, presets }: Props): ReactNode {
  const units = useUnits();
  const { value, change } = useField<Entry>(name);
  const held = readEntry(value, limits, units);
  return (
    <Chips>
      {Object.entries(presets).map(([label, preset]) => (
        <Chip
          key={label}
          label={`${label} ${formatDigits(limits.quantity, preset, units)}`}
          selected={'value' in held && held.value === preset}
          onPress={() => change(preset)}
        />
      ))}
    </Chips>
  );
}
