import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Photo } from '@/libs/records/photo';
import { SIZE } from '@/theme/space';

import { StoredPhoto } from './StoredPhoto';

interface Props {
  photos: readonly Photo[];
  index: number;
  onIndex: (index: number) => void;
}

/** Photos side by side, a swipe apart. */
export function PhotoPager({ photos, index, onIndex }: Props): ReactNode {
  const width = Math.min(useWindowDimensions().width, SIZE.column);
  const list = useRef<FlatList<Photo>>(null);
  const [first] = useState(index);
  const [height, setHeight] = useState(0);
  const swipedTo = useRef(index);

  useEffect(() => {
    if (index !== swipedTo.current) list.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  return (
    <FlatList
      ref={list}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={photos}
      renderItem={({ item }) => (
        <View style={{ width, height }}>
          <StoredPhoto whole photo={item} />
        </View>
      )}
      getItemLayout={(_, at) => ({ index: at, length: width, offset: at * width })}
      initialScrollIndex={first}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      initialNumToRender={1}
      windowSize={3}
      onScroll={({ nativeEvent }) => {
        swipedTo.current = Math.max(0, Math.round(nativeEvent.contentOffset.x / width));
        onIndex(swipedTo.current);
      }}
    />
  );
}
