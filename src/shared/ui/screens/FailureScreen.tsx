import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StateView } from '../StateView';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => unknown;
}

/** Needs no provider and no navigator, so it can replace the whole app. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StateView
        illustration="error"
        title={title}
        message={message}
        primaryAction={{ label: 'Retry', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: {
    flexGrow: 1,
    paddingTop: insets.top + theme.spacing.lg,
    paddingBottom: insets.bottom + theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
  },
}));
