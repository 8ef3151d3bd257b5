import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '../theme/tones';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { PressHandler } from './useExclusivePress';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  danger: 'error',
  neutral: 'info',
  success: 'checkCircle',
  warning: 'warning',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
}

export function Banner({ action, icon, message, title, tone = 'neutral' }: BannerProps) {
  return (
    <Card tone={tone} style={styles.banner}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <View style={styles.content}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.text}>
          {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
          <Text variant="callout">{message}</Text>
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} tone={tone === 'neutral' ? 'accent' : tone} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: { flexDirection: 'row', gap: theme.spacing.md },
  content: { flex: 1 },
  text: { gap: theme.spacing.xxs },
  action: {
    alignItems: 'flex-start',
    marginLeft: -theme.spacing.sm,
    marginBottom: -theme.spacing.md,
  },
}));
