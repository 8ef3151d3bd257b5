import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ACCENT_NAMES, type AccentName, ACCENTS } from '@/shared/theme/accents';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from '@/shared/ui/touchTarget';

const SWATCH_SIZE = 38;

interface AccentPickerProps {
  value: AccentName;
  onChange: (accent: AccentName) => void;
}

export function AccentPicker({ onChange, value }: AccentPickerProps) {
  return (
    <View role="radiogroup" aria-label="Accent color" style={styles.group}>
      {ACCENT_NAMES.map((accent) => (
        <Pressable
          key={accent}
          role="radio"
          aria-label={ACCENTS[accent].label}
          aria-checked={accent === value}
          onPress={() => onChange(accent)}
          style={({ pressed }) => [styles.option, pressed && styles.pressed]}
        >
          <View style={styles.swatch(accent)}>
            {accent === value && <Icon name="check" size={20} tone="onAccent" />}
          </View>
          <Text
            variant={accent === value ? 'captionStrong' : 'caption'}
            tone={accent === value ? 'primary' : 'secondary'}
          >
            {ACCENTS[accent].label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: theme.spacing.sm,
    rowGap: theme.spacing.md,
  },
  option: { alignItems: 'center', gap: theme.spacing.xs, minWidth: MIN_TOUCH_TARGET },
  swatch: (accent: AccentName) => ({
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: theme.radii.pill,
    backgroundColor: ACCENTS[accent][theme.isDark ? 'dark' : 'light'].accent,
  }),
  pressed: { opacity: PRESSED_OPACITY },
}));
