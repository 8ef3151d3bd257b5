import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from './Button';
import { guardAgainstDoubleTap } from './DoubleTapGuard';
import { playSaveHaptic } from './playSaveHaptic';

const SAVED_LABEL = 'Saved';

export type NavigateAway = () => void;

interface SaveButtonProps {
  label: string;
  /** Resolves after the commit, or to undefined when nothing was saved. */
  onSave: () => Promise<NavigateAway | undefined>;
}

/** Saves a form once, paints the confirmation, and then navigates. */
export function SaveButton({ label, onSave }: SaveButtonProps) {
  // The screen accepts presses during its exit transition.
  const isSavedRef = useRef(false);
  const [savedResult, setSavedResult] = useState<{ navigateAway: NavigateAway }>();
  // Rendering the next screen takes longer than the commit, so it follows the confirmation's paint.
  const paintedResult = useDeferredValue(savedResult);

  useEffect(() => {
    paintedResult?.navigateAway();
  }, [paintedResult]);

  const saveForm = async () => {
    const navigateAway = await onSave();
    if (navigateAway) {
      isSavedRef.current = true;
      setSavedResult({ navigateAway });
      guardAgainstDoubleTap();
      playSaveHaptic();
      AccessibilityInfo.announceForAccessibility(SAVED_LABEL);
    }
  };

  return (
    <Button
      label={savedResult ? SAVED_LABEL : label}
      icon={savedResult && 'check'}
      onPress={() => !isSavedRef.current && saveForm()}
    />
  );
}
