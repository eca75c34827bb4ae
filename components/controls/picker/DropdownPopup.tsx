import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { useContentWidth } from '@/components/layout/Columns';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { themedStyles, useColors } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

import { nameDialogAround } from './name-dialog';
import type { PopupProps } from './Popup.types';

/** The dropdown sets no roles, so the trigger and the rows inside it are our own. */
export function DropdownPopup<Item>({
  title,
  items,
  search,
  renderItem,
  empty,
  onOpen,
  onPick,
  onClose,
  children,
}: PopupProps<Item>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const width = useContentWidth();
  const dropdown = useRef<IDropdownRef>(null);

  const open = items !== null;
  useEffect(() => {
    const list = dropdown.current;
    if (!open || !list) return;
    list.open();
    return list.close;
  }, [open]);

  function pick(item: Item): void {
    // At once, so that the list can't take focus back from a field that the choice adds.
    dropdown.current?.close();
    onPick(item);
  }

  // A searchable list hangs from the top, clear of the keyboard. Any other sits under the thumb.
  const placement = search
    ? { top: insets.top + SPACE.md, maxHeight: screen.height * 0.52 }
    : { bottom: insets.bottom + SPACE.sm, maxHeight: screen.height * 0.7 };

  return (
    <Dropdown
      ref={dropdown}
      mode="auto"
      // The dropdown writes to its items, so each goes in a wrapper.
      data={items?.map((item) => ({ item })) ?? []}
      labelField="none"
      valueField="item"
      onChange={({ item }: { item: Item }) => onPick(item)}
      onFocus={() => open || onOpen()}
      onBlur={onClose}
      placeholder=""
      placeholderStyle={styles.hidden}
      selectedTextStyle={styles.hidden}
      renderLeftIcon={() => <View style={styles.trigger}>{children}</View>}
      renderRightIcon={() => null}
      search
      renderInputSearch={() => (
        <Row gap="xs" style={styles.head}>
          <View ref={(content) => nameDialogAround(content, title)} style={styles.name}>
            {search || (
              <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                {title}
              </Text>
            )}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
      )}
      renderItem={({ item }: { item: Item }) => renderItem(item, () => pick(item))}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: 'Choices',
        ListEmptyComponent: empty,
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
}));
