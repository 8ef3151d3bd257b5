import { useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ListRow, type ListRowProps } from './ListRow';

const SWIPE_THRESHOLD = 88;

interface SwipeAction {
  label: string;
  /** The name of the equivalent button, such as "Dismiss Sepsis Update". */
  accessibilityLabel: string;
  icon?: IconName;
  /** Must remove the row from its list. */
  onPress: () => void;
}

interface SwipeableRowProps extends ListRowProps {
  action: SwipeAction;
}

/** A `ListRow` that is removed by a swipe to the left or by its trailing button. */
export function SwipeableRow({ action, onPress, ...rowProps }: SwipeableRowProps) {
  const icon = action.icon ?? 'close';
  // Presses are ignored during a swipe so that releasing it does not also open the row.
  const [isSwiping, setIsSwiping] = useState(false);

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name={icon} size={20} tone="danger" />
      <Text variant="calloutStrong" tone="danger">
        {action.label}
      </Text>
    </View>
  );

  return (
    <ReanimatedSwipeable
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => action.onPress()}
    >
      <View style={styles.row}>
        <View style={styles.content}>
          <ListRow
            accessory={null}
            {...rowProps}
            onPress={onPress && (() => !isSwiping && onPress())}
          />
        </View>
        <IconButton
          icon={icon}
          iconSize={20}
          tone="secondary"
          accessibilityLabel={action.accessibilityLabel}
          onPress={action.onPress}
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
