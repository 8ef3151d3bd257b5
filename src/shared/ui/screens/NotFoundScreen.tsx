import { router } from 'expo-router';

import { StateView } from '../StateView';
import { StackScreen } from './StackScreen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  message = 'It may have been deleted, or the link may be out of date.',
  title = 'We can’t find that',
}: NotFoundScreenProps) {
  return (
    <StackScreen>
      <StateView
        illustration="notFound"
        title={title}
        message={message}
        primaryAction={{ label: 'Go to Dashboard', onPress: () => router.dismissTo('/') }}
      />
    </StackScreen>
  );
}
