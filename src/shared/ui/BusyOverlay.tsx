import { Modal, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from './Spinner';
import { Text } from './Text';

interface BusyOverlayProps {
  isVisible: boolean;
  message: string;
}

/** A modal that blocks input. On iOS, hide it before presenting another modal or a share sheet. */
export function BusyOverlay({ isVisible, message }: BusyOverlayProps) {
  if (!isVisible) {
    return null;
  }
  return (
    <Modal aria-label={message} transparent statusBarTranslucent navigationBarTranslucent>
      <View style={styles.container}>
        <View accessible role="alert" aria-label={message} aria-live="polite" style={styles.panel}>
          <Spinner size="large" />
          <Text variant="bodyStrong" align="center">
            {message}
          </Text>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.xxl,
    backgroundColor: theme.colors.scrim,
  },
  panel: {
    gap: theme.spacing.lg,
    minWidth: 180,
    padding: theme.spacing.xl,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
  },
}));
