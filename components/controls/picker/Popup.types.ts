import type { ReactElement, ReactNode } from 'react';

/** What shows a picker's list over the screen. */
export interface PopupProps<Item> {
  title: string;
  /** Null while it is closed. */
  items: readonly Item[] | null;
  search: ReactNode;
  renderItem: (item: Item, pick: () => void) => ReactElement;
  empty: ReactElement;
  onOpen: () => void;
  onPick: (item: Item) => void;
  onClose: () => void;
  /** The closed picker. */
  children: ReactNode;
}
