import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

const RESTING_DRAW_DISTANCE = 50;
/** FlashList's default on iOS and Android. */
const SCROLLING_DRAW_DISTANCE = 250;

interface FilteredListProps<Row> extends Pick<FlashListProps<Row>, 'drawDistance' | 'onScroll'> {
  ref: RefObject<FlashListRef<Row> | null>;
}

/**
 * Returns the props of a list that goes back to its top whenever `scrollKey` changes. Until it is scrolled, it
 * renders few rows outside the viewport, since the next keystroke would replace them.
 */
export function useFilteredListProps<Row>(scrollKey: string | undefined): FilteredListProps<Row> {
  const ref = useRef<FlashListRef<Row>>(null);
  const [scrolledKey, setScrolledKey] = useState<string>();
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);
  return {
    ref,
    drawDistance: scrolledKey === scrollKey ? SCROLLING_DRAW_DISTANCE : RESTING_DRAW_DISTANCE,
    onScroll: ({ nativeEvent }) => {
      if (nativeEvent.contentOffset.y > 0) setScrolledKey(scrollKey);
    },
  };
}
