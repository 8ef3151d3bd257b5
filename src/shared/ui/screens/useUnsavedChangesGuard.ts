import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import type { ConfirmationRequest } from '../../services/nativeControls';
import { useServices } from '../../services/ServicesContext';

const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is removed by Back, a swipe or Android's back button.
 * Call `allowLeaving` after a successful save or delete, before navigating.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const { nativeControls } = useServices();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  const confirmRemoval = async (action: NavigationAction) => {
    if (
      isLeavingAllowedRef.current ||
      (await nativeControls.requestConfirmation(DISCARD_REQUEST))
    ) {
      navigation.dispatch(action);
    }
  };

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmRemoval(data.action));

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
