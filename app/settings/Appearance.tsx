import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FIRST_SCREENS } from '@/app/navigation/routes';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import type { Choice } from '@/components/controls/Segmented';
import { SegmentedRow } from '@/components/controls/SegmentedRow';
import { Stack } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { TABS, type Settings, type Tab } from '@/libs/records/settings';
import { useSetting, useUpdateSettings } from '@/providers/settings';
import { SPACE } from '@/theme/space';

import { SheetRow } from './parts/SheetRow';

const THEMES: readonly Required<Choice<Settings['theme']>>[] = [
  { value: 'system', label: 'System', caption: 'As the device' },
  { value: 'light', label: 'Light', caption: 'Always light' },
  { value: 'dark', label: 'Dark', caption: 'Always dark' },
];

const TAB_CAPTIONS: Record<Tab, string> = {
  styles: 'Targets to brew to',
  ingredients: 'Hops and yeasts',
  calculators: 'The sums for brew day',
  batches: 'Your journal',
  settings: 'Units and backups',
};

export function Appearance(): ReactNode {
  const theme = useSetting('theme');
  const startTab = useSetting('startTab');
  const update = useUpdateSettings();
  return (
    <Stack>
      <View style={styles.theme}>
        <SegmentedRow
          icon="circle-half-full"
          name="Theme"
          label="Theme"
          switchWidth={200}
          choices={THEMES}
          value={theme}
          onChange={(choice) => update({ theme: choice })}
        />
      </View>
      <SheetRow
        icon="home-outline"
        label="Start screen"
        caption="Where the app opens"
        value={FIRST_SCREENS[startTab]}
        sheet={(close) => (
          <Sheet title="Start screen" ownScroll onClose={close}>
            <ScrollView role="radiogroup" aria-label="Start screen" style={styles.choices}>
              {TABS.map((tab) => (
                <ChoiceRow
                  key={tab}
                  label={FIRST_SCREENS[tab]}
                  caption={TAB_CAPTIONS[tab]}
                  chosen={tab === startTab}
                  onPress={() => {
                    update({ startTab: tab });
                    close();
                  }}
                />
              ))}
            </ScrollView>
          </Sheet>
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  theme: { paddingVertical: 6 },
  choices: { marginBottom: SPACE.gutter },
});
