import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MAX_BAR_FONT_SCALE } from '../Text';
import { BareTextInput } from './BareTextInput';

const SEARCH_DEBOUNCE_MS = 120;

interface SearchFieldProps {
  /** The committed query. Changing it, such as to clear a search, replaces the typed text. */
  query: string;
  /** Called after typing pauses, and at once when the field is cleared. */
  onChangeQuery: (query: string) => void;
  placeholder: string;
  /** The placeholder by default. */
  accessibilityLabel?: string;
}

export function SearchField({
  accessibilityLabel,
  onChangeQuery,
  placeholder,
  query,
}: SearchFieldProps) {
  const [uncommittedText, setUncommittedText] = useState<null | string>(null);
  const [runDebounced] = useState(() =>
    debounce((callback: () => void) => callback(), SEARCH_DEBOUNCE_MS),
  );
  useEffect(() => () => runDebounced.cancel(), [runDebounced]);

  const changeText = (nextText: string) => {
    setUncommittedText(nextText);
    runDebounced(() => {
      onChangeQuery(nextText);
      setUncommittedText(null);
    });
    if (nextText === '') {
      runDebounced.flush();
    }
  };

  const text = uncommittedText ?? query;
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} tone="secondary" />
      <BareTextInput
        role="searchbox"
        aria-label={accessibilityLabel ?? placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          iconSize={18}
          tone="secondary"
          accessibilityLabel="Clear search"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    paddingRight: theme.spacing.xs,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.inset,
  },
  input: { minHeight: 48 },
}));
