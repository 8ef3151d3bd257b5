import { Keyboard, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldContent, FieldFrame, type FieldProps, getFieldMessage } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  valueText: null | string;
  placeholder: string;
  icon?: IconName;
  isOpen?: boolean;
  onOpen: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** A field whose value is chosen elsewhere: in a picker, a sheet or another screen. */
export function PickerField({
  error,
  hint,
  icon = 'chevronDown',
  isOpen = false,
  label,
  onClear,
  onFocus,
  onOpen,
  placeholder,
  valueText,
  warning,
}: PickerFieldProps) {
  const isClearable = onClear !== undefined && valueText !== null;

  const openPicker = () => {
    Keyboard.dismiss();
    onFocus?.();
    onOpen();
  };

  return (
    <FieldFrame error={error} hint={hint} warning={warning} isFocused={isOpen}>
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText ?? placeholder}`}
        accessibilityHint={getFieldMessage({ error, hint, warning })}
        onPress={openPicker}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <FieldContent label={label} warning={warning}>
          <View style={styles.valueRow}>
            <Text tone={valueText === null ? 'secondary' : 'primary'} style={styles.value}>
              {valueText ?? placeholder}
            </Text>
            {!isClearable && <Icon name={icon} size={18} tone="secondary" />}
          </View>
        </FieldContent>
      </Pressable>
      {isClearable && (
        <IconButton
          icon="close"
          iconSize={18}
          tone="secondary"
          accessibilityLabel={`Clear ${label}`}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { flex: 1, flexDirection: 'row' },
  pressed: { backgroundColor: theme.colors.inset },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs, minHeight: 26 },
  value: { flex: 1 },
}));
