import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '../IconButton';

interface RemovableFieldsProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableFields({ children, onRemove, removeLabel }: RemovableFieldsProps) {
  return (
    <View style={styles.row}>
      <View style={styles.fields}>{children}</View>
      <View style={styles.button}>
        <IconButton
          icon="close"
          iconSize={20}
          tone="secondary"
          accessibilityLabel={removeLabel}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row' },
  fields: { flex: 1 },
  button: { paddingTop: theme.spacing.sm, marginRight: -theme.spacing.sm },
}));
