import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Calls `onBack` in place of closing the screen on Android's back button and the iOS edge swipe. */
export function BackInterceptor({ onBack }: { onBack: () => void }) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? onBack() : navigation.dispatch(action),
  );
  return null;
}
