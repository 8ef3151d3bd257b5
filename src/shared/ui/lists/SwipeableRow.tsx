import type { ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const SWIPE_THRESHOLD = 88;

interface SwipeableRowProps {
  actionLabel: string;
  /** The name of the equivalent button, such as "Dismiss Sepsis Update". */
  accessibilityLabel: string;
  icon?: IconName;
  /** Must remove the row from its list. */
  onAction: () => void;
  children: ReactNode;
}

/** A row that is removed by a swipe to the left or by its trailing button. */
export function SwipeableRow({
  accessibilityLabel,
  actionLabel,
  children,
  icon = 'close',
  onAction,
}: SwipeableRowProps) {
  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name={icon} size={20} tone="danger" />
      <Text variant="calloutStrong" tone="danger">
        {actionLabel}
      </Text>
    </View>
  );

  return (
    <ReanimatedSwipeable
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpen={() => onAction()}
    >
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        <IconButton
          icon={icon}
          iconSize={20}
          tone="secondary"
          accessibilityLabel={accessibilityLabel}
          onPress={onAction}
        />
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: theme.spacing.xs,
    backgroundColor: theme.colors.card,
  },
  content: { flex: 1, marginRight: -theme.spacing.md },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.dangerContainer,
  },
}));
