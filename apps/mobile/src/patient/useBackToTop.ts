import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';

/** Scrolls to the top when its tab is pressed, and when one of `news` is new: that is where it stands. */
export function useBackToTop(news: string[]): RefObject<ScrollViewInstance | null> {
  const list = useRef<ScrollViewInstance>(null);
  const seen = useRef(news);
  const focused = useIsFocused();
  useScrollToTop(list);
  useEffect(() => {
    if (!focused) return;
    if (news.some((one) => !seen.current.includes(one)))
      list.current?.scrollTo({ y: 0, animated: false });
    seen.current = news;
  });
  return list;
}
