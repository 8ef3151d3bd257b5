import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getProgress } from '@/entities/progress/lib/progress';
import { describeEarnedHours, getStatusLabel } from '@/entities/progress/lib/statusLabel';
import type { CredentialTotals, Progress } from '@/entities/progress/model';
import { Icon } from '@/shared/ui/Icon';
import { OptionSheet } from '@/shared/ui/sheets/OptionSheet';
import { MAX_BAR_FONT_SCALE, Text } from '@/shared/ui/Text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from '@/shared/ui/touchTarget';

import { formatCycleName } from '../../lib/cycles';

interface CycleSelectorProps {
  totals: CredentialTotals;
  progress: Progress;
}

export function CycleSelector({ progress, totals }: CycleSelectorProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { credential, cycle, today } = progress;
  const options = credential.cycles
    .map(({ cycleIndex }) => getProgress(totals, today, cycleIndex))
    .map((option) => ({
      value: option.cycle.cycleIndex,
      label: formatCycleName(option.cycle),
      description: `${describeEarnedHours(option)} · ${getStatusLabel(option)}`,
    }))
    .reverse();

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${credential.name}, cycle ${formatCycleName(cycle)}`}
        accessibilityHint="Choose another cycle"
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text
          variant="bodyStrong"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {credential.name}
        </Text>
        <View style={styles.cycleRow}>
          <Text
            variant="captionStrong"
            tone="accent"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.cycleName}
          >
            {formatCycleName(cycle)}
          </Text>
          <Icon name="chevronDown" size={14} tone="accent" />
        </View>
      </Pressable>
      <OptionSheet
        title="Cycle"
        isVisible={isSheetOpen}
        options={options}
        value={cycle.cycleIndex}
        onSelect={(cycleIndex) => router.setParams({ cycleIndex: String(cycleIndex) })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  cycleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
  },
  cycleName: { flexShrink: 1 },
}));
