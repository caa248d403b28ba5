import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ListItem } from '../utils/listItems';
import type { StopTab } from './useStopTab';

function getStickyHeaderHeight(list: FlashListRef<ListItem>, items: ListItem[]): number {
  return list.getLayout(items.findIndex(({ type }) => type === 'group'))?.height ?? 0;
}

/** The first stop with at least half of its row below the sticky header, or else the last stop. */
function findTopStopItem(list: FlashListRef<ListItem>, items: ListItem[], scrollOffset: number): ListItem | undefined {
  const top = scrollOffset - list.getFirstItemOffset() + getStickyHeaderHeight(list, items);
  for (let index = Math.max(0, list.getFirstVisibleIndex()); index < items.length; index++) {
    const layout = list.getLayout(index);
    if (items[index].type === 'stop' && layout && layout.y + layout.height / 2 > top) {
      return items[index];
    }
  }
  return items.findLast(({ type }) => type === 'stop');
}

/** List props that select the top row on scroll, and scroll to a stop selected on the map or the rail. */
export function useScrollSelection(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
  { selection, selectedStop, selectStop, stops }: StopTab,
): Pick<FlashListProps<ListItem>, 'onLoad' | 'onScroll'> {
  const programmaticScrollCount = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);

  const scrollToSelection = useEffectEvent(async () => {
    const list = listRef.current;
    const index = items.findIndex(({ key }) => key === selectedStop?.key);
    if (list === null || index === -1) {
      return;
    }
    if (selectedStop === stops[0]) {
      list.scrollToTop({ animated: false });
      return;
    }
    programmaticScrollCount.current += 1;
    await list.scrollToIndex({ index, animated: false, viewOffset: -getStickyHeaderHeight(list, items) });
    programmaticScrollCount.current -= 1;
  });

  // The key also changes without a new `selection`, when a nearer stop arrives in a list that is filling in.
  const selectedKey = selectedStop?.key;
  useEffect(() => {
    if (isLoaded && selection.shouldScroll) {
      void scrollToSelection();
    }
  }, [isLoaded, selection, selectedKey]);

  return {
    onLoad: () => setIsLoaded(true),
    onScroll: ({ nativeEvent }) => {
      if (listRef.current === null || programmaticScrollCount.current > 0) {
        return;
      }
      const item = findTopStopItem(listRef.current, items, nativeEvent.contentOffset.y);
      if (item?.type === 'stop' && item.key !== selectedStop?.key) {
        selectStop(item.stop);
      }
    },
  };
}
