import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../Text';

export function FormNote({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="secondary" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({ note: { paddingHorizontal: theme.spacing.sm } }));
