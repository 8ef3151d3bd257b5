import { View } from 'react-native';
import SpinnerOverlay from 'react-native-loading-spinner-overlay';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Spinner } from './Spinner';
import { Text } from './Text';

interface BusyOverlayProps {
  isVisible: boolean;
  message: string;
}

/** A modal that blocks input. On iOS, hide it before presenting another modal or a share sheet. */
export function BusyOverlay({ isVisible, message }: BusyOverlayProps) {
  const { theme } = useUnistyles();
  return (
    // Without `spinnerKey`, each render remounts the content and resets the screen reader's focus.
    <SpinnerOverlay spinnerKey="busy" visible={isVisible} overlayColor={theme.colors.scrim}>
      <View style={styles.container}>
        <View accessible role="alert" aria-label={message} aria-live="polite" style={styles.panel}>
          <Spinner size="large" />
          <Text variant="bodyStrong" align="center">
            {message}
          </Text>
        </View>
      </View>
    </SpinnerOverlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.xxl,
  },
  panel: {
    gap: theme.spacing.lg,
    minWidth: 180,
    padding: theme.spacing.xl,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
  },
}));
