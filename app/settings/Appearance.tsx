import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FIRST_SCREENS } from '@/app/navigation/routes';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Segmented, type Choice } from '@/components/controls/Segmented';
import { Row, Stack } from '@/components/layout/Stack';
import { useRoomFor } from '@/components/layout/use-room';
import { Sheet } from '@/components/overlays/Sheet';
import { TABS, type Settings, type Tab } from '@/libs/records/settings';
import { useSetting, useUpdateSettings } from '@/providers/settings';
import { SPACE } from '@/theme/space';

import { SettingRow } from './parts/SettingRow';
import { SheetRow } from './parts/SheetRow';

/** Below this width, at the user's text size, the themes move under their name. */
const SIDE_BY_SIDE_WIDTH = 380;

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
  const roomy = useRoomFor(SIDE_BY_SIDE_WIDTH);
  const caption = THEMES.find(({ value }) => value === theme)?.caption ?? '';
  return (
    <Stack>
      <Row wrap style={styles.theme}>
        <View style={roomy ? styles.name : styles.nameAbove}>
          <SettingRow icon="circle-half-full" label="Theme" caption={caption} />
        </View>
        <View style={styles.control}>
          <Segmented
            label="Theme"
            choices={THEMES}
            value={theme}
            onChange={(choice) => update({ theme: choice })}
          />
        </View>
      </Row>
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
  theme: { rowGap: 0 },
  name: { minWidth: 140 },
  nameAbove: { width: '100%' },
  control: { flexGrow: 1, flexBasis: 200 },
  choices: { marginBottom: SPACE.gutter },
});
