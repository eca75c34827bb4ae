import { useScrollToTop } from '@react-navigation/native';
import { startTransition, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, type FlatListProps } from 'react-native';

import { SIZE } from '@/theme/space';

/** A pause this long means that typing has stopped. */
const PAUSE_MS = 250;
/** The least that the bars above and below a list take. */
const BARS_HEIGHT = 160;

interface Props<Item> extends FlatListProps<Item> {
  data: readonly Item[];
  /** The least height of a row. */
  rowHeight?: number;
  /** Stands for the search and filters. When it changes, the list goes back to its top. */
  showing?: string;
}

/** New results refill the rows that are there, which is cheaper than making others. */
const byPosition = (_item: unknown, index: number): string => String(index);

/**
 * A screen's virtualised list. Opening it or typing a letter draws one screenful, however many
 * items there are; the rows further down follow at the first pause or scroll.
 */
export function List<Item>({
  data,
  rowHeight = SIZE.row,
  showing = '',
  contentContainerStyle,
  ...props
}: Props<Item>): ReactNode {
  const rows = Math.max(1, Math.ceil((useWindowDimensions().height - BARS_HEIGHT) / rowHeight));
  const list = useRef<FlatList<Item>>(null);
  const scrolled = useRef(false);
  const [pausedOn, setPausedOn] = useState<string | null>(null);
  useScrollToTop(list);

  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => startTransition(() => setPausedOn(showing)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [showing]);

  return (
    <FlatList
      ref={list}
      data={pausedOn === showing ? data : data.slice(0, rows * (props.numColumns ?? 1))}
      keyExtractor={byPosition}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y > 0;
        if (scrolled.current) setPausedOn(showing);
      }}
      onTouchMove={() => setPausedOn(showing)}
      initialNumToRender={rows}
      maxToRenderPerBatch={rows}
      windowSize={9}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { flexGrow: 1 } });
