import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

interface Props<Item> extends FlatListProps<Item> {
  /** Stands for the search and filters. When it changes, the list goes back to its top. */
  showing?: unknown;
}

/** A screen's virtualised list of records. A second tap on the tab scrolls it to the top. */
export function List<Item extends { id: string }>({
  showing,
  contentContainerStyle,
  ...props
}: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  const scrolled = useRef(false);
  useScrollToTop(list);
  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [showing]);

  return (
    <FlatList
      ref={list}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y > 0;
      }}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
