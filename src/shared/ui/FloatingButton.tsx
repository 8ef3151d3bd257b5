import { StyleSheet } from 'react-native-unistyles';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';

interface FloatingButtonProps extends Pick<
  ButtonProps,
  'accessibilityLabel' | 'label' | 'onPress'
> {
  icon: IconName;
}

/** Positioned by the `floatingButton` slot of `TabScreen`. */
export function FloatingButton(props: FloatingButtonProps) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create((theme) => ({
  button: { minHeight: 56, boxShadow: theme.floatingShadow },
}));
