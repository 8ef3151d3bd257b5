import { createContext, useDeferredValue, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SCROLLED_OFFSET = 12;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

interface ScreenBodyLayout {
  /** The height of whatever overlaps the end of the body: home bar, tab bar, floating button. */
  bottomInset: number;
  /** The height of the footer, which stays above the keyboard. */
  footerHeight: number;
  onScroll?: ScrollHandler;
}

export const ScreenBodyContext = createContext<ScreenBodyLayout>({
  bottomInset: 0,
  footerHeight: 0,
});

export function useIsScrolled(): [isScrolled: boolean, onScroll: ScrollHandler] {
  const [isScrolled, setIsScrolled] = useState(false);
  // The header's render then does not lengthen the frame in which a list recycles its rows.
  const wasScrolled = useDeferredValue(isScrolled);
  return [
    wasScrolled,
    (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET),
  ];
}
