import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, TONE_ROLES } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ icon, label, tone = 'neutral' }: BadgeProps) {
  return (
    // The outer row keeps the pill at its content width without overriding the parent's alignment.
    <View style={styles.row}>
      <View style={styles.pill(tone)}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="badge" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: (tone: Tone) => ({
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors[TONE_ROLES[tone].container],
  }),
  label: { flexShrink: 1 },
}));
