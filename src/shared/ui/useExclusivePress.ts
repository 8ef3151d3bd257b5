import { useRef, useState } from 'react';

/** The return value is ignored unless it is a promise. */
export type PressHandler = () => unknown;

/** Ignores presses while the promise returned by `onPress` is pending. */
export function useExclusivePress(onPress: PressHandler | undefined) {
  // A second press can arrive before the state update renders, so the lock is a ref.
  const isLockedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const handlePress = () => {
    if (isLockedRef.current) {
      return;
    }
    const result = onPress?.();
    if (result instanceof Promise) {
      isLockedRef.current = true;
      setIsPending(true);
      void result.finally(() => {
        isLockedRef.current = false;
        setIsPending(false);
      });
    }
  };

  return { handlePress, isPending };
}
