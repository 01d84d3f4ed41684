import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns the ref for a list that goes back to its top whenever `scrollKey` changes. */
export function useScrollReset<Row>(scrollKey: string | undefined): RefObject<FlashListRef<Row> | null> {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);
  return listRef;
}
