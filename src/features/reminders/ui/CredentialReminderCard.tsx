import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tier } from '@/entities/entitlement/model';
import {
  type ReminderSettingChanges,
  updateReminderSetting,
} from '@/entities/reminderSetting/service';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Icon } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { RowContent } from '@/shared/ui/lists/RowContent';
import { RowFrame } from '@/shared/ui/lists/RowFrame';
import { tryWrite } from '@/shared/ui/toast/writeWithUndo';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

import type { ReminderSource } from '../lib/credentialReminders';
import { requiresHours } from '../lib/reminderOverview';
import { CadenceRow } from './CadenceRow';
import { DeadlineSwitch, PaceSwitch, RenewalSwitch } from './ReminderSwitches';

interface CredentialReminderCardProps {
  source: ReminderSource;
  nextReminder: { isUpcoming: boolean; text: string };
  tier: Tier;
  isExpanded: boolean;
  onToggle: () => void;
}

export function CredentialReminderCard({
  isExpanded,
  nextReminder,
  onToggle,
  source,
  tier,
}: CredentialReminderCardProps) {
  const { store } = useRuntime();
  const isLargeText = useIsLargeText();
  const { setting, totals } = source;
  const { id, name } = totals.credential;
  const { isUpcoming, text } = nextReminder;
  const hasHours = requiresHours(source);

  function saveChanges(changes: ReminderSettingChanges) {
    tryWrite(store, (transaction) => updateReminderSetting(transaction, id, changes));
  }

  const switchProps = { credentialName: name, setting, onChange: saveChanges };
  const iconTile = (
    <IconTile icon={isUpcoming ? 'bell' : 'bellOff'} tone={isUpcoming ? 'accent' : 'neutral'} />
  );

  return (
    <ActionList>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <RowFrame>
          <RowContent
            title={name}
            subtitle={text}
            isEmphasized
            leading={!isLargeText && iconTile}
          />
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} tone="secondary" />
        </RowFrame>
      </Pressable>
      {isExpanded && hasHours && <PaceSwitch {...switchProps} />}
      {isExpanded && hasHours && setting.paceOn && (
        <CadenceRow
          cadence={setting.cadence}
          tier={tier}
          onChange={(cadence) => saveChanges({ cadence })}
        />
      )}
      {isExpanded && hasHours && <DeadlineSwitch {...switchProps} />}
      {isExpanded && <RenewalSwitch {...switchProps} hasHours={hasHours} />}
    </ActionList>
  );
}

const styles = StyleSheet.create((theme) => ({
  pressed: { backgroundColor: theme.colors.inset },
}));
