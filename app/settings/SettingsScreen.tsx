import type { ReactNode } from 'react';

import { Segmented } from '@/components/controls/Segmented';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { UnitSwitches } from '@/components/units/UnitSwitches';
import { useSetting, useUpdateSettings } from '@/providers/settings';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactNode {
  const update = useUpdateSettings();
  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollBody gap="lg">
        <Section title="Units">
          <UnitSwitches />
        </Section>
        <Section title="Theme">
          <Segmented
            label="Theme"
            choices={THEMES}
            value={useSetting('theme')}
            onChange={(theme) => update({ theme })}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
