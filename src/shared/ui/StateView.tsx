import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';

/** In a shorter window, a full-size illustration would push the action out of view. */
const MIN_FULL_SIZE_HEIGHT = 600;

type StateAction = Pick<ButtonProps, 'icon' | 'isBusy' | 'label' | 'onPress'>;

interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  primaryAction?: StateAction;
  secondaryAction?: StateAction;
  /** Uses a smaller illustration, for a state inside a section or a sheet. */
  isCompact?: boolean;
  /** Rendered between the message and the actions. */
  children?: ReactNode;
}

/** An empty, loading or error state. It needs no provider, so it can report a start-up failure. */
export function StateView({
  children,
  illustration,
  isCompact = false,
  message,
  primaryAction,
  secondaryAction,
  title,
}: StateViewProps) {
  const { fontScale, height } = useWindowDimensions();
  const isFullSize = !isCompact && height / fontScale >= MIN_FULL_SIZE_HEIGHT;

  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={isFullSize ? 232 : 148} />
      <View style={styles.group}>
        <Text role="heading" variant={isCompact ? 'section' : 'headline'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.group}>{children}</View>}
      {(primaryAction || secondaryAction) && (
        <View style={styles.group}>
          {primaryAction && <Button {...primaryAction} />}
          {secondaryAction && <Button {...secondaryAction} variant="plain" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xl,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xl,
  },
  group: { width: '100%', maxWidth: 400, gap: theme.spacing.sm },
}));
