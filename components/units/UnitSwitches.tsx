import type { ReactNode } from 'react';

import type { Choice } from '@/components/controls/Segmented';
import { SegmentedRow } from '@/components/controls/SegmentedRow';
import { Stack } from '@/components/layout/Stack';
import type { IconName } from '@/components/text/Icon';
import type { Settings } from '@/libs/records/settings';
import { useSetting, useUpdateSettings } from '@/providers/settings';

type UnitSetting = 'gravityUnit' | 'tempUnit' | 'volumeUnit' | 'massUnit';

interface UnitSwitchProps {
  setting: UnitSetting;
  label: string;
  icon: IconName;
  /** A choice's caption spells out the unit while it is chosen. */
  choices: readonly Choice<Settings[UnitSetting]>[];
}

export const GRAVITY_CHOICES: readonly Choice<Settings['gravityUnit']>[] = [
  { value: 'sg', label: 'SG', caption: 'Specific gravity' },
  { value: 'plato', label: 'Plato', caption: 'Degrees Plato' },
  { value: 'brix', label: 'Brix', caption: 'Degrees Brix' },
];

const SWITCHES: readonly UnitSwitchProps[] = [
  {
    setting: 'gravityUnit',
    label: 'Gravity',
    icon: 'test-tube',
    choices: GRAVITY_CHOICES,
  },
  {
    setting: 'tempUnit',
    label: 'Temperature',
    icon: 'thermometer',
    choices: [
      { value: 'c', label: '°C', caption: 'Celsius' },
      { value: 'f', label: '°F', caption: 'Fahrenheit' },
    ],
  },
  {
    setting: 'volumeUnit',
    label: 'Volume',
    icon: 'cup-water',
    choices: [
      { value: 'l', label: 'L', caption: 'Litres' },
      { value: 'gal', label: 'US gal', caption: 'US gallons' },
    ],
  },
  {
    setting: 'massUnit',
    label: 'Mass',
    icon: 'weight',
    choices: [
      { value: 'kg', label: 'kg', caption: 'With g and bar' },
      { value: 'lb', label: 'lb', caption: 'With oz and psi' },
    ],
  },
];

/** The four unit switches, for the unit pill and for Settings. */
export function UnitSwitches(): ReactNode {
  return (
    <Stack gap="md">
      {SWITCHES.map((props) => (
        <UnitSwitch key={props.setting} {...props} />
      ))}
    </Stack>
  );
}

function UnitSwitch({ setting, label, icon, choices }: UnitSwitchProps): ReactNode {
  const value = useSetting(setting);
  const update = useUpdateSettings();
  return (
    <SegmentedRow
      icon={icon}
      name={label}
      label={`${label} unit`}
      choices={choices}
      value={value}
      onChange={(unit) => update({ [setting]: unit })}
    />
  );
}
