import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, TONE_ROLES } from '@/shared/theme/tones';
import { Icon } from '@/shared/ui/Icon';
import { MAX_BAR_FONT_SCALE, Text } from '@/shared/ui/Text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from '@/shared/ui/touchTarget';

import { useSyncStatus } from '../lib/useSyncStatus';

export function SyncChip() {
  const status = useSyncStatus();
  // On the Dashboard, color is for what needs attention.
  const tone = status.tone === 'danger' || status.tone === 'warning' ? status.tone : 'neutral';

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={status.summary}
        accessibilityHint="Opens sync settings"
        onPress={() => router.navigate('/settings/sync')}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={styles.pill(tone)}>
          <Icon name={status.icon} size={14} tone={tone} />
          <Text
            variant="badge"
            tone={tone}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {status.summary}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The width does not depend on the label, so a change of state never reflows the header.
  container: { flexGrow: 1, flexBasis: 120, alignItems: 'flex-end' },
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_TARGET },
  pill: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors[TONE_ROLES[tone].container],
  }),
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
}));
