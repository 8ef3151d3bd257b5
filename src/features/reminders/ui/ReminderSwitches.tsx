import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DEADLINE_OFFSETS, type ReminderSetting } from '@/entities/reminderSetting/model';
import type { ReminderSettingChanges } from '@/entities/reminderSetting/service';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { SwitchRow } from '@/shared/ui/lists/SwitchRow';

import { RENEWAL_OFFSETS } from '../lib/credentialReminders';

interface SwitchProps {
  credentialName: string;
  setting: ReminderSetting;
  onChange: (changes: ReminderSettingChanges) => void;
}

export function PaceSwitch({ credentialName, onChange, setting }: SwitchProps) {
  return (
    <SwitchRow
      title="Pace reminder"
      subtitle="Only when you’re behind"
      accessibilityLabel={`Pace reminder for ${credentialName}`}
      isOn={setting.paceOn}
      onChange={(paceOn) => onChange({ paceOn })}
    />
  );
}

export function DeadlineSwitch({ credentialName, onChange, setting }: SwitchProps) {
  const { deadlineOffsets } = setting;
  const toggleOffset = (toggledOffset: number) =>
    onChange({
      deadlineOffsets: deadlineOffsets.includes(toggledOffset)
        ? deadlineOffsets.filter((offset) => offset !== toggledOffset)
        : [...deadlineOffsets, toggledOffset],
    });

  return (
    <View>
      <SwitchRow
        title="Deadline reminder"
        subtitle="Before your CE is due, if hours are short"
        accessibilityLabel={`Deadline reminder for ${credentialName}`}
        isOn={deadlineOffsets.length > 0}
        onChange={(isOn) => onChange({ deadlineOffsets: isOn ? DEADLINE_OFFSETS : [] })}
      />
      {deadlineOffsets.length > 0 && (
        <View
          role="group"
          aria-label={`Deadline reminders for ${credentialName}`}
          style={styles.options}
        >
          <ChipGroup>
            {DEADLINE_OFFSETS.map((offset) => (
              <Chip
                key={offset}
                role="checkbox"
                label={`${offset} days`}
                accessibilityLabel={`${offset} days before`}
                isSelected={deadlineOffsets.includes(offset)}
                onPress={() => toggleOffset(offset)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

export function RenewalSwitch({
  credentialName,
  hasHours,
  onChange,
  setting,
}: SwitchProps & { hasHours: boolean }) {
  return (
    <SwitchRow
      title="Renewal reminder"
      subtitle={`${RENEWAL_OFFSETS.join(' and ')} days before${hasHours ? ', if hours are met' : ' it expires'}`}
      accessibilityLabel={`Renewal reminder for ${credentialName}`}
      isOn={setting.renewalOn}
      onChange={(renewalOn) => onChange({ renewalOn })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  options: {
    marginTop: -theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.sm,
  },
}));
