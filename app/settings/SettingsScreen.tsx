import type { ReactNode } from 'react';

import { useOpen } from '@/app/navigation/use-open';
import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { UnitSwitches } from '@/components/units/UnitSwitches';

import { Appearance } from './Appearance';
import { Instruments } from './Instruments';
import { JournalSections } from './JournalSections';
import { SettingRow } from './parts/SettingRow';

export function SettingsScreen(): ReactNode {
  const open = useOpen();
  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollBody gap="lg">
        <Section title="Units">
          <UnitSwitches />
        </Section>
        <Section title="Appearance" gap="xs">
          <Appearance />
        </Section>
        <Section title="Instruments" gap="xs">
          <Instruments />
        </Section>
        <AfterFirstPaint>
          <JournalSections />
          <Section title="About" gap="xs">
            <SettingRow
              icon="information-outline"
              label="About Gylebook"
              caption="Version, privacy and credits"
              onPress={() => open('About')}
            />
          </Section>
        </AfterFirstPaint>
      </ScrollBody>
    </Screen>
  );
}
