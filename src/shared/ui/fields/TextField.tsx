import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, type TextInput, type TextInputProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../Text';
import { BareTextInput } from './BareTextInput';
import { FieldContent, FieldFrame, type FieldProps, getFieldMessage } from './FieldFrame';

const WRAPPING_PROPS = {
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
} as const;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onBlur' | 'onFocus' | 'style'> {
  /** A unit after the value, such as "h". */
  suffix?: string;
  /** Grows to show all of a long one-line value. */
  isWrapping?: boolean;
  onBlur?: () => void;
  /** Accepts react-hook-form's `field.ref`, which focuses the first invalid field. */
  ref?: Ref<{ focus(): void }>;
}

export function TextField({
  error,
  hint,
  isWrapping = false,
  label,
  onBlur,
  onFocus,
  ref,
  suffix,
  warning,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <FieldFrame error={error} hint={hint} warning={warning} isFocused={isFocused}>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.target}>
        <FieldContent label={label} warning={warning}>
          <View style={styles.valueRow}>
            <BareTextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={getFieldMessage({ error, hint, warning })}
              {...(isWrapping && WRAPPING_PROPS)}
              {...inputProps}
              onFocus={() => {
                setIsFocused(true);
                onFocus?.();
              }}
              onBlur={() => {
                setIsFocused(false);
                onBlur?.();
              }}
              style={[inputProps.multiline && styles.multiline, isWrapping && styles.wrapping]}
            />
            {suffix !== undefined && <Text tone="secondary">{suffix}</Text>}
          </View>
        </FieldContent>
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { flex: 1, flexDirection: 'row' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  wrapping: { paddingVertical: 3 },
  multiline: { minHeight: 66, paddingTop: theme.spacing.xxs, textAlignVertical: 'top' },
}));
