import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

/** A themed text input without a frame. The enclosing field draws the focus outline. */
export function BareTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors } = useUnistyles().theme;
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // iOS takes the caret color from `selectionColor`; Android would draw it as an opaque highlight.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      selectionHandleColor={colors.accent}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 26,
    padding: 0,
    // No lineHeight: it misaligns the text of a single-line input on iOS.
    fontFamily: theme.typography.body.fontFamily,
    fontSize: theme.typography.body.fontSize,
    color: theme.colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
