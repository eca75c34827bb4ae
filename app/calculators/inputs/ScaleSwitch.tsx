import type { ReactNode } from 'react';

import { Segmented } from '@/components/controls/Segmented';
import { useField } from '@/components/forms/Form';
import { GRAVITY_CHOICES } from '@/components/units/UnitSwitches';
import type { NumberInput } from '@/libs/calculators/declaration';
import type { Entry } from '@/libs/units/entry';
import { unitOf, type Units } from '@/libs/units/quantities';
import type { Unit } from '@/libs/units/unit-table';

const SCALES = {
  gravityUnit: GRAVITY_CHOICES,
  tempUnit: [
    { value: 'c', label: '°C' },
    { value: 'f', label: '°F' },
  ],
} as const;

interface Props {
  name: string;
  input: NumberInput;
  /** The units that the field is in now. */
  units: Units;
  onScale: (scale: Partial<Units>) => void;
}

/** Names the scale of one field. As in the reading form, typed digits stay and no setting changes. */
export function ScaleSwitch({ name, input, units, onScale }: Props): ReactNode {
  const { value, change } = useField<Entry>(name);
  const setting = input.limits.quantity === 'gravity' ? 'gravityUnit' : 'tempUnit';
  const shown = unitOf(input.limits.quantity, units);

  function choose(unit: Unit): void {
    if (typeof value === 'object' && value?.unit === shown) change({ ...value, unit });
    onScale({ [setting]: unit });
  }

  return (
    <Segmented
      label={`Scale of ${input.label.toLowerCase()}`}
      choices={SCALES[setting]}
      value={shown}
      onChange={choose}
    />
  );
}
