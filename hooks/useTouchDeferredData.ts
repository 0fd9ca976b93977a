import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

type ListProps = Pick<
  ScrollViewProps,
  | 'onTouchStart'
  | 'onTouchEnd'
  | 'onTouchCancel'
  | 'onScrollBeginDrag'
  | 'onScrollEndDrag'
  | 'onScroll'
> & { maintainVisibleContentPosition: { disabled: boolean } };

/** Defers changes of `data` during a touch or drag on the list that receives the returned props. */
export function useTouchDeferredData<Data>(data: Data): [Data, ListProps] {
  const [isTouched, setIsTouched] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const [isAtTop, setIsAtTop] = useState(true);
  const [shownData, setShownData] = useState(data);
  if (data !== shownData && !isTouched && !isDragged) setShownData(data);

  return [
    shownData,
    {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      // The start of a drag cancels the touch.
      onTouchCancel: () => setIsTouched(false),
      onScrollBeginDrag: () => setIsDragged(true),
      onScrollEndDrag: () => setIsDragged(false),
      onScroll: ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0),
      // At the top, keeping the position would hide the rows that a refresh adds.
      maintainVisibleContentPosition: { disabled: isAtTop },
    },
  ];
}
