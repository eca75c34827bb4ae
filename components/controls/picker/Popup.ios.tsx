import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, FlatList } from 'react-native';

import { Sheet } from '@/components/overlays/Sheet';

import { DropdownPopup } from './DropdownPopup';
import type { PopupProps } from './Popup.types';

/** To VoiceOver the dropdown's open list is a single element, so its users get a sheet. */
export function Popup<Item>(props: PopupProps<Item>): ReactNode {
  const [voiceOver, setVoiceOver] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setVoiceOver);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setVoiceOver);
    return () => subscription.remove();
  }, []);
  if (!voiceOver) return <DropdownPopup {...props} />;

  const { title, items, search, renderItem, empty, onPick, onClose, children } = props;
  return (
    <>
      {children}
      {items && (
        <Sheet title={title} ownScroll onClose={onClose}>
          {search}
          <FlatList
            data={items}
            renderItem={({ item }) => renderItem(item, () => onPick(item))}
            ListEmptyComponent={empty}
            keyboardShouldPersistTaps="handled"
          />
        </Sheet>
      )}
    </>
  );
}
