import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { useContentWidth } from '@/components/layout/Columns';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { themedStyles, useColors } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

import { ChoiceRow } from './ChoiceRow';
import { nameDialogAround } from './name-dialog';
import { SearchField } from './SearchField';
import type { Choice } from './Segmented';

export interface PickerProps<Value> {
  /** Heads the open list. With search, it is the search field's placeholder. */
  title: string;
  /** A function makes the list searchable. */
  choices: readonly Choice<Value>[] | ((query: string) => readonly Choice<Value>[]);
  chosen: readonly Value[];
  onPick: (value: Value) => void;
}

interface Props<Value> extends PickerProps<Value> {
  /** Draws the closed picker. */
  children: (open: () => void) => ReactNode;
}

/** A choice from a list. The dropdown sets no roles, so its trigger and rows are our own. */
export function Picker<Value>({
  title,
  choices,
  chosen,
  onPick,
  children,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const width = useContentWidth();
  const dropdown = useRef<IDropdownRef>(null);
  // Null while the list is closed.
  const [query, setQuery] = useState<string | null>(null);

  const searchable = typeof choices === 'function';
  const shown = query === null ? [] : searchable ? choices(query) : choices;
  const close = (): void => dropdown.current?.close();
  const open = (): void => {
    Keyboard.dismiss();
    dropdown.current?.open();
  };

  // A searchable list hangs from the top, clear of the keyboard. Any other sits under the thumb.
  const placement = searchable
    ? { top: insets.top + SPACE.md, maxHeight: screen.height * 0.52 }
    : { bottom: insets.bottom + SPACE.sm, maxHeight: screen.height * 0.7 };

  return (
    <Dropdown
      ref={dropdown}
      mode="auto"
      // The dropdown writes to its items, so each choice goes in a wrapper.
      data={shown.map((choice) => ({ choice }))}
      labelField="none"
      valueField="choice"
      onChange={({ choice }: { choice: Choice<Value> }) => onPick(choice.value)}
      onFocus={() => setQuery('')}
      onBlur={() => setQuery(null)}
      placeholder=""
      placeholderStyle={styles.hidden}
      selectedTextStyle={styles.hidden}
      renderLeftIcon={() => <View style={styles.trigger}>{children(open)}</View>}
      renderRightIcon={() => null}
      search
      renderInputSearch={() => (
        <Row gap="xs" style={styles.head}>
          <View ref={(content) => nameDialogAround(content, title)} style={styles.name}>
            {' '}
            {searchable ? (
              <SearchField label={title} onSearch={setQuery} autoFocus />
            ) : (
              <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                {title}
              </Text>
            )}
          </View>
          <IconButton icon="close" label="Close" onPress={close} />
        </Row>
      )}
      renderItem={({ choice }: { choice: Choice<Value> }) => (
        <ChoiceRow
          label={choice.label}
          caption={choice.caption}
          chosen={chosen.includes(choice.value)}
          onPress={() => {
            close();
            onPick(choice.value);
          }}
        />
      )}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: 'Choices',
        ListEmptyComponent: (
          <View style={styles.empty}>
            <Text color="muted" centred>
              Nothing matches. Try fewer letters.
            </Text>
          </View>
        ),
      }}
      dropdownPosition="bottom"
      autoScroll={false}
      activeColor={colors.background}
      backgroundColor={colors.scrim}
      containerStyle={[styles.panel, placement, { width, left: (screen.width - width) / 2 }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  hidden: { display: 'none' },
  trigger: { flexGrow: 1, flexShrink: 1 },
  panel: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  head: { padding: SPACE.sm },
  name: { flex: 1 },
  title: { paddingLeft: SPACE.sm },
  empty: { padding: SPACE.lg },
}));
